import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Screen, Text } from '@/components/ui';
import { selectAssignedTruck } from '@/features/assignment/assignmentSlice';
import { TruckChangeBanner } from '@/features/assignment/components/TruckChangeBanner';
import { FaultBanner } from '@/features/faults/components/FaultBanner';
import { BluetoothBanner } from '@/features/link/components/BluetoothBanner';
import { ConnectionBadge } from '@/features/link/components/ConnectionBadge';
import { StorageBanner } from '@/features/storage/components/StorageBanner';
import { GaugeGrid } from '@/features/telemetry/components/GaugeGrid';
import { GaugeSection } from '@/features/telemetry/components/GaugeSection';
import { MetricHistorySheet } from '@/features/telemetry/components/MetricHistorySheet';
import { NoReadingsBanner } from '@/features/telemetry/components/NoReadingsBanner';
import { useVisibleSelector } from '@/hooks';
import { translate } from '@/i18n';
import { SPACING } from '@/theme';

const MIN_TRUCK_NAME_WIDTH = 110;

function TruckHeading(): ReactElement | null {
  const { fontScale } = useWindowDimensions();
  const truck = useVisibleSelector(selectAssignedTruck);
  if (!truck) return null;

  return (
    <View style={styles.heading}>
      <View style={[styles.truckName, { flexBasis: MIN_TRUCK_NAME_WIDTH * fontScale }]}>
        <Text accessibilityRole="header" variant="title">
          {translate('common.unitNumber', { unitNumber: truck.unitNumber })}
        </Text>
        <Text variant="label" color="textSecondary" numberOfLines={1}>
          {`${truck.year} ${truck.make} ${truck.model}`}
        </Text>
      </View>
      <ConnectionBadge />
    </View>
  );
}

export function DashboardScreen(): ReactElement {
  return (
    <Screen
      banners={
        <>
          <BluetoothBanner />
          <StorageBanner />
        </>
      }
      navyHeader={
        <>
          <TruckHeading />
          <GaugeSection metrics={['speedKph', 'rpm']} minTileWidth={132} isLarge />
        </>
      }
      contentStyle={styles.content}
    >
      <TruckChangeBanner />
      <FaultBanner />
      <NoReadingsBanner />
      <GaugeGrid />
      <MetricHistorySheet />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  truckName: { flexGrow: 1, flexShrink: 1 },
  content: { paddingBottom: SPACING.sm },
});
