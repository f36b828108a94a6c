import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useVisibleSelector } from '@/hooks';
import { translate } from '@/i18n';

import { selectWriteFailure } from '../storageSlice';

export function StorageBanner(): ReactElement | null {
  const failure = useVisibleSelector(selectWriteFailure);
  if (!failure) return null;

  return (
    <Banner
      isFullWidth
      tone="danger"
      icon="save-outline"
      title={translate(`sync.storage.${failure}.title`)}
      message={translate(`sync.storage.${failure}.message`)}
    />
  );
}
