import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, EmptyView, LoadingView, NavigationRow, Screen, TitleBar } from '@/components/ui';
import { PositionRow } from '@/features/location/components/PositionRow';
import { StorageBanner } from '@/features/storage/components/StorageBanner';
import { LiveMap } from '@/features/trips/components/LiveMap';
import { TripButton } from '@/features/trips/components/TripButton';
import { TripStatus } from '@/features/trips/components/TripStatus';
import { selectIsTripActive, selectRecordingStatus } from '@/features/trips/tripsSlice';
import { useIsLandscapePhone, useVisibleSelector } from '@/hooks';
import { formatMessage } from '@/i18n';
import { SPACING } from '@/theme';

function HistoryLink(): ReactElement {
  const navigation = useNavigation();
  return (
    <NavigationRow
      icon="time-outline"
      title={formatMessage('trips.history.title')}
      onPress={() => navigation.navigate('TripHistory')}
    />
  );
}

function TripContent(): ReactElement {
  const isLandscapePhone = useIsLandscapePhone();
  // One column would push the trip button out of view.
  if (isLandscapePhone) {
    return (
      <View style={styles.columns}>
        <View style={styles.column}>
          <LiveMap />
          <PositionRow />
        </View>
        <View style={styles.column}>
          <TripStatus />
          <TripButton />
          <HistoryLink />
        </View>
      </View>
    );
  }
  return (
    <>
      <TripStatus />
      <LiveMap />
      <PositionRow />
      <TripButton />
      <HistoryLink />
    </>
  );
}

export function TripScreen(): ReactElement {
  const recordingStatus = useVisibleSelector(selectRecordingStatus);
  const isTripActive = useVisibleSelector(selectIsTripActive);
  const badge = isTripActive && <Badge label={formatMessage('trips.recording')} tone="success" />;

  return (
    <Screen
      titleBar={<TitleBar title={formatMessage('trips.title')} trailing={badge} />}
      banners={<StorageBanner />}
    >
      {recordingStatus === 'loading' && <LoadingView />}
      {recordingStatus === 'error' && (
        <EmptyView
          icon="alert-circle-outline"
          tone="danger"
          title={formatMessage('trips.errorTitle')}
          message={formatMessage('trips.errorMessage')}
        />
      )}
      {recordingStatus === 'ready' && <TripContent />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexGrow: 1, flexDirection: 'row', gap: SPACING.md },
  column: { flex: 1, justifyContent: 'space-between', gap: SPACING.md },
});
