import type { ReactElement } from 'react';

import { Button, Text } from '@/components/ui';
import { useAppDispatch, useAppSelector } from '@/hooks';
import { formatMessage } from '@/i18n';

import type { FaultEvent } from '../faultEvent';
import { faultShareRequested, selectShareFailureId } from '../history/faultHistorySlice';

export function ShareFaultButton({ fault }: { fault: FaultEvent }): ReactElement {
  const dispatch = useAppDispatch();
  const hasShareFailed = useAppSelector((state) => selectShareFailureId(state) === fault.id);

  return (
    <>
      {hasShareFailed && (
        <Text accessibilityRole="alert" color="danger">
          {formatMessage('faults.share.failure')}
        </Text>
      )}
      <Button
        label={formatMessage('faults.share.button')}
        icon="share-outline"
        onPress={() => dispatch(faultShareRequested(fault))}
      />
    </>
  );
}
