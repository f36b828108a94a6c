import { useEffect, type ReactElement } from 'react';

import { EmptyView, ErrorView, LoadingView, Screen, TitleBar } from '@/components/ui';
import { TripReport } from '@/features/trips/components/TripReport';
import {
  selectTripDetail,
  tripDetailClosed,
  tripDetailOpened,
} from '@/features/trips/tripHistorySlice';
import { useAppDispatch, useAppSelector, useFormatters } from '@/hooks';
import { translate } from '@/i18n';
import type { RootScreenProps } from '@/navigation/routes';

export function TripDetailScreen({
  navigation,
  route,
}: RootScreenProps<'TripDetail'>): ReactElement {
  const { tripId } = route.params;
  const dispatch = useAppDispatch();
  const { formatDay } = useFormatters();
  const result = useAppSelector((state) => selectTripDetail(state, tripId));
  const detail = result.status === 'ready' ? result.data : null;
  const title = detail ? formatDay(detail.trip.startedAt) : translate('trips.title');

  useEffect(() => {
    dispatch(tripDetailOpened({ tripId }));
    return () => {
      dispatch(tripDetailClosed({ tripId }));
    };
  }, [dispatch, tripId]);

  return (
    <Screen titleBar={<TitleBar title={title} onBack={navigation.goBack} />}>
      {result.status === 'loading' && <LoadingView />}
      {result.status === 'error' && (
        <ErrorView
          title={translate('trips.detail.loadError')}
          onRetry={() => dispatch(tripDetailOpened({ tripId }))}
        />
      )}
      {result.status === 'ready' && !detail && (
        <EmptyView
          icon="archive-outline"
          title={translate('trips.detail.missing')}
          message={translate('trips.detail.missingHint')}
        />
      )}
      {detail && (
        <TripReport
          detail={detail}
          onPressFault={(faultId) => navigation.navigate('FaultDetail', { faultId })}
        />
      )}
    </Screen>
  );
}
