import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { formatMessage } from '@/i18n';
import { FONT_FAMILIES, RADIUS, SIZE, SPACING, TEXT_STYLES, useTheme } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'secureTextEntry'> {
  label: string;
  error?: string;
  /** Masks the text, and adds a button that shows it. */
  isPassword?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  isPassword = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordShown, setIsPasswordShown] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.textStale;

  return (
    <View style={styles.field}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <View>
        <TextInput
          accessibilityLabel={label}
          accessibilityHint={error}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textStale}
          secureTextEntry={isPassword && !isPasswordShown}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            isPassword && styles.passwordInput,
            {
              color: colors.text,
              backgroundColor: colors.surface,
              borderColor: error ? colors.danger : validBorderColor,
            },
          ]}
        />
        {isPassword && (
          <IconButton
            icon={isPasswordShown ? 'eye-off-outline' : 'eye-outline'}
            label={formatMessage(isPasswordShown ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setIsPasswordShown(!isPasswordShown)}
            style={styles.passwordToggle}
          />
        )}
      </View>
      {error ? (
        <Text variant="label" color="danger" accessibilityRole="alert" aria-live="polite">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  input: {
    minHeight: SIZE.control,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: SIZE.border,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_STYLES.body.fontSize,
  },
  passwordInput: { paddingRight: SIZE.control },
  passwordToggle: { position: 'absolute', top: 0, right: 0, bottom: 0, width: SIZE.control },
});
