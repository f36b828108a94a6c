import type { Unsubscribe } from '@/lib/subscription';
import type { DeviceService, LocaleSettings } from '@/services/device/DeviceService';

import { ValueEmitter } from './Emitter';

export class FakeDeviceService implements DeviceService {
  platform: DeviceService['platform'] = 'android';
  appVersion = '1.0.0';
  locale: LocaleSettings = {
    languageTag: 'en-US',
    regionCode: 'US',
    uses24HourClock: false,
    timeZone: 'UTC',
  };
  readonly isForeground = new ValueEmitter(true);
  readonly openedUrls = new ValueEmitter<string[]>([]);
  readonly sharedTexts = new ValueEmitter<string[]>([]);
  isKeepAwakeEnabled = false;
  settingsOpenCount = 0;

  getLocaleSettings(): LocaleSettings {
    return this.locale;
  }

  watchForeground(listener: (isForeground: boolean) => void): Unsubscribe {
    return this.isForeground.subscribe(listener);
  }

  async setKeepAwake(isEnabled: boolean): Promise<void> {
    this.isKeepAwakeEnabled = isEnabled;
  }

  async openUrl(url: string): Promise<void> {
    this.openedUrls.emit([...this.openedUrls.value, url]);
  }

  async openAppSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.emit([...this.sharedTexts.value, text]);
  }
}
