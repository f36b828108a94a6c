import type { Truck } from '@cabsight/contract';
import { buffers } from 'redux-saga';
import { call, put, select, take, type SagaGenerator } from 'typed-redux-saga';

import type { RootState } from '@/app/rootReducer';
import type { SessionContext } from '@/app/sagaContext';
import {
  profileApplied,
  selectAssignedTruck,
  selectHasTruck,
} from '@/features/assignment/assignmentSlice';
import { appForegrounded, selectIsForeground } from '@/features/device/deviceSlice';
import { permissionsRead } from '@/features/permissions/permissionsSlice';
import { formatMessage } from '@/i18n';
import { consumeActions } from '@/lib/consumeActions';
import { logError } from '@/lib/logError';
import { matchTypes } from '@/lib/matchTypes';
import type {
  BackgroundService,
  ServiceNotification,
} from '@/services/background/BackgroundService';

import { selectHasBluetoothPermission } from './linkSelectors';
import { backgroundServiceStarted, selectIsBackgroundServiceRunning } from './linkSlice';

const UPDATE_TRIGGERS = [profileApplied.type, permissionsRead.type, appForegrounded.type];

function buildNotification(truck: Truck | null): ServiceNotification {
  const key = truck ? 'assigned' : 'unassigned';
  return {
    title: formatMessage(`link.service.${key}.title`, { unitNumber: truck?.unitNumber }),
    body: formatMessage(`link.service.${key}.body`),
  };
}

/** Android starts a `connectedDevice` service only for a visible app that may use Bluetooth. */
function selectShouldServiceRun(state: RootState): boolean {
  if (selectIsBackgroundServiceRunning(state)) return true;
  return selectHasTruck(state) && selectIsForeground(state) && selectHasBluetoothPermission(state);
}

function* tryStartService(
  background: BackgroundService,
  notification: ServiceNotification,
): SagaGenerator<boolean> {
  try {
    yield* call(() => background.start(notification));
  } catch (error) {
    logError('Starting the foreground service failed', error);
    return false;
  }
  yield* put(backgroundServiceStarted());
  return true;
}

/**
 * Runs Android's foreground service from the first assignment until sign-out. It could not start
 * again in the background, so a change or removal of the truck only updates its notification.
 */
export function* runBackgroundService({ services }: SessionContext): SagaGenerator<void> {
  const { background, device } = services;
  if (device.platform !== 'android') return;

  let shownTitle: string | null = null;
  try {
    yield* consumeActions(matchTypes(UPDATE_TRIGGERS), buffers.sliding(1), function* (triggers) {
      while (true) {
        const notification = buildNotification(yield* select(selectAssignedTruck));
        if (notification.title !== shownTitle && (yield* select(selectShouldServiceRun))) {
          const hasStarted = yield* tryStartService(background, notification);
          if (hasStarted) shownTitle = notification.title;
        }
        yield* take(triggers);
      }
    });
  } finally {
    background.stop().catch((error) => logError('Stopping the foreground service failed', error));
  }
}
