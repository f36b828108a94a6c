import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useVisibleSelector } from '@/hooks';
import { formatMessage } from '@/i18n';

import { selectWriteFailure } from '../storageSlice';

export function StorageBanner(): ReactElement | null {
  const failure = useVisibleSelector(selectWriteFailure);
  if (!failure) return null;

  return (
    <Banner
      isFullWidth
      tone="danger"
      icon="save-outline"
      title={formatMessage(`storage.${failure}.title`)}
      message={formatMessage(`storage.${failure}.message`)}
    />
  );
}
