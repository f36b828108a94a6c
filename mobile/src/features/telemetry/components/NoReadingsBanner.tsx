import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { selectBluetoothProblem } from '@/features/link/linkSelectors';
import { useVisibleSelector } from '@/hooks';
import { formatMessage } from '@/i18n';

import { selectHasGauges } from '../telemetrySlice';

/** Explains an empty dashboard, unless the Bluetooth banner does. */
export function NoReadingsBanner(): ReactElement | null {
  const hasGauges = useVisibleSelector(selectHasGauges);
  const bluetoothProblem = useVisibleSelector(selectBluetoothProblem);
  if (hasGauges || bluetoothProblem) return null;

  return (
    <Banner
      tone="info"
      icon="key-outline"
      title={formatMessage('dashboard.waiting.title')}
      message={formatMessage('dashboard.waiting.message')}
    />
  );
}
