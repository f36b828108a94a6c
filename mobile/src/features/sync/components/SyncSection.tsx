import type { ReactElement } from 'react';

import { KeyValueList, SectionTitle, type KeyValueRow } from '@/components/ui';
import { useDayAndTimeFormatter, useFormatters, useVisibleSelector } from '@/hooks';
import { translate } from '@/i18n';

import { selectSync } from '../syncSlice';
import { SyncButton } from './SyncButton';
import { SyncSummary } from './SyncSummary';

export function SyncSection(): ReactElement {
  const { pendingCount, failedCount, lastSyncAtMs } = useVisibleSelector(selectSync);
  const { formatInteger } = useFormatters();
  const formatDayAndTime = useDayAndTimeFormatter();

  const rows: KeyValueRow[] = [
    { label: translate('sync.pendingItems'), value: formatInteger(pendingCount) },
  ];
  if (failedCount > 0) {
    rows.push({
      label: translate('sync.failedItems'),
      value: formatInteger(failedCount),
      valueColor: 'danger',
    });
  }
  rows.push({
    label: translate('sync.lastSync'),
    value: lastSyncAtMs === null ? translate('sync.neverSynced') : formatDayAndTime(lastSyncAtMs),
  });

  return (
    <>
      <SectionTitle title={translate('sync.title')} />
      <SyncSummary />
      <KeyValueList rows={rows} />
      <SyncButton label={translate('sync.syncNow')} />
    </>
  );
}
