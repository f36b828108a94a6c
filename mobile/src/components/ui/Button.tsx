import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SIZE, SPACING, useTheme, type ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'link';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'primary', background: 'infoSurface' },
  danger: { foreground: 'onPrimary', background: 'danger' },
  link: { foreground: 'primary' },
};

export interface ButtonAction {
  label: string;
  onPress: () => void;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  /** Makes it the screen's one large button. */
  isMainAction?: boolean;
  icon?: IconName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  isMainAction = false,
  icon,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  const labelColor = isDisabled ? 'textStale' : foreground;

  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isMainAction && styles.mainAction,
        background && { backgroundColor: colors[isDisabled ? 'surfaceMuted' : background] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={labelColor} />}
      <Text
        variant={isMainAction ? 'heading' : 'body'}
        weight="medium"
        color={labelColor}
        isCentered
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: SIZE.control,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  mainAction: { minHeight: SIZE.mainAction },
});
