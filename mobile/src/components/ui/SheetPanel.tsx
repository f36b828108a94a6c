import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  Animated,
  BackHandler,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { formatMessage } from '@/i18n';
import { RADIUS, SPACING, useTheme } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { SHEET_ANIMATION_MS, useSheetProgress } from './useSheetProgress';

const SLIDE_DISTANCE = 120;
const MAX_WIDTH = 560;

export interface SheetContent {
  title: string;
  /** Called by the Close button, a tap outside the sheet, and Android's Back. */
  onClose: () => void;
  children: ReactNode;
}

interface SheetPanelProps extends SheetContent {
  /** False during the closing animation. */
  isOpen: boolean;
  /** Called when the closing animation ends. */
  onHidden: () => void;
}

export function SheetPanel({
  title,
  onClose,
  children,
  isOpen,
  onHidden,
}: SheetPanelProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useIsMotionReduced();
  const progress = useSheetProgress(isOpen, onHidden);
  const [isOpening, setIsOpening] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsOpening(false), SHEET_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  useEffect(() => {
    if (Platform.OS !== 'android' || !isOpen) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, onClose]);

  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [isMotionReduced ? 0 : SLIDE_DISTANCE, 0],
  });

  return (
    <Animated.View
      aria-hidden={!isOpen}
      style={[
        StyleSheet.absoluteFill,
        styles.scrim,
        {
          opacity: progress,
          backgroundColor: colors.scrim,
          paddingTop: insets.top + SPACING.md,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <Pressable
        aria-hidden
        testID="sheet-scrim"
        focusable={false}
        onPress={() => onClose()}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.panel, { backgroundColor: colors.surface, transform: [{ translateY }] }]}
      >
        <View style={styles.titleRow}>
          <Text accessibilityRole="header" variant="title">
            {title}
          </Text>
          <IconButton
            icon="close"
            label={formatMessage('common.close')}
            color="textSecondary"
            onPress={onClose}
          />
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          {children}
        </ScrollView>
      </Animated.View>
      {/* Takes the second tap of a double tap, which would close the sheet or confirm it. */}
      {(isOpening || !isOpen) && (
        <View testID="sheet-touch-guard" collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scrim: { alignItems: 'center', justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_WIDTH,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.sm,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.gutter },
});
