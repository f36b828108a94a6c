import { call, fork, put, race, take, takeLeading, type SagaGenerator } from 'typed-redux-saga';

import type { Services } from '@/app/Services';
import { waitForDuration } from '@/features/clock/clockSaga';
import { dispatchEvents } from '@/lib/dispatchEvents';
import { logError } from '@/lib/logError';
import { MINUTE_MS } from '@/lib/time';
import type { DeviceService } from '@/services/device/DeviceService';
import type { NetworkMonitor } from '@/services/network/NetworkMonitor';

import {
  appBackgrounded,
  appForegrounded,
  appSettingsRequested,
  appVersionRead,
  localeRead,
  networkConnected,
  networkDisconnected,
} from './deviceSlice';

/** A truck crosses time zones while the app stays in the foreground, so this also polls. */
function* watchLocale(device: DeviceService): SagaGenerator<void> {
  while (true) {
    yield* put(localeRead(device.getLocaleSettings()));
    yield* race([take(appForegrounded.type), call(waitForDuration, MINUTE_MS)]);
  }
}

function* watchForeground(device: DeviceService): SagaGenerator<void> {
  yield* dispatchEvents((emit) =>
    device.watchForeground((isForeground) =>
      emit(isForeground ? appForegrounded() : appBackgrounded()),
    ),
  );
}

function* watchNetwork(network: NetworkMonitor): SagaGenerator<void> {
  yield* dispatchEvents((emit) =>
    network.watchOnline((isOnline) => emit(isOnline ? networkConnected() : networkDisconnected())),
  );
}

function* openAppSettings(device: DeviceService): SagaGenerator<void> {
  try {
    yield* call(() => device.openAppSettings());
  } catch (error) {
    logError('Opening the app settings failed', error);
  }
}

export function* watchDevice({ device, network }: Services): SagaGenerator<void> {
  yield* put(appVersionRead(device.appVersion));
  yield* fork(watchLocale, device);
  yield* fork(watchForeground, device);
  yield* fork(watchNetwork, network);
  yield* takeLeading(appSettingsRequested.type, openAppSettings, device);
}
