import { appSettingsRequested } from '@/features/device/deviceSlice';
import { permissionSetupOpened } from '@/features/permissions/permissionsSlice';
import { useAppDispatch } from '@/hooks';
import { formatMessage } from '@/i18n';

import type { BluetoothProblem } from '../linkSelectors';
import { bluetoothSettingsRequested } from '../linkSlice';

const ACTIONS = {
  undetermined: { labelKey: 'link.setUp', createAction: permissionSetupOpened },
  denied: { labelKey: 'common.settings', createAction: appSettingsRequested },
  off: { labelKey: 'common.settings', createAction: bluetoothSettingsRequested },
} as const;

/** Returns the button that lets the driver fix `problem`, if there is one. */
export function useBluetoothAction(
  problem: BluetoothProblem | null,
): { label: string; onPress: () => void } | undefined {
  const dispatch = useAppDispatch();
  if (problem === null || problem === 'unsupported') return undefined;

  const { labelKey, createAction } = ACTIONS[problem];
  return { label: formatMessage(labelKey), onPress: () => dispatch(createAction()) };
}
