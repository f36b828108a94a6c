import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import { Banner, Screen, SectionTitle, TitleBar } from '@/components/ui';
import { selectAssignedTruck } from '@/features/assignment/assignmentSlice';
import { FaultListFooter } from '@/features/faults/components/FaultListFooter';
import { FaultListItem } from '@/features/faults/components/FaultListItem';
import { NotificationsOffBanner } from '@/features/faults/components/NotificationsOffBanner';
import type { FaultEvent } from '@/features/faults/faultEvent';
import { selectActiveFaults } from '@/features/faults/faultsSlice';
import {
  faultPageRequested,
  selectClearedFaults,
  selectFaultPageStatus,
} from '@/features/faults/history/faultHistorySlice';
import { ConnectionBadge } from '@/features/link/components/ConnectionBadge';
import { useAppDispatch, useAppSelector, useVisibleSelector } from '@/hooks';
import { formatMessage } from '@/i18n';
import { SPACING } from '@/theme';

export function FaultsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const truckId = useAppSelector((state) => selectAssignedTruck(state)?.id);
  const activeFaults = useVisibleSelector(selectActiveFaults);
  const clearedFaults = useVisibleSelector(selectClearedFaults);
  const pageStatus = useVisibleSelector(selectFaultPageStatus);
  const faults = [...activeFaults, ...clearedFaults];

  useEffect(() => {
    dispatch(faultPageRequested());
  }, [dispatch, truckId]);

  const openFault = useCallback(
    (faultId: string) => navigation.navigate('FaultDetail', { faultId }),
    [navigation],
  );

  function loadNextPage(): void {
    if (pageStatus === 'ready') dispatch(faultPageRequested());
  }

  function renderFault({ item: fault, index }: ListRenderItemInfo<FaultEvent>): ReactElement {
    const isSectionStart = fault.state !== faults[index - 1]?.state;
    return (
      <View style={styles.item}>
        {index === 0 && fault.state === 'cleared' && (
          <Banner
            tone="success"
            icon="checkmark-circle"
            title={formatMessage('faults.list.noActiveFaults')}
          />
        )}
        {isSectionStart && (
          <View style={fault.state === 'cleared' && styles.clearedTitle}>
            <SectionTitle title={formatMessage(`faults.states.${fault.state}`)} />
          </View>
        )}
        <FaultListItem fault={fault} onPress={openFault} />
      </View>
    );
  }

  return (
    <Screen
      titleBar={<TitleBar title={formatMessage('faults.title')} trailing={<ConnectionBadge />} />}
      isScrollable={false}
    >
      <FlatList
        data={faults}
        // A fault that is clearing is in both lists between two actions.
        keyExtractor={(fault) => `${fault.state}:${fault.id}`}
        renderItem={renderFault}
        onEndReached={loadNextPage}
        contentContainerStyle={styles.list}
        ListHeaderComponent={NotificationsOffBanner}
        ListFooterComponent={
          <FaultListFooter
            pageStatus={pageStatus}
            isListEmpty={faults.length === 0}
            onRetry={() => dispatch(faultPageRequested())}
          />
        }
        ListFooterComponentStyle={styles.footer}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingBottom: SPACING.lg },
  item: { gap: SPACING.sm, paddingTop: SPACING.sm },
  clearedTitle: { marginTop: SPACING.sm },
  footer: { flexGrow: 1 },
});
