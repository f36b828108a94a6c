import { put, select, take, takeLeading, type SagaGenerator } from 'typed-redux-saga';

import type { RootState } from '@/app/rootReducer';
import type { SessionContext } from '@/app/sagaContext';
import type { Services } from '@/app/Services';
import { profileApplied, selectHasTruck } from '@/features/assignment/assignmentSlice';
import { appForegrounded, selectIsForeground } from '@/features/device/deviceSlice';

import { requestPermission } from './permissionsSaga';
import {
  permissionSetupAccepted,
  permissionSetupClosed,
  permissionSetupOpened,
  permissionsRead,
  selectPermissions,
} from './permissionsSlice';
import { getUndeterminedPermissions } from './setupPermissions';

function selectNeedsSetup(state: RootState): boolean {
  return selectHasTruck(state) && getUndeterminedPermissions(selectPermissions(state)).length > 0;
}

function* requestUndeterminedPermissions(services: Services): SagaGenerator<void> {
  const names = getUndeterminedPermissions(yield* select(selectPermissions));
  // Bluetooth comes last: granting it starts the link, whose pairing prompt would cover the others.
  for (const name of names.reverse()) {
    if (!(yield* select(selectIsForeground))) yield* take(appForegrounded.type);
    yield* requestPermission(services, name);
  }
  yield* put(permissionSetupClosed());
}

/** Explains and requests the permissions once a truck is assigned, before the driver sets off. */
export function* runPermissionSetup({ services }: SessionContext): SagaGenerator<void> {
  yield* takeLeading(permissionSetupAccepted.type, requestUndeterminedPermissions, services);

  while (!(yield* select(selectNeedsSetup))) {
    yield* take([profileApplied.type, permissionsRead.type]);
  }
  yield* put(permissionSetupOpened());
}
