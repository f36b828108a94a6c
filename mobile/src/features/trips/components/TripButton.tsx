import { useRef, type ReactElement } from 'react';

import { Button } from '@/components/ui';
import { useAppDispatch, useVisibleSelector } from '@/hooks';
import { formatMessage } from '@/i18n';

import { selectIsTripActive, tripEndRequested, tripStartRequested } from '../tripsSlice';

/** The button changes its meaning at once, so the second tap of a double tap would undo the first. */
const DOUBLE_TAP_MS = 1_000;

export function TripButton(): ReactElement {
  const dispatch = useAppDispatch();
  const isTripActive = useVisibleSelector(selectIsTripActive);
  const lastPressAtMs = useRef(0);

  function toggleTrip(): void {
    if (Math.abs(Date.now() - lastPressAtMs.current) < DOUBLE_TAP_MS) return;
    lastPressAtMs.current = Date.now();
    dispatch(isTripActive ? tripEndRequested() : tripStartRequested());
  }

  return (
    <Button
      isMainAction
      label={formatMessage(isTripActive ? 'trips.end' : 'trips.start')}
      variant={isTripActive ? 'danger' : 'primary'}
      onPress={toggleTrip}
    />
  );
}
