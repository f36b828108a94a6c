import type { Unsubscribe } from '@/lib/subscription';

export interface LocaleSettings {
  languageTag: string;
  regionCode: string | null;
  uses24HourClock: boolean;
  /** An IANA name, such as `America/Chicago`. */
  timeZone: string;
}

/** The phone's operating system, apart from its radios and storage. */
export interface DeviceService {
  platform: 'android' | 'ios';
  appVersion: string;
  getLocaleSettings(): LocaleSettings;
  /** Reports the current state, then each change. */
  watchForeground(listener: (isForeground: boolean) => void): Unsubscribe;
  setKeepAwake(isEnabled: boolean): Promise<void>;
  /** Rejects if no app handles `url`. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
}
