import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useAppDispatch, useVisibleSelector } from '@/hooks';
import { formatMessage } from '@/i18n';

import {
  selectAssignedTruck,
  selectHasTruckChanged,
  truckChangeDismissed,
} from '../assignmentSlice';

export function TruckChangeBanner(): ReactElement | null {
  const dispatch = useAppDispatch();
  const truck = useVisibleSelector(selectAssignedTruck);
  const hasTruckChanged = useVisibleSelector(selectHasTruckChanged);
  if (!truck || !hasTruckChanged) return null;

  return (
    <Banner
      tone="info"
      icon="swap-horizontal"
      title={formatMessage('assignment.changed.title')}
      message={formatMessage('assignment.changed.body', { unitNumber: truck.unitNumber })}
      onDismiss={() => dispatch(truckChangeDismissed())}
    />
  );
}
