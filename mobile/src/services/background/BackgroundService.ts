export interface ServiceNotification {
  title: string;
  body: string;
}

/** Keeps the app running with the screen off. */
export interface BackgroundService {
  /** Starts the service, which works only in the foreground, or updates its notification. */
  start(notification: ServiceNotification): Promise<void>;
  stop(): Promise<void>;
}
