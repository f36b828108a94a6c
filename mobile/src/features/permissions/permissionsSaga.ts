import { call, put, takeLatest, type SagaGenerator } from 'typed-redux-saga';

import type { Services } from '@/app/Services';
import { appForegrounded } from '@/features/device/deviceSlice';
import { logError } from '@/lib/logError';
import type { Permission } from '@/services/permission';

import { permissionsRead, type PermissionName, type PermissionStatuses } from './permissionsSlice';

const PERMISSION_NAMES: PermissionName[] = [
  'bluetooth',
  'notifications',
  'location',
  'backgroundLocation',
];

function getPermission(services: Services, name: PermissionName): Permission {
  const permissions: Record<PermissionName, Permission> = {
    bluetooth: services.gateway.permission,
    notifications: services.notifications.permission,
    location: services.location.foregroundPermission,
    backgroundLocation: services.location.backgroundPermission,
  };
  return permissions[name];
}

function* readPermissions(services: Services): SagaGenerator<void> {
  const statuses: PermissionStatuses = {};
  for (const name of PERMISSION_NAMES) {
    try {
      statuses[name] = yield* call(() => getPermission(services, name).getStatus());
    } catch (error) {
      logError(`Reading the ${name} permission failed`, error);
    }
  }
  yield* put(permissionsRead(statuses));
}

/** Shows the system prompt and stores the answer. Call it only in the foreground. */
export function* requestPermission(services: Services, name: PermissionName): SagaGenerator<void> {
  try {
    const status = yield* call(() => getPermission(services, name).request());
    yield* put(permissionsRead({ [name]: status }));
  } catch (error) {
    logError(`Requesting the ${name} permission failed`, error);
  }
}

/** Reads every permission at start and on each return to the app, as from Settings. */
export function* watchPermissions(services: Services): SagaGenerator<void> {
  yield* takeLatest(appForegrounded.type, readPermissions, services);
  yield* readPermissions(services);
}
