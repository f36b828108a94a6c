import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { useFormatters } from '@/hooks';
import { joinPhrases } from '@/lib/joinPhrases';
import { SPACING, useTheme } from '@/theme';

import { sumTrips, type TripDay } from '../history/tripDays';

export const TripDayHeader = memo(function TripDayHeader({
  dayStartMs,
  trips,
}: TripDay): ReactElement {
  const { colors } = useTheme();
  const { formatDistance, formatDuration, formatRelativeDay } = useFormatters();
  const { distanceKm, durationSec } = sumTrips(trips);
  const day = formatRelativeDay(dayStartMs);
  const distance = formatDistance(distanceKm);
  const duration = formatDuration(durationSec);

  return (
    <View
      accessible
      accessibilityRole="header"
      accessibilityLabel={joinPhrases([day, distance.spokenText, duration])}
      style={[styles.header, { backgroundColor: colors.background }]}
    >
      <Text variant="label" weight="medium">
        {day}
      </Text>
      <Text variant="label" color="textSecondary">
        {`${distance.text} · ${duration}`}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
});
