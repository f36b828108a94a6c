import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { BrandMark, Button, Screen, Sheet, Text } from '@/components/ui';
import { SessionEndBanner } from '@/features/auth/components/SessionEndBanner';
import { SignInForm } from '@/features/auth/components/SignInForm';
import { useIsKeyboardVisible, useRootSize } from '@/hooks';
import { formatMessage } from '@/i18n';
import { SPACING } from '@/theme';

/** In a shorter window the logo would push the Sign in button off the screen. */
const MIN_HEIGHT_FOR_LOGO = 700;

export function SignInScreen(): ReactElement {
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  const hasLogo = useRootSize().height >= MIN_HEIGHT_FOR_LOGO;
  // Anything above the form would push Password and Sign in under the keyboard.
  const isKeyboardVisible = useIsKeyboardVisible();

  function showHelp(): void {
    Keyboard.dismiss();
    setIsHelpVisible(true);
  }

  const header = (
    <View style={styles.header}>
      {hasLogo && (
        <View style={styles.logo}>
          <BrandMark />
        </View>
      )}
      <Text variant="display" weight="medium" accessibilityRole="header">
        {formatMessage('auth.appName')}
      </Text>
      <Text color="textSecondary">{formatMessage('auth.tagline')}</Text>
    </View>
  );

  return (
    <Screen navyHeader={!isKeyboardVisible && header} contentStyle={styles.content}>
      {!isKeyboardVisible && <SessionEndBanner />}
      <SignInForm />
      <Button
        variant="link"
        label={formatMessage('auth.forgotPassword.label')}
        onPress={showHelp}
      />
      <Sheet
        isVisible={isHelpVisible}
        title={formatMessage('auth.forgotPassword.title')}
        onClose={() => setIsHelpVisible(false)}
      >
        <Text color="textSecondary">{formatMessage('auth.forgotPassword.message')}</Text>
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
  logo: { marginTop: SPACING.xxl, marginBottom: SPACING.lg },
  content: { gap: SPACING.lg, paddingTop: SPACING.xl },
});
