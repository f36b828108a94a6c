import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';

import type { RootState } from '@/app/rootReducer';
import { selectIsForeground } from '@/features/device/deviceSlice';

/**
 * Like `useAppSelector`, but causes no render while the screen is unfocused or the app is in the
 * background. `selector` must return the same reference for the same state.
 */
export function useVisibleSelector<Selected>(selector: (state: RootState) => Selected): Selected {
  const store = useStore<RootState>();
  // Undefined in a sheet or an overlay, which is visible on every screen.
  const navigation = useContext(NavigationContext);

  const subscribe = useCallback(
    (onChange: () => void) => {
      function notifyIfVisible(): void {
        if (selectIsForeground(store.getState()) && (navigation?.isFocused() ?? true)) onChange();
      }
      const unsubscribeFromStore = store.subscribe(notifyIfVisible);
      const unsubscribeFromFocus = navigation?.addListener('focus', onChange);
      return () => {
        unsubscribeFromStore();
        unsubscribeFromFocus?.();
      };
    },
    [store, navigation],
  );

  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
