import type { MetricName } from '@cabsight/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionTitle, TileRow, type TileSize } from '@/components/ui';
import { SPACING } from '@/theme';

import { GaugeTile } from './GaugeTile';

interface GaugeSectionProps {
  title?: string;
  metrics: MetricName[];
  size: TileSize;
  minTileWidth?: number;
}

export function GaugeSection({
  title,
  metrics,
  size,
  minTileWidth,
}: GaugeSectionProps): ReactElement {
  return (
    <View style={[styles.fill, styles.section]}>
      {title ? <SectionTitle title={title} /> : null}
      <TileRow minTileWidth={minTileWidth} style={styles.fill}>
        {metrics.map((metric) => (
          <GaugeTile key={metric} metric={metric} size={size} />
        ))}
      </TileRow>
    </View>
  );
}

const styles = StyleSheet.create({
  // Sections that share a row get equal heights.
  fill: { flexGrow: 1 },
  section: { gap: SPACING.sm },
});
