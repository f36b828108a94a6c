import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE, SPACING } from '@/theme';

/** Keeps content inside the gutters and the side safe areas, and centers it on a tablet. */
export function ContentColumn({ style, ...viewProps }: ViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingLeft = insets.left + SPACING.gutter;
  const paddingRight = insets.right + SPACING.gutter;
  const maxWidth = paddingLeft + SIZE.maxContentWidth + paddingRight;
  return (
    <View {...viewProps} style={[styles.column, { paddingLeft, paddingRight, maxWidth }, style]} />
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', alignSelf: 'center' },
});
