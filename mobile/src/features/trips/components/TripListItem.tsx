import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NavigationRow } from '@/components/ui';
import { useFormatters } from '@/hooks';
import { joinPhrases } from '@/lib/joinPhrases';
import { SPACING } from '@/theme';

import { formatTripTimes } from '../formatTripTimes';
import type { Trip } from '../trip';

interface TripListItemProps {
  trip: Trip;
  onPress: (tripId: string) => void;
}

export const TripListItem = memo(function TripListItem({
  trip,
  onPress,
}: TripListItemProps): ReactElement {
  const formatters = useFormatters();
  const distance = formatters.formatDistance(trip.distanceKm);
  const duration = formatters.formatDuration(trip.durationSec);
  const times = formatTripTimes(trip, formatters);

  return (
    <View style={styles.item}>
      <NavigationRow
        title={distance.text}
        subtitle={`${times} · ${duration}`}
        accessibilityLabel={joinPhrases([distance.spokenText, duration, times])}
        onPress={() => onPress(trip.id)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  item: { paddingBottom: SPACING.sm },
});
