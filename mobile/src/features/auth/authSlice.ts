import type { LoginRequest } from '@cabsight/contract';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RequestFailure } from '@/services/api/ApiError';
import type { Account } from '@/services/tokenStorage/TokenStorage';

interface AuthState {
  status: 'restoring' | 'signedOut' | 'signingIn' | 'signedIn';
  signInFailure: RequestFailure | null;
  /** The account whose session the server ended. Sign-in explains this and fills in the form. */
  expiredAccount: Account | null;
  isKeychainLocked: boolean;
  /** True during the last upload of a session. */
  isSigningOut: boolean;
}

const initialState: AuthState = {
  status: 'restoring',
  signInFailure: null,
  expiredAccount: null,
  isKeychainLocked: false,
  isSigningOut: false,
};

export const signInRequested = createAction<LoginRequest>('auth/signInRequested');
export const signOutRequested = createAction('auth/signOutRequested');

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    keychainReadFailed(state) {
      state.status = 'signedOut';
      state.isKeychainLocked = true;
    },
    signInFailed(state, action: PayloadAction<RequestFailure>) {
      state.status = 'signedOut';
      state.signInFailure = action.payload;
    },
    sessionStarted: (): AuthState => ({ ...initialState, status: 'signedIn' }),
    sessionEnded: (
      _state,
      action: PayloadAction<{ expiredAccount: Account | null }>,
    ): AuthState => ({ ...initialState, status: 'signedOut', ...action.payload }),
  },
  extraReducers(builder) {
    builder.addCase(signInRequested, (state) => {
      if (state.status !== 'signedOut') return;
      state.status = 'signingIn';
      state.signInFailure = null;
    });
    builder.addCase(signOutRequested, (state) => {
      state.isSigningOut = state.status === 'signedIn';
    });
  },
  selectors: {
    selectAuth: (state) => state,
    selectIsSigningOut: (state) => state.isSigningOut,
    selectAuthStatus: (state) => state.status,
  },
});

export const { keychainReadFailed, signInFailed, sessionStarted, sessionEnded } = authSlice.actions;

export const { selectAuth, selectAuthStatus, selectIsSigningOut } = authSlice.selectors;
