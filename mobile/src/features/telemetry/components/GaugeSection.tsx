import type { MetricName } from '@cabsight/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionTitle, TileRow } from '@/components/ui';
import { SPACING } from '@/theme';

import { GaugeTile } from './GaugeTile';

/** The width that one row's tiles share on a 320 pt screen. */
const MIN_ROW_WIDTH = 264;

interface GaugeSectionProps {
  title?: string;
  metrics: MetricName[];
  isLarge: boolean;
}

export function GaugeSection({ title, metrics, isLarge }: GaugeSectionProps): ReactElement {
  return (
    <View style={title ? styles.titledSection : undefined}>
      {title ? <SectionTitle title={title} /> : null}
      <TileRow minTileWidth={MIN_ROW_WIDTH / metrics.length}>
        {metrics.map((metric) => (
          <GaugeTile key={metric} metric={metric} isLarge={isLarge} />
        ))}
      </TileRow>
    </View>
  );
}

const styles = StyleSheet.create({
  titledSection: { gap: SPACING.sm, paddingTop: SPACING.xs },
});
