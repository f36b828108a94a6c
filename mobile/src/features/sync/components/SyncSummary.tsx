import type { ReactElement } from 'react';

import { Banner, type IconName } from '@/components/ui';
import { useVisibleSelector } from '@/hooks';
import { formatMessage } from '@/i18n';
import type { Tone } from '@/theme';

import { selectSyncCondition, type SyncCondition } from '../syncCondition';
import { selectSync } from '../syncSlice';
import { DrainProgress } from './DrainProgress';

function getAppearance(condition: SyncCondition): { tone: Tone; icon: IconName } {
  switch (condition) {
    case 'synced':
      return { tone: 'success', icon: 'cloud-done-outline' };
    case 'pending':
      return { tone: 'success', icon: 'cloud-upload-outline' };
    case 'offline':
      return { tone: 'neutral', icon: 'cloud-offline-outline' };
    case 'rejected':
      return { tone: 'danger', icon: 'alert-circle-outline' };
    case 'storage':
      return { tone: 'danger', icon: 'save-outline' };
    default:
      return { tone: 'warning', icon: 'cloud-offline-outline' };
  }
}

/** Says that sync is working, how far a backlog has drained, or why sync is stuck. */
export function SyncSummary({ isTitleOnly = false }: { isTitleOnly?: boolean }): ReactElement {
  const sync = useVisibleSelector(selectSync);
  const condition = useVisibleSelector(selectSyncCondition);

  if (condition === 'draining') {
    return <DrainProgress drainedCount={sync.drainedCount} pendingCount={sync.pendingCount} />;
  }
  return (
    <Banner
      {...getAppearance(condition)}
      title={formatMessage(`sync.status.${condition}.title`)}
      message={isTitleOnly ? undefined : formatMessage(`sync.status.${condition}.message`)}
    />
  );
}
