import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useAppSelector } from '@/hooks';
import { translate } from '@/i18n';

import { selectAuth } from '../authSlice';

/** Says why a driver who did not sign out has to sign in again. */
export function SessionEndBanner(): ReactElement | null {
  const { expiredAccount, isKeychainLocked } = useAppSelector(selectAuth);
  if (!expiredAccount && !isKeychainLocked) return null;

  const reason = expiredAccount ? 'expired' : 'keychainLocked';
  return (
    <Banner
      tone="warning"
      icon="time"
      title={translate(`auth.${reason}.title`)}
      message={translate(`auth.${reason}.message`)}
    />
  );
}
