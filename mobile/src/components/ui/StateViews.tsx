import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { formatMessage } from '@/i18n';
import { RADIUS, SPACING, TONE_COLORS, useTheme, type Tone } from '@/theme';

import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function LoadingView({
  label = formatMessage('common.loading'),
}: {
  label?: string;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={label}
      style={styles.container}
    >
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <Text color="textSecondary" isCentered>
        {label}
      </Text>
    </View>
  );
}

interface EmptyViewProps {
  icon: IconName;
  title: string;
  /** Says what to do next, or what will appear here. */
  message?: string;
  tone?: Tone;
  action?: ButtonAction;
}

export function EmptyView({
  icon,
  title,
  message,
  tone = 'info',
  action,
}: EmptyViewProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.iconCircle, { backgroundColor: colors[background] }]}>
        <Icon name={icon} size={32} color={foreground} />
      </View>
      <Text accessibilityRole="header" variant="heading" isCentered>
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" isCentered style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

interface ErrorViewProps {
  title: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorView({
  title,
  message = formatMessage('common.errorAdvice'),
  onRetry,
}: ErrorViewProps): ReactElement {
  return (
    <EmptyView
      icon="alert-circle-outline"
      tone="danger"
      title={title}
      message={message}
      action={{ label: formatMessage('common.retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.lg,
  },
  iconCircle: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  message: { maxWidth: 320 },
  action: { minWidth: 200, marginTop: SPACING.lg },
});
