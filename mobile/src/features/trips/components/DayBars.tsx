import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { selectLocale } from '@/features/device/deviceSlice';
import { useAppSelector } from '@/hooks';
import { SPACING, useTheme } from '@/theme';

import { sumTrips, type TripDay } from '../history/tripDays';

const MAX_BAR_HEIGHT = 56;

/** One bar a day, as tall as that day's distance. */
export function DayBars({ days }: { days: TripDay[] }): ReactElement {
  const { colors } = useTheme();
  const { timeZone } = useAppSelector(selectLocale);
  const bars = days.map(({ dayStartMs, trips }) => ({ dayStartMs, ...sumTrips(trips) }));
  const maxDistanceKm = Math.max(1, ...bars.map((bar) => bar.distanceKm));

  return (
    <View style={styles.chart}>
      {bars.map(({ dayStartMs, distanceKm }) => (
        <View key={dayStartMs} style={styles.column}>
          <View
            style={[
              styles.bar,
              {
                height: (MAX_BAR_HEIGHT * distanceKm) / maxDistanceKm,
                backgroundColor: distanceKm > 0 ? colors.primary : colors.border,
              },
            ]}
          />
          <Text variant="caption" color="textSecondary" isCentered maxFontSizeMultiplier={1.4}>
            {format(dayStartMs, 'EEEEEE', { in: tz(timeZone) })}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm, marginTop: SPACING.md },
  column: { flex: 1, gap: SPACING.xs },
  bar: { minHeight: SPACING.xs, borderRadius: SPACING.xs },
});
