import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/ui';
import { TruckChangeBanner } from '@/features/assignment/components/TruckChangeBanner';
import { FaultBanner } from '@/features/faults/components/FaultBanner';
import { BluetoothBanner } from '@/features/link/components/BluetoothBanner';
import { StorageBanner } from '@/features/storage/components/StorageBanner';
import { DashboardHeader } from '@/features/telemetry/components/DashboardHeader';
import { GaugeGrid } from '@/features/telemetry/components/GaugeGrid';
import { MetricHistorySheet } from '@/features/telemetry/components/MetricHistorySheet';
import { NoReadingsBanner } from '@/features/telemetry/components/NoReadingsBanner';
import { SPACING } from '@/theme';

export function DashboardScreen(): ReactElement {
  return (
    <Screen
      banners={
        <>
          <BluetoothBanner />
          <StorageBanner />
        </>
      }
      navyHeader={<DashboardHeader />}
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
  content: { paddingBottom: SPACING.sm },
});
