import { useEffect, useState, type ReactElement } from 'react';
import { Animated, StyleSheet } from 'react-native';

import { useTheme } from '@/theme';

const FADE_DURATION_MS = 300;

/** Follows a closed sheet, and keeps the second tap of a double tap from reaching the screen. */
export function FadingScrim(): ReactElement | null {
  const { colors } = useTheme();
  const [opacity] = useState(() => new Animated.Value(1));
  const [hasFaded, setHasFaded] = useState(false);

  useEffect(() => {
    const animation = Animated.timing(opacity, {
      toValue: 0,
      duration: FADE_DURATION_MS,
      useNativeDriver: false,
    });
    animation.start(({ finished }) => setHasFaded(finished));
    return () => animation.stop();
  }, [opacity]);

  if (hasFaded) return null;
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { opacity, backgroundColor: colors.scrim }]} />
  );
}
