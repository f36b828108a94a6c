import type { MetricName } from '@cabsight/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionTitle, TileRow } from '@/components/ui';
import { SPACING } from '@/theme';

import { GaugeTile } from './GaugeTile';

interface GaugeSectionProps {
  title?: string;
  metrics: MetricName[];
  isLarge: boolean;
  minTileWidth?: number;
}

export function GaugeSection({
  title,
  metrics,
  isLarge,
  minTileWidth,
}: GaugeSectionProps): ReactElement {
  return (
    <View style={title ? styles.titledSection : undefined}>
      {title ? <SectionTitle title={title} /> : null}
      <TileRow minTileWidth={minTileWidth}>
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
