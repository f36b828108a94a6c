import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { appSettingsRequested } from '@/features/device/deviceSlice';
import { permissionSetupOpened, selectPermissions } from '@/features/permissions/permissionsSlice';
import { useAppDispatch, useVisibleSelector } from '@/hooks';
import { formatMessage } from '@/i18n';

export function NotificationsOffBanner(): ReactElement | null {
  const dispatch = useAppDispatch();
  const status = useVisibleSelector((state) => selectPermissions(state).notifications);
  if (status !== 'denied' && status !== 'undetermined') return null;

  // iOS Settings has no notification switch until the app has requested the permission.
  const canPrompt = status === 'undetermined';
  return (
    <Banner
      tone="neutral"
      icon="notifications-off-outline"
      title={formatMessage('faults.notificationsOff.title')}
      message={formatMessage('faults.notificationsOff.message')}
      action={{
        label: formatMessage(canPrompt ? 'faults.notificationsOff.turnOn' : 'common.settings'),
        onPress: () => dispatch(canPrompt ? permissionSetupOpened() : appSettingsRequested()),
      }}
    />
  );
}
