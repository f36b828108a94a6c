import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LocationNotice } from '@/features/location/components/LocationNotice';
import { selectLocationProblem } from '@/features/location/locationProblem';
import { selectTruckPosition } from '@/features/location/locationSlice';
import { useVisibleSelector } from '@/hooks';
import { formatMessage } from '@/i18n';

import { selectIsTripActive, selectRoute } from '../tripsSlice';
import { MapFrame } from './MapFrame';

export function LiveMap(): ReactElement {
  const route = useVisibleSelector(selectRoute);
  const position = useVisibleSelector(selectTruckPosition);
  const problem = useVisibleSelector(selectLocationProblem);
  const isTripActive = useVisibleSelector(selectIsTripActive);
  const waitingKey = isTripActive ? 'trips.map.waiting' : 'trips.map.routeHint';

  return (
    <MapFrame
      isLive
      route={route}
      endPosition={position}
      emptyText={formatMessage(problem ? 'trips.map.odometerOnly' : waitingKey)}
      notice={problem && <LocationNotice problem={problem} />}
      style={styles.frame}
    />
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1 },
});
