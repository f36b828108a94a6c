import type { Unsubscribe } from '@/lib/subscription';
import type { NetworkMonitor } from '@/services/network/NetworkMonitor';
import { AxiosError, type AxiosAdapter } from 'axios';

import { ValueEmitter } from './Emitter';

export class FakeNetworkMonitor implements NetworkMonitor {
  readonly isOnline = new ValueEmitter(true);

  watchOnline(listener: (isOnline: boolean) => void): Unsubscribe {
    return this.isOnline.subscribe(listener);
  }

  /** Returns an adapter that fails as in airplane mode while this monitor is offline. */
  wrapAdapter(adapter: AxiosAdapter): AxiosAdapter {
    return async (request) => {
      if (this.isOnline.value) return adapter(request);
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
    };
  }
}
