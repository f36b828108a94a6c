import type { LoginRequest } from '@cabsight/contract';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiErrorKind } from '@/services/api/ApiError';
import type { Account } from '@/services/tokenStorage/TokenStorage';

export interface SignInFailure {
  kind: ApiErrorKind;
  retryAfterSec: number | null;
}

interface AuthState {
  status: 'restoring' | 'signedOut' | 'signingIn' | 'signedIn';
  signInFailure: SignInFailure | null;
  /** The account whose session the server ended. Sign-in explains this and fills in the form. */
  expiredAccount: Account | null;
  isKeychainLocked: boolean;
}

const initialState: AuthState = {
  status: 'restoring',
  signInFailure: null,
  expiredAccount: null,
  isKeychainLocked: false,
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
    signInFailed(state, action: PayloadAction<SignInFailure>) {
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
  },
  selectors: {
    selectAuth: (state) => state,
    selectAuthStatus: (state) => state.status,
  },
});

export const { keychainReadFailed, signInFailed, sessionStarted, sessionEnded } = authSlice.actions;

export const { selectAuth, selectAuthStatus } = authSlice.selectors;
