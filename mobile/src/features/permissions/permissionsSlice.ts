import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionEnded } from '@/features/auth/authSlice';
import type { PermissionStatus } from '@/services/permission';

export type PermissionName = 'bluetooth' | 'notifications' | 'location' | 'backgroundLocation';

/** A status is absent until it has been read. */
export type PermissionStatuses = Partial<Record<PermissionName, PermissionStatus>>;

interface PermissionsState {
  statuses: PermissionStatuses;
  /** The setup sheet first explains the permissions, then the system asks for them. */
  setupStep: 'closed' | 'explaining' | 'asking';
}

const initialState: PermissionsState = { statuses: {}, setupStep: 'closed' };

export const permissionsSlice = createSlice({
  name: 'permissions',
  initialState,
  reducers: {
    permissionsRead(state, action: PayloadAction<PermissionStatuses>) {
      Object.assign(state.statuses, action.payload);
    },
    permissionSetupOpened(state) {
      if (state.setupStep === 'closed') state.setupStep = 'explaining';
    },
    permissionSetupAccepted(state) {
      state.setupStep = 'asking';
    },
    permissionSetupClosed(state) {
      state.setupStep = 'closed';
    },
  },
  extraReducers(builder) {
    builder.addCase(sessionEnded, (state) => {
      state.setupStep = 'closed';
    });
  },
  selectors: {
    selectPermissionSetupStep: (state) => state.setupStep,
    selectPermissions: (state) => state.statuses,
  },
});

export const {
  permissionsRead,
  permissionSetupOpened,
  permissionSetupAccepted,
  permissionSetupClosed,
} = permissionsSlice.actions;

export const { selectPermissions, selectPermissionSetupStep } = permissionsSlice.selectors;
