import type { ReactElement } from 'react';

import { KeyValueList, SectionTitle, type KeyValueRow } from '@/components/ui';
import { useDayAndTimeFormatter, useFormatters, useVisibleSelector } from '@/hooks';
import { formatMessage } from '@/i18n';

import { selectSync } from '../syncSlice';
import { SyncButton } from './SyncButton';
import { SyncSummary } from './SyncSummary';

export function SyncSection(): ReactElement {
  const { pendingCount, failedCount, lastSyncAtMs } = useVisibleSelector(selectSync);
  const { formatInteger } = useFormatters();
  const formatDayAndTime = useDayAndTimeFormatter();

  const rows: KeyValueRow[] = [
    { label: formatMessage('sync.pendingItems'), value: formatInteger(pendingCount) },
  ];
  if (failedCount > 0) {
    rows.push({
      label: formatMessage('sync.failedItems'),
      value: formatInteger(failedCount),
      valueColor: 'danger',
    });
  }
  rows.push({
    label: formatMessage('sync.lastSync'),
    value:
      lastSyncAtMs === null ? formatMessage('sync.neverSynced') : formatDayAndTime(lastSyncAtMs),
  });

  return (
    <>
      <SectionTitle title={formatMessage('sync.title')} />
      <SyncSummary />
      <KeyValueList rows={rows} />
      <SyncButton label={formatMessage('sync.syncNow')} />
    </>
  );
}
