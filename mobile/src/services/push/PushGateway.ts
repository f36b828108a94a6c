import type { Unsubscribe } from '@/lib/subscription';

/** The backend's report of a critical fault. */
export interface PushMessage {
  truckId: string;
  spn: number;
  fmi: number;
}

export interface PushGateway {
  /** Registers this phone with the push service, and resolves to its token. */
  register(): Promise<string>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}
