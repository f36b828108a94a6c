import { select, take, type SagaGenerator } from 'typed-redux-saga';

import {
  appBackgrounded,
  appForegrounded,
  selectIsForeground,
} from '@/features/device/deviceSlice';
import { logError } from '@/lib/logError';
import { matchTypes } from '@/lib/matchTypes';
import type { DeviceService } from '@/services/device/DeviceService';

import { selectIsTripActive, TRIP_CHANGE_TYPES } from './tripsSlice';

/** Keeps the screen on during a trip. Android needs an Activity for it, so only in the foreground. */
export function* keepScreenAwake(device: DeviceService): SagaGenerator<void> {
  let isEnabled = false;

  function setKeepAwake(shouldEnable: boolean): void {
    if (shouldEnable === isEnabled) return;
    isEnabled = shouldEnable;
    device
      .setKeepAwake(shouldEnable)
      .catch((error: unknown) => logError(`setKeepAwake(${shouldEnable}) failed`, error));
  }

  try {
    while (true) {
      setKeepAwake((yield* select(selectIsTripActive)) && (yield* select(selectIsForeground)));
      yield* take(matchTypes([...TRIP_CHANGE_TYPES, appForegrounded.type, appBackgrounded.type]));
    }
  } finally {
    setKeepAwake(false);
  }
}
