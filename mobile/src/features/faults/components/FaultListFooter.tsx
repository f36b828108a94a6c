import type { ReactElement } from 'react';

import { EmptyView, ErrorView, LoadingView } from '@/components/ui';
import { formatMessage } from '@/i18n';
import type { Loadable } from '@/lib/loadable';

interface FaultListFooterProps {
  pageStatus: Loadable<unknown>['status'];
  isListEmpty: boolean;
  onRetry: () => void;
}

/** The state of the cleared faults' read. Active faults above it stay visible if that fails. */
export function FaultListFooter({
  pageStatus,
  isListEmpty,
  onRetry,
}: FaultListFooterProps): ReactElement | null {
  if (pageStatus === 'loading') return <LoadingView />;
  if (pageStatus === 'error') {
    return <ErrorView title={formatMessage('faults.list.errorTitle')} onRetry={onRetry} />;
  }
  if (!isListEmpty) return null;

  return (
    <EmptyView
      icon="checkmark-circle-outline"
      tone="success"
      title={formatMessage('faults.list.emptyTitle')}
      message={formatMessage('faults.list.emptyMessage')}
    />
  );
}
