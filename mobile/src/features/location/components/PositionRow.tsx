import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { RootState } from '@/app/rootReducer';
import { Button, Text } from '@/components/ui';
import { isStale } from '@/features/telemetry/samples';
import { selectIsTripActive } from '@/features/trips/tripsSlice';
import { useAppDispatch, useDayAndTimeFormatter, useFormatters, useVisibleSelector } from '@/hooks';
import { formatMessage } from '@/i18n';
import { SPACING } from '@/theme';

import { selectLocationProblem } from '../locationProblem';
import {
  openInMapsRequested,
  selectHasOpenInMapsFailed,
  selectTruckPosition,
} from '../locationSlice';

/** Fits one coordinate a line at the default text size. */
const MIN_TEXT_WIDTH = 105;

function selectIsPositionCurrent(state: RootState): boolean {
  const position = selectTruckPosition(state);
  return selectIsTripActive(state) && (!position || !isStale(position.timestampMs, Date.now()));
}

/** The truck's coordinates, and the button that opens them in the maps app. */
export function PositionRow(): ReactElement {
  const dispatch = useAppDispatch();
  const { fontScale } = useWindowDimensions();
  const { formatCoordinates } = useFormatters();
  const formatDayAndTime = useDayAndTimeFormatter();
  const position = useVisibleSelector(selectTruckPosition);
  const isCurrent = useVisibleSelector(selectIsPositionCurrent);
  const problem = useVisibleSelector(selectLocationProblem);
  const hasOpenFailed = useVisibleSelector(selectHasOpenInMapsFailed);

  return (
    <View style={styles.row}>
      <View accessible style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <Text variant="caption" color="textSecondary">
          {formatMessage(isCurrent ? 'trips.position.current' : 'trips.position.lastKnown')}
        </Text>
        <Text selectable isTabular weight="medium">
          {position ? formatCoordinates(position) : formatMessage('trips.position.none')}
        </Text>
        {position && !isCurrent && (
          <Text variant="caption" color="textSecondary">
            {formatDayAndTime(position.timestampMs)}
          </Text>
        )}
      </View>
      <Button
        variant="secondary"
        icon="navigate-outline"
        label={formatMessage('trips.position.openInMaps')}
        isDisabled={!position || problem === 'denied'}
        onPress={() => dispatch(openInMapsRequested())}
        style={styles.button}
      />
      {hasOpenFailed && (
        <Text accessibilityRole="alert" variant="label" color="danger" style={styles.error}>
          {formatMessage('trips.position.openFailed')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  // The button widens only on a line of its own.
  texts: { flexGrow: 100, flexShrink: 1 },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.md },
  error: { width: '100%' },
});
