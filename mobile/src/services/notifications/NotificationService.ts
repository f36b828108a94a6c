import type { Unsubscribe } from '@/lib/subscription';

import type { Permission } from '../permission';

/** Decides a notification's sound and urgency. `account` is for session and assignment changes. */
export type NotificationChannel =
  'criticalFault' | 'silentCriticalFault' | 'fault' | 'silentFault' | 'account';

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
}

export interface NotificationService {
  permission: Permission;
  showNotification(notification: LocalNotification): Promise<void>;
  /** Does nothing if no notification has `id`. */
  dismissNotification(id: string): Promise<void>;
  /** Reports the id of each tapped notification, including the one that launched the app. */
  watchTaps(listener: (notificationId: string) => void): Unsubscribe;
}
