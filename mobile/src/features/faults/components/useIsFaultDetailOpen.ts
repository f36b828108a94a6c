import { NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

/** For a component outside the navigator, where `useNavigationState` is unavailable. */
export function useIsFaultDetailOpen(): boolean {
  const container = useContext(NavigationContainerRefContext);
  if (!container) throw new Error('useIsFaultDetailOpen requires a NavigationContainer');

  const subscribe = useCallback(
    (onChange: () => void) => container.addListener('state', onChange),
    [container],
  );
  return useSyncExternalStore(subscribe, () => container.getCurrentRoute()?.name === 'FaultDetail');
}
