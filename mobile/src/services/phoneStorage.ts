import Storage from 'expo-sqlite/kv-store';

import { logError } from '@/lib/logError';

// Native adapters keep values here that describe the phone rather than a driver.
// A failure is only logged, because the truck link must also work on a full disk.

export function readPhoneValue(key: string): string | null {
  try {
    return Storage.getItemSync(key);
  } catch (error) {
    logError(`Reading "${key}" failed`, error);
    return null;
  }
}

export function writePhoneValue(key: string, value: string): void {
  try {
    Storage.setItemSync(key, value);
  } catch (error) {
    logError(`Writing "${key}" failed`, error);
  }
}
