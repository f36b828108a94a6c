import { useCallback, useEffect, type ReactElement } from 'react';

import { EmptyView, ErrorView, LoadingView, Screen, TitleBar } from '@/components/ui';
import { TripList } from '@/features/trips/components/TripList';
import {
  selectTripHistory,
  tripHistoryClosed,
  tripHistoryOpened,
} from '@/features/trips/history/tripHistorySlice';
import { useAppDispatch, useAppSelector, useCurrentMinuteMs, useFormatters } from '@/hooks';
import { formatMessage } from '@/i18n';
import type { RootScreenProps } from '@/navigation/routes';

export function TripHistoryScreen({ navigation }: RootScreenProps<'TripHistory'>): ReactElement {
  const dispatch = useAppDispatch();
  const history = useAppSelector(selectTripHistory);
  const hasTrips = history.status === 'ready' && history.data.days.length > 0;
  const nowMs = useCurrentMinuteMs();
  const todayStartMs = useFormatters().getStartOfDayMs(nowMs);

  // The days are read again at midnight and in a new time zone.
  useEffect(() => {
    dispatch(tripHistoryOpened());
    return () => {
      dispatch(tripHistoryClosed());
    };
  }, [dispatch, todayStartMs]);

  const openTrip = useCallback(
    (tripId: string) => navigation.navigate('TripDetail', { tripId }),
    [navigation],
  );

  return (
    <Screen
      titleBar={
        <TitleBar title={formatMessage('trips.history.title')} onBack={navigation.goBack} />
      }
      isScrollable={!hasTrips}
    >
      {history.status === 'loading' && <LoadingView />}
      {history.status === 'error' && (
        <ErrorView
          title={formatMessage('trips.history.errorTitle')}
          onRetry={() => dispatch(tripHistoryOpened())}
        />
      )}
      {history.status === 'ready' && !hasTrips && (
        <EmptyView
          icon="time-outline"
          title={formatMessage('trips.history.emptyTitle')}
          message={formatMessage('trips.history.emptyMessage')}
        />
      )}
      {hasTrips && <TripList history={history.data} onPressTrip={openTrip} />}
    </Screen>
  );
}
