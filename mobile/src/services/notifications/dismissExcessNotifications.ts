import {
  dismissNotificationAsync,
  getPresentedNotificationsAsync,
  type Notification,
} from 'expo-notifications';

import type { NotificationChannel } from './NotificationService';

const MAX_NON_CRITICAL_COUNT = 12;
const NON_CRITICAL_CHANNELS: NotificationChannel[] = ['fault', 'silentFault'];

function isNonCriticalFault({ request: { trigger } }: Notification): boolean {
  const channelId = trigger && 'channelId' in trigger ? trigger.channelId : null;
  return NON_CRITICAL_CHANNELS.some((channel) => channel === channelId);
}

/**
 * Android drops every new notification, even a critical one, while 50 of the app's are undismissed
 * (25 on some phones). This dismisses the oldest non-critical faults to stay below that limit.
 */
export async function dismissExcessNotifications(): Promise<void> {
  const notifications = await getPresentedNotificationsAsync();
  const excessNotifications = notifications
    .filter(isNonCriticalFault)
    .sort((first, second) => second.date - first.date)
    .slice(MAX_NON_CRITICAL_COUNT);

  await Promise.all(
    excessNotifications.map(({ request }) => dismissNotificationAsync(request.identifier)),
  );
}
