import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TileRow } from '@/components/ui';
import { translate } from '@/i18n';
import { SPACING } from '@/theme';

import { GaugeSection } from './GaugeSection';

const MIN_TABLET_SIZE = 600;
const MIN_SECTION_WIDTH = 300;
/** Fits a million kilometers. */
const MIN_ODOMETER_WIDTH = 152;

/** Every tile but speed and RPM. A tablet gets large values; a phone in landscape, two columns. */
export function GaugeGrid(): ReactElement {
  const { height } = useWindowDimensions();
  const [isWide, setIsWide] = useState(false);
  const isLarge = isWide && height >= MIN_TABLET_SIZE;

  return (
    <View
      style={styles.grid}
      onLayout={(event) => setIsWide(event.nativeEvent.layout.width >= MIN_TABLET_SIZE)}
    >
      <GaugeSection metrics={['fuelPct', 'defPct', 'engineLoadPct']} isLarge={isLarge} />
      <TileRow minTileWidth={isLarge ? MIN_TABLET_SIZE : MIN_SECTION_WIDTH}>
        <GaugeSection
          title={translate('dashboard.temperatures')}
          metrics={['coolantC', 'oilTempC', 'intakeC']}
          isLarge={isLarge}
        />
        <GaugeSection
          title={translate('dashboard.pressures')}
          metrics={['oilKpa', 'boostKpa', 'airBrakeKpa']}
          isLarge={isLarge}
        />
      </TileRow>
      <GaugeSection
        metrics={['odometerKm', 'engineHours']}
        minTileWidth={MIN_ODOMETER_WIDTH}
        isLarge={isLarge}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACING.sm },
});
