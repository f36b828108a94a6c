import { useEffect, type ReactElement } from 'react';

import { EmptyView, ErrorView, LoadingView, Screen, TitleBar } from '@/components/ui';
import { FaultDetail } from '@/features/faults/components/FaultDetail';
import { faultLookupRequested, selectFaultLookup } from '@/features/faults/faultHistorySlice';
import { selectLoadedFault } from '@/features/faults/faultSelectors';
import { faultViewed } from '@/features/faults/faultsSlice';
import { useAppDispatch, useVisibleSelector } from '@/hooks';
import { translate } from '@/i18n';
import type { RootScreenProps } from '@/navigation/routes';

function FaultContent({ faultId }: { faultId: string }): ReactElement {
  const dispatch = useAppDispatch();
  const loadedFault = useVisibleSelector((state) => selectLoadedFault(state, faultId));
  const lookup = useVisibleSelector((state) => selectFaultLookup(state, faultId));
  const needsLookup = !loadedFault && !lookup;

  useEffect(() => {
    if (needsLookup) dispatch(faultLookupRequested({ faultId }));
  }, [dispatch, faultId, needsLookup]);

  if (loadedFault) return <FaultDetail fault={loadedFault} />;
  if (!lookup || lookup.status === 'loading') return <LoadingView />;
  if (lookup.status === 'error') {
    return (
      <ErrorView
        title={translate('faults.detail.errorTitle')}
        onRetry={() => dispatch(faultLookupRequested({ faultId }))}
      />
    );
  }
  if (lookup.data) return <FaultDetail fault={lookup.data} />;

  return (
    <EmptyView
      icon="archive-outline"
      title={translate('faults.detail.missingTitle')}
      message={translate('faults.detail.missingMessage')}
    />
  );
}

export function FaultDetailScreen({
  navigation,
  route,
}: RootScreenProps<'FaultDetail'>): ReactElement {
  const dispatch = useAppDispatch();
  const { faultId } = route.params;

  useEffect(() => {
    dispatch(faultViewed({ faultId }));
  }, [dispatch, faultId]);

  return (
    // An alert can change the fault of an open screen. The key scrolls back to What to do.
    <Screen
      key={faultId}
      titleBar={<TitleBar title={translate('faults.detail.title')} onBack={navigation.goBack} />}
    >
      <FaultContent faultId={faultId} />
    </Screen>
  );
}
