import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HEADER_THEME, RADIUS, SPACING, ThemeOverrideContext, useTheme } from '@/theme';

import { ContentColumn } from './ContentColumn';

/** Its content uses the dark colors in both themes. */
export function NavyHeader({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  return (
    <View style={[styles.header, { backgroundColor: colors.header }]}>
      {isFocused && <StatusBar style="light" />}
      <ThemeOverrideContext value={HEADER_THEME}>
        <ContentColumn style={styles.content}>{children}</ContentColumn>
      </ThemeOverrideContext>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomLeftRadius: RADIUS.sheet, borderBottomRightRadius: RADIUS.sheet },
  content: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
});
