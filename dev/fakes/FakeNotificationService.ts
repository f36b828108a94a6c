import type { Unsubscribe } from '@/lib/subscription';
import type {
  LocalNotification,
  NotificationService,
} from '@/services/notifications/NotificationService';

import { Emitter, ValueEmitter } from './Emitter';
import { FakePermission } from './FakePermission';

export class FakeNotificationService implements NotificationService {
  readonly permission = new FakePermission();
  /** Every notification shown so far, oldest first. */
  readonly shown = new ValueEmitter<LocalNotification[]>([]);
  readonly dismissedIds: string[] = [];
  readonly taps = new Emitter<string>();
  /** The id of the notification whose tap launches the app. The next listener receives it. */
  launchNotificationId: string | null = null;

  async showNotification(notification: LocalNotification): Promise<void> {
    this.shown.emit([...this.shown.value, notification]);
  }

  async dismissNotification(id: string): Promise<void> {
    this.dismissedIds.push(id);
  }

  watchTaps(listener: (notificationId: string) => void): Unsubscribe {
    if (this.launchNotificationId !== null) listener(this.launchNotificationId);
    this.launchNotificationId = null;
    return this.taps.subscribe(listener);
  }
}
