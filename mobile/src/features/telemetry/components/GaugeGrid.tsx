import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TileRow } from '@/components/ui';
import { useIsLandscapePhone, useRootSize } from '@/hooks';
import { formatMessage } from '@/i18n';
import { SPACING } from '@/theme';

import { getGaugeSizes } from '../gaugeSizes';
import { GaugeSection } from './GaugeSection';

const MIN_SECTION_WIDTH = 300;
/** Fits a million kilometers. */
const MIN_ODOMETER_WIDTH = 150;

/** Every tile but speed and RPM. A phone in landscape gets two columns. */
export function GaugeGrid(): ReactElement {
  const { gridSize } = getGaugeSizes(useRootSize());
  const isLandscapePhone = useIsLandscapePhone();

  const levels = <GaugeSection metrics={['fuelPct', 'defPct', 'engineLoadPct']} size={gridSize} />;
  const temperatures = (
    <GaugeSection
      title={formatMessage('dashboard.temperatures')}
      metrics={['coolantC', 'oilTempC', 'intakeC']}
      size={gridSize}
    />
  );
  const pressures = (
    <GaugeSection
      title={formatMessage('dashboard.pressures')}
      metrics={['oilKpa', 'boostKpa', 'airBrakeKpa']}
      size={gridSize}
    />
  );
  const totals = (
    <GaugeSection
      metrics={['odometerKm', 'engineHours']}
      minTileWidth={MIN_ODOMETER_WIDTH}
      size={gridSize}
    />
  );

  if (isLandscapePhone) {
    return (
      <View style={styles.landscapeGrid}>
        <TileRow minTileWidth={MIN_SECTION_WIDTH}>
          {levels}
          {totals}
        </TileRow>
        <TileRow minTileWidth={MIN_SECTION_WIDTH}>
          {temperatures}
          {pressures}
        </TileRow>
      </View>
    );
  }
  return (
    <View style={styles.grid}>
      {levels}
      {temperatures}
      {pressures}
      {totals}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACING.md },
  landscapeGrid: { gap: SPACING.xs },
});
