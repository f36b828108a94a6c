import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Badge, EmptyView, LoadingView, NavigationRow, Screen, TitleBar } from '@/components/ui';
import { PositionRow } from '@/features/location/components/PositionRow';
import { StorageBanner } from '@/features/storage/components/StorageBanner';
import { LiveMap } from '@/features/trips/components/LiveMap';
import { TripButton } from '@/features/trips/components/TripButton';
import { TripStatus } from '@/features/trips/components/TripStatus';
import { selectIsTripActive, selectRecordingStatus } from '@/features/trips/tripsSlice';
import { useVisibleSelector } from '@/hooks';
import { translate } from '@/i18n';

export function TripScreen(): ReactElement {
  const navigation = useNavigation();
  const recordingStatus = useVisibleSelector(selectRecordingStatus);
  const isTripActive = useVisibleSelector(selectIsTripActive);
  const badge = isTripActive && <Badge label={translate('trips.recording')} tone="success" />;

  return (
    <Screen
      titleBar={<TitleBar title={translate('trips.title')} trailing={badge} />}
      banners={<StorageBanner />}
    >
      {recordingStatus === 'loading' && <LoadingView />}
      {recordingStatus === 'error' && (
        <EmptyView
          icon="alert-circle-outline"
          tone="danger"
          title={translate('trips.loadError')}
          message={translate('trips.loadErrorHint')}
        />
      )}
      {recordingStatus === 'ready' && (
        <>
          <TripStatus />
          <LiveMap />
          <PositionRow />
          <TripButton />
        </>
      )}
      <NavigationRow
        icon="time-outline"
        title={translate('trips.history.title')}
        onPress={() => navigation.navigate('TripHistory')}
      />
    </Screen>
  );
}
