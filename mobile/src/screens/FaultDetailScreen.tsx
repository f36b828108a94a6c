import { useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyView, ErrorView, LoadingView, Screen, TitleBar } from '@/components/ui';
import { FaultDetail } from '@/features/faults/components/FaultDetail';
import { faultLookupRequested, selectFaultLookup } from '@/features/faults/faultHistorySlice';
import { selectLoadedFault } from '@/features/faults/faultSelectors';
import { alertDismissed } from '@/features/faults/faultsSlice';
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

  const fault = loadedFault ?? (lookup?.status === 'ready' ? lookup.data : null);
  if (fault) return <FaultDetail fault={fault} />;

  const status = lookup?.status ?? 'loading';
  return (
    <ScrollView contentContainerStyle={styles.fill}>
      {status === 'loading' && <LoadingView />}
      {status === 'error' && (
        <ErrorView
          title={translate('faults.detail.errorTitle')}
          onRetry={() => dispatch(faultLookupRequested({ faultId }))}
        />
      )}
      {status === 'ready' && (
        <EmptyView
          icon="archive-outline"
          title={translate('faults.detail.missingTitle')}
          message={translate('faults.detail.missingMessage')}
        />
      )}
    </ScrollView>
  );
}

export function FaultDetailScreen({
  navigation,
  route,
}: RootScreenProps<'FaultDetail'>): ReactElement {
  const dispatch = useAppDispatch();
  const { faultId } = route.params;

  useEffect(() => {
    dispatch(alertDismissed({ faultId }));
  }, [dispatch, faultId]);

  return (
    <Screen
      isScrollable={false}
      titleBar={<TitleBar title={translate('faults.detail.title')} onBack={navigation.goBack} />}
    >
      {/* An alert can change the fault of an open screen. The key scrolls back to What to do. */}
      <FaultContent key={faultId} faultId={faultId} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
});
