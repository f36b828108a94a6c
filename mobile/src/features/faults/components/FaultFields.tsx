import type { ReactElement } from 'react';

import { KeyValueList, type KeyValueRow } from '@/components/ui';
import { useDayAndTimeFormatter } from '@/hooks';
import { formatMessage } from '@/i18n';

import type { FaultEvent } from '../faultEvent';
import { formatFaultCode, formatReporter } from '../faultLabels';

export function FaultFields({ fault }: { fault: FaultEvent }): ReactElement {
  const formatDayAndTime = useDayAndTimeFormatter();
  const rows: KeyValueRow[] = [
    { label: formatMessage('faults.detail.code'), value: formatFaultCode(fault) },
    { label: formatMessage('faults.detail.reporter'), value: formatReporter(fault) },
    {
      label: formatMessage('faults.detail.occurrences'),
      value: fault.isPushOnly ? formatMessage('common.noData') : String(fault.occurrences),
    },
    { label: formatMessage('faults.detail.firstSeen'), value: formatDayAndTime(fault.firstSeen) },
    { label: formatMessage('faults.detail.lastSeen'), value: formatDayAndTime(fault.lastSeen) },
  ];
  if (fault.clearedAt !== null) {
    rows.push({
      label: formatMessage('faults.detail.clearedAt'),
      value: formatDayAndTime(fault.clearedAt),
    });
  }
  return <KeyValueList rows={rows} />;
}
