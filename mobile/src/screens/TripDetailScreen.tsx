import { useEffect, type ReactElement } from 'react';

import { EmptyView, ErrorView, LoadingView, Screen, TitleBar } from '@/components/ui';
import { TripReport } from '@/features/trips/components/TripReport';
import {
  selectTripDetail,
  tripDetailClosed,
  tripDetailOpened,
} from '@/features/trips/history/tripHistorySlice';
import { useAppDispatch, useAppSelector, useFormatters } from '@/hooks';
import { formatMessage } from '@/i18n';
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
  const title = detail ? formatDay(detail.trip.startedAt) : formatMessage('trips.title');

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
          title={formatMessage('trips.detail.errorTitle')}
          onRetry={() => dispatch(tripDetailOpened({ tripId }))}
        />
      )}
      {result.status === 'ready' && !detail && (
        <EmptyView
          icon="archive-outline"
          title={formatMessage('trips.detail.missingTitle')}
          message={formatMessage('trips.detail.missingMessage')}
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
