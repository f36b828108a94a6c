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
  readonly taps = new Emitter<string>();

  async showNotification(notification: LocalNotification): Promise<void> {
    this.shown.emit([...this.shown.value, notification]);
  }

  watchTaps(listener: (notificationId: string) => void): Unsubscribe {
    return this.taps.subscribe(listener);
  }
}
