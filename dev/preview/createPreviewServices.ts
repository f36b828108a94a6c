import type { Services } from '@/app/Services';
import { expoCryptoService } from '@/services/crypto/expoCryptoService';
import { expoSqlDriver } from '@/services/database/expoSqlDriver';
import { nativeDeviceService } from '@/services/device/nativeDeviceService';

import { FakeBackgroundService } from '../fakes/FakeBackgroundService';
import type { FakePhone } from '../simulator/FakePhone';
import type { Simulator } from '../simulator/Simulator';
import { browserTokenStorage } from './browserTokenStorage';
import { sendBrowserRequest } from './sendBrowserRequest';

/** Real SQLite, HTTP, crypto and locale, with fakes for what a browser lacks. */
export function createPreviewServices({ gateway, push }: Simulator, phone: FakePhone): Services {
  const { device, location, network, notifications } = phone;
  const baseURL = process.env.EXPO_PUBLIC_API_URL;
  if (!baseURL)
    throw new Error('EXPO_PUBLIC_API_URL is not set; start the preview with npm run dev');

  // In a browser, expo-localization reports no clock format, and may report an invalid language
  // tag such as "en-US@posix".
  const { hour12, locale } = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  device.locale = {
    ...nativeDeviceService.getLocaleSettings(),
    languageTag: locale,
    uses24HourClock: !hour12,
  };

  // Reported as URLs, so that the simulator shows which Settings page a button opens.
  device.openAppSettings = () => device.openUrl('settings:cabsight');
  gateway.openBluetoothSettings = () => device.openUrl('settings:bluetooth');

  return {
    background: new FakeBackgroundService(),
    crypto: expoCryptoService,
    device,
    gateway,
    http: { baseURL, adapter: network.wrapAdapter(sendBrowserRequest) },
    location,
    network,
    notifications,
    push,
    sqlDriver: expoSqlDriver,
    tokenStorage: browserTokenStorage,
  };
}
