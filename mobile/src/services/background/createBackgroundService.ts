import { Mutex } from 'async-mutex';
import BackgroundActions from 'react-native-background-actions';

import { LIGHT_COLORS } from '@/theme/colors';

import type { BackgroundService, ServiceNotification } from './BackgroundService';

/** React Native keeps timers running while a headless task is pending. `stop` ends the task. */
function waitUntilStopped(): Promise<void> {
  return new Promise(() => {});
}

function startOrUpdateService({ title, body }: ServiceNotification): Promise<void> {
  const text = { taskTitle: title, taskDesc: body };
  if (BackgroundActions.isRunning()) return BackgroundActions.updateNotification(text);

  return BackgroundActions.start(waitUntilStopped, {
    ...text,
    taskName: 'truckLink',
    // The drawable that the expo-notifications config plugin generates.
    taskIcon: { name: 'notification_icon', type: 'drawable' },
    color: LIGHT_COLORS.primary,
    foregroundServiceType: ['connectedDevice'],
  });
}

/** Android's foreground service. iOS needs none: its background modes wake the app. */
export function createBackgroundService(): BackgroundService {
  // `isRunning` changes only after a native call resolves, so calls must not overlap.
  const mutex = new Mutex();
  return {
    start: (notification) => mutex.runExclusive(() => startOrUpdateService(notification)),
    stop: () => mutex.runExclusive(() => BackgroundActions.stop()),
  };
}
