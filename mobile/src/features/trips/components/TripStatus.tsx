import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Text } from '@/components/ui';
import { useFormatters, useVisibleSelector } from '@/hooks';
import { formatMessage } from '@/i18n';
import { SPACING } from '@/theme';

import type { Trip } from '../trip';
import { selectActiveTrip } from '../tripsSlice';
import { TripTiles } from './TripTiles';

function LiveTotals({ trip }: { trip: Trip }): ReactElement {
  const { formatDuration, formatTime } = useFormatters();
  const startTime = useMemo(() => formatTime(trip.startedAt), [formatTime, trip.startedAt]);
  return (
    <TripTiles
      trip={trip}
      distanceCaption={formatMessage('trips.startedAt', { time: startTime })}
      durationCaption={formatMessage('trips.movingTime', {
        duration: formatDuration(trip.movingSec),
      })}
    />
  );
}

/** The active trip's totals, or "No active trip". */
export function TripStatus(): ReactElement {
  const trip = useVisibleSelector(selectActiveTrip);
  if (trip) return <LiveTotals trip={trip} />;

  return (
    <Card style={styles.card}>
      <Text variant="heading">{formatMessage('trips.noActiveTrip')}</Text>
      <Text variant="label" color="textSecondary">
        {formatMessage('trips.autoStartHint')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.md },
});
