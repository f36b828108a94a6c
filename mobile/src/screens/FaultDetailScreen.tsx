import { useEffect, type ReactElement } from 'react';

import { EmptyView, ErrorView, LoadingView, Screen, TitleBar } from '@/components/ui';
import { FaultDetail } from '@/features/faults/components/FaultDetail';
import { ShareFaultButton } from '@/features/faults/components/ShareFaultButton';
import { selectLoadedFault } from '@/features/faults/faultSelectors';
import { alertDismissed } from '@/features/faults/faultsSlice';
import {
  faultLookupRequested,
  selectFaultLookup,
} from '@/features/faults/history/faultHistorySlice';
import { useAppDispatch, useVisibleSelector } from '@/hooks';
import { formatMessage } from '@/i18n';
import type { RootScreenProps } from '@/navigation/routes';

export function FaultDetailScreen({
  navigation,
  route,
}: RootScreenProps<'FaultDetail'>): ReactElement {
  const { faultId } = route.params;
  const dispatch = useAppDispatch();
  const loadedFault = useVisibleSelector((state) => selectLoadedFault(state, faultId));
  const lookup = useVisibleSelector((state) => selectFaultLookup(state, faultId));
  const needsLookup = !loadedFault && !lookup;
  const fault = loadedFault ?? (lookup?.status === 'ready' ? lookup.data : null);
  const status = fault ? 'ready' : (lookup?.status ?? 'loading');

  useEffect(() => {
    if (needsLookup) dispatch(faultLookupRequested({ faultId }));
  }, [dispatch, faultId, needsLookup]);

  useEffect(() => {
    dispatch(alertDismissed({ faultId }));
  }, [dispatch, faultId]);

  return (
    <Screen
      // An alert can change the fault of an open screen. The key scrolls back to What to do.
      key={faultId}
      titleBar={
        <TitleBar title={formatMessage('faults.detail.title')} onBack={navigation.goBack} />
      }
      footer={fault && <ShareFaultButton fault={fault} />}
    >
      {status === 'loading' && <LoadingView />}
      {status === 'error' && (
        <ErrorView
          title={formatMessage('faults.detail.errorTitle')}
          onRetry={() => dispatch(faultLookupRequested({ faultId }))}
        />
      )}
      {status === 'ready' && !fault && (
        <EmptyView
          icon="archive-outline"
          title={formatMessage('faults.detail.missingTitle')}
          message={formatMessage('faults.detail.missingMessage')}
        />
      )}
      {fault && <FaultDetail fault={fault} />}
    </Screen>
  );
}
