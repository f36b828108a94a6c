import type { ReactElement } from 'react';

import { Banner, Button } from '@/components/ui';
import { useFormatters, useVisibleSelector } from '@/hooks';
import { formatMessage } from '@/i18n';

import { selectSyncCondition } from '../syncCondition';
import { selectUnsyncedCount } from '../syncSlice';
import { SyncButton } from './SyncButton';
import { SyncSummary } from './SyncSummary';

interface SignOutConfirmationProps {
  isTripActive: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** The content of the sign-out sheet. It follows the queue, so the driver sees Sync first work. */
export function SignOutConfirmation({
  isTripActive,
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
          title={formatMessage('sync.signOut.unsyncedTitle', {
            count: unsyncedCount,
            formattedCount: formatInteger(unsyncedCount),
          })}
          message={formatMessage('sync.signOut.unsyncedMessage')}
        />
      )}
      {condition !== 'pending' && <SyncSummary isTitleOnly />}
      {isTripActive && (
        <Banner
          tone="info"
          icon="flag-outline"
          title={formatMessage('sync.signOut.tripTitle')}
          message={formatMessage('sync.signOut.tripMessage')}
        />
      )}
      {hasUnsyncedItems && <SyncButton label={formatMessage('sync.signOut.syncFirst')} />}
      <Button
        label={formatMessage(hasUnsyncedItems ? 'sync.signOut.confirm' : 'sync.signOut.button')}
        variant="danger"
        onPress={onConfirm}
      />
      <Button label={formatMessage('common.cancel')} variant="link" onPress={onCancel} />
    </>
  );
}
