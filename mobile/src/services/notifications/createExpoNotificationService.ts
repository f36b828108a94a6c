import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { logError } from '@/lib/logError';
import type { Unsubscribe } from '@/lib/subscription';

import type { PermissionStatus } from '../permission';
import { createAndroidChannels } from './androidChannels';
import { dismissExcessNotifications } from './dismissExcessNotifications';
import type {
  LocalNotification,
  NotificationChannel,
  NotificationService,
} from './NotificationService';

/** Android's `AlertRateLimiter` mutes a sound within 1 s of the app's last. The rest is a margin. */
const ANDROID_SOUND_INTERVAL_MS = 1_500;

/** iOS reads `sound` and `interruptionLevel`. Android 7, which has no channels, reads `priority`. */
const CHANNEL_CONTENT: Record<NotificationChannel, Notifications.NotificationContentInput> = {
  criticalFault: { sound: true, interruptionLevel: 'timeSensitive', priority: 'max' },
  silentCriticalFault: { sound: false, interruptionLevel: 'timeSensitive', priority: 'max' },
  fault: { sound: true, interruptionLevel: 'active', priority: 'high' },
  silentFault: { sound: false, interruptionLevel: 'passive', priority: 'low' },
  account: { sound: true, interruptionLevel: 'active', priority: 'default' },
};

/** On both platforms a notification that replaces another sounds like a new one. */
async function postNotification({ id, channel, title, body }: LocalNotification): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, ...CHANNEL_CONTENT[channel] },
    trigger: Platform.OS === 'android' ? { channelId: channel } : null,
  });
}

async function getPermissionStatus(): Promise<PermissionStatus> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return 'granted';
  // Android 13 reports `denied` before its first prompt, because notifications start disabled.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

function watchTaps(listener: (notificationId: string) => void): Unsubscribe {
  function handleResponse(response: Notifications.NotificationResponse): void {
    // The library keeps the last response, which the next subscriber would otherwise receive again.
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.identifier);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

/** Call once, at start-up: it sets the app's foreground handler and creates the channels. */
export function createExpoNotificationService(): NotificationService {
  const isAndroid = Platform.OS === 'android';
  // If this fails, the library posts to a fallback channel of its own.
  const channelSetup = isAndroid
    ? createAndroidChannels().catch((error) => logError('Creating the channels failed', error))
    : Promise.resolve();
  let lastNonCriticalSoundAtMs = 0;

  Notifications.setNotificationHandler({
    // In the foreground the app shows its own alert. A silent notification stays silent.
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
    handleError: (id, error) => logError(`Presenting notification "${id}" failed`, error),
  });

  /**
   * Posts a critical notification again when the previous sound's interval ends. If the first post
   * did sound, Android mutes this one. The first post cannot wait, since timers may be suspended.
   */
  function scheduleRepost(notification: LocalNotification): void {
    const remainingMs = ANDROID_SOUND_INTERVAL_MS - Math.abs(Date.now() - lastNonCriticalSoundAtMs);
    if (!isAndroid || remainingMs <= 0) return;

    setTimeout(() => {
      postNotification(notification).catch((error) =>
        logError(`Reposting notification "${notification.id}" failed`, error),
      );
    }, remainingMs);
  }

  return {
    permission: {
      getStatus: getPermissionStatus,
      async request() {
        // Android 13 shows its prompt only once a channel exists.
        await channelSetup;
        const { status } = await Notifications.requestPermissionsAsync();
        return status === 'granted' ? 'granted' : 'denied';
      },
    },

    async showNotification(notification) {
      await channelSetup;
      if (notification.channel === 'criticalFault') {
        scheduleRepost(notification);
      } else if (CHANNEL_CONTENT[notification.channel].sound) {
        lastNonCriticalSoundAtMs = Date.now();
      }
      await postNotification(notification);
      if (isAndroid) await dismissExcessNotifications();
    },

    dismissNotification: (id) => Notifications.dismissNotificationAsync(id),

    watchTaps,
  };
}
