import type { Unsubscribe } from '@/lib/subscription';
import type { PushGateway, PushMessage } from '@/services/push/PushGateway';

import { Emitter } from './Emitter';

const OIL_PRESSURE_VERY_LOW = { spn: 100, fmi: 1 };

export class FakePushGateway implements PushGateway {
  readonly messages = new Emitter<PushMessage>();

  async register(): Promise<string> {
    return 'fake-push-token';
  }

  onMessage(listener: (message: PushMessage) => void): Unsubscribe {
    return this.messages.subscribe(listener);
  }

  sendCriticalFault(truckId: string): void {
    this.messages.emit({ truckId, ...OIL_PRESSURE_VERY_LOW });
  }
}
