import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PermissionStatus } from '@/services/permission';

export type PermissionName = 'bluetooth' | 'notifications' | 'location' | 'backgroundLocation';

/** A status is absent until it has been read. */
export type PermissionStatuses = Partial<Record<PermissionName, PermissionStatus>>;

interface PermissionsState {
  statuses: PermissionStatuses;
}

const initialState: PermissionsState = { statuses: {} };

export const permissionsSlice = createSlice({
  name: 'permissions',
  initialState,
  reducers: {
    permissionsRead(state, action: PayloadAction<PermissionStatuses>) {
      Object.assign(state.statuses, action.payload);
    },
  },
  selectors: {
    selectPermissions: (state) => state.statuses,
  },
});

export const { permissionsRead } = permissionsSlice.actions;

export const { selectPermissions } = permissionsSlice.selectors;
