import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui';
import { selectAssignedTruck } from '@/features/assignment/assignmentSlice';
import { ConnectionBadge } from '@/features/link/components/ConnectionBadge';
import { useIsLandscapePhone, useRootSize, useVisibleSelector } from '@/hooks';
import { formatMessage } from '@/i18n';
import { SPACING } from '@/theme';

import { getGaugeSizes } from '../gaugeSizes';
import { GaugeSection } from './GaugeSection';

/** An estimate, so that a long unit number moves the badge down instead of wrapping beside it. */
const TITLE_CHARACTER_WIDTH = 11;
const MIN_TILE_WIDTH = 136;

function TruckHeading(): ReactElement | null {
  const { fontScale } = useWindowDimensions();
  const truck = useVisibleSelector(selectAssignedTruck);
  if (!truck) return null;

  const { unitNumber, year, make, model } = truck;
  const title = formatMessage('common.unitNumber', { unitNumber });
  const titleWidth = title.length * TITLE_CHARACTER_WIDTH * fontScale;
  return (
    <View style={styles.heading}>
      <View style={[styles.truckName, { flexBasis: titleWidth }]}>
        <Text accessibilityRole="header" variant="title">
          {title}
        </Text>
        <Text variant="label" color="textSecondary" numberOfLines={1}>
          {formatMessage('common.truckModel', { year, make, model })}
        </Text>
      </View>
      <ConnectionBadge />
    </View>
  );
}

/** The truck, its connection, speed and RPM. A phone in landscape shows them in one row. */
export function DashboardHeader(): ReactElement {
  const { headerSize } = getGaugeSizes(useRootSize());
  const isLandscapePhone = useIsLandscapePhone();

  return (
    <View style={[styles.header, isLandscapePhone && styles.row]}>
      <View style={isLandscapePhone && styles.column}>
        <TruckHeading />
      </View>
      <View style={isLandscapePhone && [styles.column, styles.gauges]}>
        <GaugeSection
          metrics={['speedKph', 'rpm']}
          minTileWidth={MIN_TILE_WIDTH}
          size={headerSize}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1 },
  gauges: { minWidth: 2 * MIN_TILE_WIDTH + SPACING.sm },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  truckName: { flexGrow: 1, flexShrink: 1 },
});
