import { logError } from '@/lib/logError';

import type { LocalNotification, NotificationService } from './NotificationService';

/** Logs a failure instead of rejecting: every notification has an on-screen counterpart. */
export async function tryShowNotification(
  service: NotificationService,
  notification: LocalNotification,
): Promise<void> {
  try {
    await service.showNotification(notification);
  } catch (error) {
    logError(`Showing notification "${notification.id}" failed`, error);
  }
}
