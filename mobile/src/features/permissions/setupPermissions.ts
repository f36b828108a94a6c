import type { PermissionStatuses } from './permissionsSlice';

/** Background location is not among them: it is requested when a trip starts. */
const SETUP_PERMISSIONS = ['bluetooth', 'notifications', 'location'] as const;

export type SetupPermission = (typeof SETUP_PERMISSIONS)[number];

export function getUndeterminedPermissions(statuses: PermissionStatuses): SetupPermission[] {
  return SETUP_PERMISSIONS.filter((name) => statuses[name] === 'undetermined');
}
