import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LocaleSettings } from '@/services/device/DeviceService';

interface DeviceState {
  appVersion: string;
  isForeground: boolean;
  isOnline: boolean;
  locale: LocaleSettings;
}

const initialState: DeviceState = {
  appVersion: '',
  isForeground: false,
  isOnline: true,
  locale: { languageTag: 'en', regionCode: null, uses24HourClock: false, timeZone: 'UTC' },
};

export const appSettingsRequested = createAction('device/appSettingsRequested');

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    appVersionRead(state, action: PayloadAction<string>) {
      state.appVersion = action.payload;
    },
    appForegrounded(state) {
      state.isForeground = true;
    },
    appBackgrounded(state) {
      state.isForeground = false;
    },
    networkConnected(state) {
      state.isOnline = true;
    },
    networkDisconnected(state) {
      state.isOnline = false;
    },
    localeRead(state, action: PayloadAction<LocaleSettings>) {
      // Assigning field by field keeps the object's identity when nothing changed.
      Object.assign(state.locale, action.payload);
    },
  },
  selectors: {
    selectAppVersion: (state) => state.appVersion,
    selectIsForeground: (state) => state.isForeground,
    selectIsOnline: (state) => state.isOnline,
    selectLocale: (state) => state.locale,
  },
});

export const {
  appVersionRead,
  appForegrounded,
  appBackgrounded,
  networkConnected,
  networkDisconnected,
  localeRead,
} = deviceSlice.actions;

export const { selectAppVersion, selectIsForeground, selectIsOnline, selectLocale } =
  deviceSlice.selectors;
