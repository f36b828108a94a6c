import type {
  BackgroundService,
  ServiceNotification,
} from '@/services/background/BackgroundService';

export class FakeBackgroundService implements BackgroundService {
  /** Null while the service is stopped. */
  notification: ServiceNotification | null = null;

  async start(notification: ServiceNotification): Promise<void> {
    this.notification = notification;
  }

  async stop(): Promise<void> {
    this.notification = null;
  }
}
