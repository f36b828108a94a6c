import { useCallback, useSyncExternalStore } from 'react';

import type { ValueEmitter } from '../../fakes/Emitter';

export function useEmitterValue<Value>(emitter: ValueEmitter<Value>): Value {
  const subscribe = useCallback((listener: () => void) => emitter.subscribe(listener), [emitter]);
  return useSyncExternalStore(subscribe, () => emitter.value);
}
