import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { selectBluetoothProblem } from '@/features/link/linkSelectors';
import { useVisibleSelector } from '@/hooks';
import { translate } from '@/i18n';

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
      title={translate('dashboard.waiting.title')}
      message={translate('dashboard.waiting.message')}
    />
  );
}
