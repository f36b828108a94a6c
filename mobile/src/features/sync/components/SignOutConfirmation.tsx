import type { ReactElement } from 'react';

import { Banner, Button } from '@/components/ui';
import { useFormatters, useVisibleSelector } from '@/hooks';
import { translate } from '@/i18n';

import { selectSyncCondition } from '../syncCondition';
import { selectUnsyncedCount } from '../syncSlice';
import { SyncButton } from './SyncButton';
import { SyncSummary } from './SyncSummary';

interface SignOutConfirmationProps {
  hasActiveTrip: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** The content of the sign-out sheet. It follows the queue, so the driver sees Sync first work. */
export function SignOutConfirmation({
  hasActiveTrip,
  onConfirm,
  onCancel,
}: SignOutConfirmationProps): ReactElement {
  const { formatInteger } = useFormatters();
  const unsyncedCount = useVisibleSelector(selectUnsyncedCount);
  const condition = useVisibleSelector(selectSyncCondition);
  const hasUnsyncedItems = unsyncedCount > 0;

  return (
    <>
      {hasUnsyncedItems && (
        <Banner
          tone="warning"
          icon="warning-outline"
          title={translate('sync.signOut.unsyncedTitle', {
            count: unsyncedCount,
            formattedCount: formatInteger(unsyncedCount),
          })}
          message={translate('sync.signOut.unsyncedMessage')}
        />
      )}
      {condition !== 'pending' && <SyncSummary isTitleOnly />}
      {hasActiveTrip && (
        <Banner
          tone="info"
          icon="flag-outline"
          title={translate('sync.signOut.tripTitle')}
          message={translate('sync.signOut.tripMessage')}
        />
      )}
      {hasUnsyncedItems && <SyncButton label={translate('sync.signOut.syncFirst')} />}
      <Button
        label={translate(hasUnsyncedItems ? 'sync.signOut.confirm' : 'sync.signOut.button')}
        variant="danger"
        onPress={onConfirm}
      />
      <Button label={translate('common.cancel')} variant="link" onPress={onCancel} />
    </>
  );
}
