import type { RootState } from '@/app/rootReducer';
import { selectIsForeground } from '@/features/device/deviceSlice';
import { selectPermissions } from '@/features/permissions/permissionsSlice';

import {
  selectBluetoothState,
  selectConnection,
  selectIsBackgroundServiceRunning,
} from './linkSlice';
import type { LinkConditions } from './rules/linkRules';
import type { LinkProblem } from './rules/linkState';

/** What keeps the phone from using Bluetooth. */
export type BluetoothProblem = 'undetermined' | 'denied' | 'off' | 'unsupported';

export type LinkDiagnosis = BluetoothProblem | LinkProblem | 'connected' | 'searching';

export function selectHasBluetoothPermission(state: RootState): boolean {
  return selectPermissions(state).bluetooth === 'granted';
}

export function selectBluetoothProblem(state: RootState): BluetoothProblem | null {
  const permission = selectPermissions(state).bluetooth;
  const bluetoothState = selectBluetoothState(state);
  if (permission === 'undetermined') return 'undetermined';
  if (permission === 'denied' || bluetoothState === 'unauthorized') return 'denied';
  return bluetoothState === 'off' || bluetoothState === 'unsupported' ? bluetoothState : null;
}

export function selectLinkConditions(state: RootState): LinkConditions {
  return {
    isBluetoothReady: selectHasBluetoothPermission(state) && selectBluetoothState(state) === 'on',
    areTimersSuspended: !selectIsForeground(state) && !selectIsBackgroundServiceRunning(state),
  };
}

/** Returns the one thing that the driver should know about the link, the phone's problems first. */
export function selectLinkDiagnosis(state: RootState): LinkDiagnosis {
  const { status, problem } = selectConnection(state);
  if (status === 'connected') return 'connected';
  return selectBluetoothProblem(state) ?? problem ?? 'searching';
}
