import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useVisibleSelector } from '@/hooks';

import { selectBluetoothProblem } from '../linkSelectors';
import { describeDiagnosis } from './describeDiagnosis';
import { useBluetoothAction } from './useBluetoothAction';

export function BluetoothBanner(): ReactElement | null {
  const problem = useVisibleSelector(selectBluetoothProblem);
  const action = useBluetoothAction(problem);
  if (!problem) return null;

  const { title, advice } = describeDiagnosis(problem);
  return (
    <Banner
      isFullWidth
      tone="warning"
      icon="bluetooth"
      title={title}
      message={advice}
      action={action}
    />
  );
}
