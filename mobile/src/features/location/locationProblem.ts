import type { RootState } from '@/app/rootReducer';
import { selectPermissions } from '@/features/permissions/permissionsSlice';

import { selectTrackingStatus } from './locationSlice';

/** Why the phone gives no usable position. */
export type LocationProblem = 'undetermined' | 'denied' | 'servicesOff' | 'approximate';

export function selectLocationProblem(state: RootState): LocationProblem | null {
  const permission = selectPermissions(state).location;
  const status = selectTrackingStatus(state);
  if (permission === 'denied') return 'denied';
  if (status === 'denied') return permission === 'undetermined' ? 'undetermined' : 'denied';
  return status === 'servicesOff' || status === 'approximate' ? status : null;
}
