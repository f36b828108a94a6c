import { useState, type ReactElement } from 'react';

import { Button, Sheet } from '@/components/ui';
import { selectIsSigningOut, signOutRequested } from '@/features/auth/authSlice';
import { selectIsTripActive } from '@/features/trips/tripsSlice';
import { useAppDispatch, useVisibleSelector } from '@/hooks';
import { formatMessage } from '@/i18n';

import { selectUnsyncedCount } from '../syncSlice';
import { SignOutConfirmation } from './SignOutConfirmation';

/** Signs out at once, unless that would leave items unsynced or end a trip. */
export function SignOutButton(): ReactElement {
  const dispatch = useAppDispatch();
  const hasUnsyncedItems = useVisibleSelector((state) => selectUnsyncedCount(state) > 0);
  const isTripActive = useVisibleSelector(selectIsTripActive);
  const isSigningOut = useVisibleSelector(selectIsSigningOut);
  const [isConfirming, setIsConfirming] = useState(false);

  function signOut(): void {
    closeSheet();
    dispatch(signOutRequested());
  }

  function handlePress(): void {
    if (hasUnsyncedItems || isTripActive) setIsConfirming(true);
    else signOut();
  }

  function closeSheet(): void {
    setIsConfirming(false);
  }

  return (
    <>
      <Button
        label={formatMessage('sync.signOut.button')}
        variant="link"
        icon="log-out-outline"
        isLoading={isSigningOut}
        onPress={handlePress}
      />
      <Sheet
        isVisible={isConfirming}
        title={formatMessage('sync.signOut.title')}
        onClose={closeSheet}
      >
        <SignOutConfirmation
          isTripActive={isTripActive}
          onConfirm={signOut}
          onCancel={closeSheet}
        />
      </Sheet>
    </>
  );
}
