import { Mutex } from 'async-mutex';
import { AppRegistry } from 'react-native';
import BackgroundActions from 'react-native-background-actions';

import { LIGHT_COLORS } from '@/theme/colors';

import { readPhoneValue, writePhoneValue } from '../phoneStorage';
import type { BackgroundService, ServiceNotification } from './BackgroundService';

const TASK_NAME_KEY = 'background.taskName';

/**
 * After killing the app, Android restarts its service with the previous launch's headless task,
 * and stops it again unless that task is registered. The returned function ends the task.
 */
function registerPreviousTask(): () => void {
  let endTask = (): void => {};
  const taskEnd = new Promise<void>((resolve) => (endTask = resolve));
  const taskName = readPhoneValue(TASK_NAME_KEY);
  if (taskName !== null) AppRegistry.registerHeadlessTask(taskName, () => () => taskEnd);
  return endTask;
}

/** React Native keeps timers running while a headless task is pending. The library ends it. */
function waitUntilStopped(): Promise<void> {
  return new Promise(() => {});
}

/** Android's foreground service. iOS needs none: its background modes wake the app. */
export function createBackgroundService(): BackgroundService {
  const endPreviousTask = registerPreviousTask();
  // The library's `isRunning` changes only after a native call resolves, so calls must not overlap.
  const mutex = new Mutex();
  let startCount = 0;

  function startOrUpdateService({ title, body }: ServiceNotification): Promise<void> {
    const text = { taskTitle: title, taskDesc: body };
    if (BackgroundActions.isRunning()) return BackgroundActions.updateNotification(text);

    // A name can be registered only once. The library appends its count of starts to this one.
    const taskName = `truckLink-${Date.now()}-`;
    startCount += 1;
    writePhoneValue(TASK_NAME_KEY, `${taskName}${startCount}`);

    return BackgroundActions.start(waitUntilStopped, {
      ...text,
      taskName,
      // The drawable that the expo-notifications config plugin generates.
      taskIcon: { name: 'notification_icon', type: 'drawable' },
      color: LIGHT_COLORS.primary,
      foregroundServiceType: ['connectedDevice'],
    });
  }

  function stopService(): Promise<void> {
    endPreviousTask();
    return BackgroundActions.stop();
  }

  return {
    start: (notification) => mutex.runExclusive(() => startOrUpdateService(notification)),
    stop: () => mutex.runExclusive(stopService),
  };
}
