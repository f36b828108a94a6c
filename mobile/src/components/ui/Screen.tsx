import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE, SPACING, useTheme } from '@/theme';

import { ContentColumn } from './ContentColumn';
import { NavyHeader } from './NavyHeader';

interface ScreenProps {
  /** A `TitleBar`. It does not scroll. */
  titleBar?: ReactNode;
  /** Full-width banners. */
  banners?: ReactNode;
  /** The content of a navy header, which scrolls with the screen. */
  navyHeader?: ReactNode;
  /** The main action, in a bar that does not scroll. */
  footer?: ReactNode;
  /** Pass false if the child is a list that scrolls itself. */
  isScrollable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Keeps a screen inside the safe areas and above the keyboard. */
export function Screen({
  titleBar,
  banners,
  navyHeader,
  footer,
  isScrollable = true,
  contentStyle,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;

  const body = (
    <>
      {banners}
      {navyHeader ? <NavyHeader>{navyHeader}</NavyHeader> : null}
      <ContentColumn
        style={[
          styles.content,
          !titleBar && styles.contentWithoutTitleBar,
          isScrollable ? styles.scrollingContent : styles.fill,
          { marginBottom: footer ? 0 : bottomInset },
          contentStyle,
        ]}
      >
        {children}
      </ContentColumn>
    </>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View
        style={{
          height: insets.top,
          backgroundColor: navyHeader ? colors.header : colors.background,
        }}
      />
      {titleBar}
      {isScrollable ? (
        // A bounce would open a gap between the status bar and the navy header.
        <ScrollView
          bounces={!navyHeader}
          contentContainerStyle={styles.scrollContainer}
          keyboardShouldPersistTaps="handled"
        >
          {body}
        </ScrollView>
      ) : (
        body
      )}
      {footer ? (
        <View
          style={[
            styles.footer,
            {
              paddingBottom: bottomInset,
              backgroundColor: colors.surface,
              borderColor: colors.border,
            },
          ]}
        >
          <ContentColumn style={styles.footerContent}>{footer}</ContentColumn>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContainer: { flexGrow: 1 },
  content: { gap: SPACING.md },
  contentWithoutTitleBar: { paddingTop: SPACING.md },
  scrollingContent: { flexGrow: 1, paddingBottom: SPACING.lg },
  footer: { borderTopWidth: SIZE.border },
  footerContent: { gap: SPACING.sm, paddingVertical: SPACING.md },
});
