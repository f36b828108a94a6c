import { call, fork, put, select, takeLeading, type SagaGenerator } from 'typed-redux-saga';

import type { SessionContext } from '@/app/sagaContext';
import { requestPermission } from '@/features/permissions/permissionsSaga';
import { keepScreenAwake } from '@/features/trips/keepAwakeSaga';
import { dispatchEvents } from '@/lib/dispatchEvents';
import { logError } from '@/lib/logError';
import type { DeviceService } from '@/services/device/DeviceService';
import type { LocationService } from '@/services/location/LocationService';

import { requestBackgroundPermission } from './backgroundPermissionSaga';
import {
  gpsFixReceived,
  locationPermissionRequested,
  openInMapsFinished,
  openInMapsRequested,
  selectTruckPosition,
} from './locationSlice';
import { buildMapsUrl } from './mapsUrl';
import { trackDuringTrips } from './trackingSaga';

function* watchFixes(location: LocationService): SagaGenerator<void> {
  yield* dispatchEvents((emit) =>
    location.watchFixes((fix) => emit(gpsFixReceived({ fix, nowMs: Date.now() }))),
  );
}

function* openInMaps(device: DeviceService): SagaGenerator<void> {
  const position = yield* select(selectTruckPosition);
  if (!position) return;

  try {
    yield* call(() => device.openUrl(buildMapsUrl(device.platform, position)));
    yield* put(openInMapsFinished({ hasFailed: false }));
  } catch (error) {
    logError('Opening the maps app failed', error);
    yield* put(openInMapsFinished({ hasFailed: true }));
  }
}

export function* watchLocation(context: SessionContext): SagaGenerator<void> {
  const { services } = context;
  yield* fork(watchFixes, services.location);
  yield* fork(trackDuringTrips, services.location);
  yield* fork(keepScreenAwake, services.device);
  yield* fork(requestBackgroundPermission, context);
  yield* takeLeading(locationPermissionRequested.type, () =>
    requestPermission(services, 'location'),
  );
  yield* takeLeading(openInMapsRequested.type, openInMaps, services.device);
}
