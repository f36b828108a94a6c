import type { ReactElement } from 'react';

import { KeyValueList, type KeyValueRow } from '@/components/ui';
import { useDayAndTimeFormatter } from '@/hooks';
import { translate } from '@/i18n';

import type { FaultEvent } from '../faultEvent';
import { formatFaultCode, formatReporter } from '../faultLabels';

export function FaultFields({ fault }: { fault: FaultEvent }): ReactElement {
  const formatDayAndTime = useDayAndTimeFormatter();
  const rows: KeyValueRow[] = [
    { label: translate('faults.detail.code'), value: formatFaultCode(fault) },
    { label: translate('faults.detail.reporter'), value: formatReporter(fault) },
    {
      label: translate('faults.detail.occurrences'),
      value: fault.isPushOnly ? translate('common.noData') : String(fault.occurrences),
    },
    { label: translate('faults.detail.firstSeen'), value: formatDayAndTime(fault.firstSeen) },
    { label: translate('faults.detail.lastSeen'), value: formatDayAndTime(fault.lastSeen) },
  ];
  if (fault.clearedAt !== null) {
    rows.push({
      label: translate('faults.detail.clearedAt'),
      value: formatDayAndTime(fault.clearedAt),
    });
  }
  return <KeyValueList rows={rows} />;
}
