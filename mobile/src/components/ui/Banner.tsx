import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatMessage } from '@/i18n';
import { joinPhrases } from '@/lib/joinPhrases';
import { RADIUS, SIZE, SPACING, TONE_COLORS, useTheme, type Tone } from '@/theme';

import { ContentColumn } from './ContentColumn';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** With less room at the default text size, the action moves under the text. */
const MIN_TEXT_WIDTH = 112;

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  /** Draws a strip for `Screen`'s `banners` slot instead of a card. */
  isFullWidth?: boolean;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
  /** Makes the whole banner one button. Do not combine it with `action` or `onDismiss`. */
  onPress?: () => void;
}

export function Banner({
  tone,
  icon,
  title,
  message,
  isFullWidth = false,
  action,
  onDismiss,
  onPress,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { foreground, background } = TONE_COLORS[tone];

  const row = (
    <View style={styles.row}>
      <Icon name={icon} color={foreground} />
      <View style={styles.body}>
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <Text weight="medium" color={foreground}>
            {title}
          </Text>
          {message ? (
            <Text variant="label" color={foreground}>
              {message}
            </Text>
          ) : null}
        </View>
        {action && (
          <Touchable
            accessibilityLabel={action.label}
            onPress={() => action.onPress()}
            style={[styles.action, { borderColor: colors[foreground] }]}
          >
            <Text variant="label" weight="medium" color={foreground}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onPress && <Icon name="chevron-forward" size={18} color={foreground} />}
      {onDismiss && (
        <IconButton
          icon="close"
          label={formatMessage('common.dismiss')}
          color={foreground}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );

  const content = isFullWidth ? <ContentColumn>{row}</ContentColumn> : row;
  const style = [!isFullWidth && styles.card, { backgroundColor: colors[background] }];

  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable
      accessibilityLabel={joinPhrases([title, message])}
      onPress={() => onPress()}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.md, borderRadius: RADIUS.card },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZE.control,
    paddingVertical: SPACING.sm,
  },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  texts: { flexGrow: 1, flexShrink: 1 },
  action: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: SIZE.border,
  },
  dismiss: { marginHorizontal: -SPACING.md },
});
