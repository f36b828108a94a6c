import type { ReactElement } from 'react';

import { Button } from '@/components/ui';
import { useAppDispatch, useVisibleSelector } from '@/hooks';

import { selectIsSyncing, syncRequested } from '../syncSlice';

export function SyncButton({ label }: { label: string }): ReactElement {
  const dispatch = useAppDispatch();
  const isSyncing = useVisibleSelector(selectIsSyncing);

  return (
    <Button
      label={label}
      icon="sync-outline"
      isLoading={isSyncing}
      onPress={() => dispatch(syncRequested())}
    />
  );
}
