import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useVisibleSelector } from '@/hooks';
import { translate } from '@/i18n';

import { selectBluetoothProblem } from '../linkSelectors';
import { useBluetoothAction } from './useBluetoothAction';

export function BluetoothBanner(): ReactElement | null {
  const problem = useVisibleSelector(selectBluetoothProblem);
  const action = useBluetoothAction(problem);
  if (!problem) return null;

  return (
    <Banner
      isFullWidth
      tone="warning"
      icon="bluetooth"
      title={translate(`link.diagnosis.${problem}.title`)}
      message={translate(`link.diagnosis.${problem}.advice`)}
      action={action}
    />
  );
}
