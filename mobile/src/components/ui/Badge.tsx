import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SPACING, TONE_COLORS, useTheme, type Tone } from '@/theme';

import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone: Tone;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone, style }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    // The outer row keeps the pill as wide as its label in a column that stretches its children.
    <View style={[styles.row, style]}>
      <View style={[styles.row, styles.pill, { backgroundColor: colors[background] }]}>
        <View style={[styles.dot, { backgroundColor: colors[foreground] }]} />
        <Text variant="label" weight="medium" color={foreground}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexShrink: 1, alignItems: 'center' },
  pill: { gap: 6, paddingHorizontal: SPACING.md, paddingVertical: 6, borderRadius: RADIUS.pill },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
});
