import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useAppSelector } from '@/hooks';
import { formatMessage } from '@/i18n';

import { selectAuth } from '../authSlice';

/** Says why a driver who did not sign out has to sign in again. */
export function SessionEndBanner(): ReactElement | null {
  const { expiredAccount, isKeychainLocked, signInFailure } = useAppSelector(selectAuth);
  if (!expiredAccount && !isKeychainLocked) return null;
  // On a small phone, two banners would push the failure off the screen.
  if (signInFailure) return null;

  const reason = expiredAccount ? 'expired' : 'keychainLocked';
  return (
    <Banner
      tone="warning"
      icon="time"
      title={formatMessage(`auth.${reason}.title`)}
      message={formatMessage(`auth.${reason}.message`)}
    />
  );
}
