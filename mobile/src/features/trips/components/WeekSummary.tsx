import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Text } from '@/components/ui';
import { useFormatters } from '@/hooks';
import { formatMessage } from '@/i18n';
import { joinPhrases } from '@/lib/joinPhrases';
import { SPACING } from '@/theme';

import { sumTrips, type TripDay } from '../history/tripDays';
import { DayBars } from './DayBars';

export function WeekSummary({ days }: { days: TripDay[] }): ReactElement {
  const { formatDistance, formatDuration } = useFormatters();
  const { tripCount, distanceKm, durationSec } = sumTrips(days.flatMap((day) => day.trips));
  const title = formatMessage('trips.history.lastSevenDays');
  const distance = formatDistance(distanceKm);
  const details = [
    formatMessage('trips.tripCount', { count: tripCount }),
    formatDuration(durationSec),
  ];

  return (
    <Card accessible accessibilityLabel={joinPhrases([title, distance.spokenText, ...details])}>
      <View style={[styles.row, styles.titleRow]}>
        <Text variant="label" color="textSecondary">
          {title}
        </Text>
        <Text variant="label" color="textSecondary">
          {details.join(' · ')}
        </Text>
      </View>
      <View style={styles.row}>
        <Text variant="display">{distance.value}</Text>
        <Text variant="caption" color="textSecondary">
          {distance.unit}
        </Text>
      </View>
      <DayBars days={days} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.xs },
  titleRow: { justifyContent: 'space-between', columnGap: SPACING.md },
});
