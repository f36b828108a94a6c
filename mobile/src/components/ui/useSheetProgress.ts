import { useContext, useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { NativeDriverContext } from './NativeDriverContext';

export const SHEET_ANIMATION_MS = 300;

/** Returns a value that moves to 1 while `isOpen`, or else to 0 and then calls `onHidden`. */
export function useSheetProgress(isOpen: boolean, onHidden: () => void): Animated.Value {
  const hasNativeDriver = useContext(NativeDriverContext);
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: isOpen ? 1 : 0,
      duration: SHEET_ANIMATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: hasNativeDriver,
    });
    animation.start(({ finished }) => {
      if (finished && !isOpen) onHidden();
    });
    return () => animation.stop();
  }, [progress, isOpen, onHidden, hasNativeDriver]);

  return progress;
}
