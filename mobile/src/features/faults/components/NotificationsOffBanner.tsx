import type { ReactElement } from 'react';

import type { RootState } from '@/app/rootReducer';
import { Banner } from '@/components/ui';
import { appSettingsRequested } from '@/features/device/deviceSlice';
import { selectPermissions } from '@/features/permissions/permissionsSlice';
import { useAppDispatch, useVisibleSelector } from '@/hooks';
import { translate } from '@/i18n';

function selectAreNotificationsOff(state: RootState): boolean {
  const status = selectPermissions(state).notifications;
  return status === 'denied' || status === 'undetermined';
}

export function NotificationsOffBanner(): ReactElement | null {
  const dispatch = useAppDispatch();
  const areNotificationsOff = useVisibleSelector(selectAreNotificationsOff);
  if (!areNotificationsOff) return null;

  return (
    <Banner
      tone="neutral"
      icon="notifications-off-outline"
      title={translate('faults.notificationsOff.title')}
      message={translate('faults.notificationsOff.message')}
      action={{
        label: translate('common.settings'),
        onPress: () => dispatch(appSettingsRequested()),
      }}
    />
  );
}
