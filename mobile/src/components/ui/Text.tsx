import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import {
  FONT_FAMILIES,
  TEXT_STYLES,
  useTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '@/theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Replaces the variant's weight. */
  weight?: FontWeight;
  isCentered?: boolean;
  /** Keeps a changing number from jittering. Inter also widens hyphens, so prose omits it. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  isCentered = false,
  isTabular = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      // Display text is large already, and a number cannot wrap.
      maxFontSizeMultiplier={variant === 'display' || variant === 'displayLarge' ? 1.5 : 2}
      {...textProps}
      style={[
        styles.text,
        TEXT_STYLES[variant],
        { color: colors[color] },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
