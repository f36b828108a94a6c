import { useMemo, type ReactElement } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import { ErrorView, LoadingView } from '@/components/ui';
import { useAppDispatch, useAppSelector } from '@/hooks';
import { formatMessage } from '@/i18n';
import { SPACING } from '@/theme';

import {
  selectTripPageStatus,
  tripPageRequested,
  type TripHistory,
} from '../history/tripHistorySlice';
import { TripDayHeader } from './TripDayHeader';
import { TripListItem } from './TripListItem';
import { WeekSummary } from './WeekSummary';

interface TripListProps {
  history: TripHistory;
  onPressTrip: (tripId: string) => void;
}

export function TripList({ history, onPressTrip }: TripListProps): ReactElement {
  const dispatch = useAppDispatch();
  const pageStatus = useAppSelector(selectTripPageStatus);
  const sections = useMemo(
    () => history.days.map((day) => ({ key: String(day.dayStartMs), day, data: day.trips })),
    [history.days],
  );

  function loadNextPage(): void {
    if (history.nextCursorMs !== null && pageStatus === 'ready') dispatch(tripPageRequested());
  }

  return (
    <SectionList
      sections={sections}
      renderSectionHeader={({ section }) => <TripDayHeader {...section.day} />}
      renderItem={({ item }) => <TripListItem trip={item} onPress={onPressTrip} />}
      initialNumToRender={20}
      onEndReached={loadNextPage}
      contentContainerStyle={styles.spaced}
      ListHeaderComponent={<WeekSummary days={history.lastSevenDays} />}
      ListHeaderComponentStyle={styles.spaced}
      ListFooterComponent={
        <>
          {pageStatus === 'loading' && <LoadingView />}
          {pageStatus === 'error' && (
            <ErrorView
              title={formatMessage('trips.history.pageErrorTitle')}
              onRetry={() => dispatch(tripPageRequested())}
            />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  spaced: { paddingBottom: SPACING.sm },
});
