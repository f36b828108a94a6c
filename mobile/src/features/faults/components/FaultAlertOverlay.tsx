import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ContentColumn } from '@/components/ui';
import { selectIsForeground } from '@/features/device/deviceSlice';
import { selectPermissionSetupStep } from '@/features/permissions/permissionsSlice';
import { useAppDispatch, useAppSelector } from '@/hooks';
import { SECOND_MS } from '@/lib/time';
import { SPACING } from '@/theme';

import { selectAlertSummary } from '../faultSelectors';
import { alertDismissed } from '../faultsSlice';
import { FaultAlertCard } from './FaultAlertCard';
import { useIsFaultDetailOpen } from './useIsFaultDetailOpen';
import { useTapNavigation } from './useTapNavigation';

/** A critical alert has no timeout. */
const ALERT_TIMEOUT_MS = 10 * SECOND_MS;

/** Shows new faults above every screen, and opens the fault of a tapped notification. */
export function FaultAlertOverlay(): ReactElement | null {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isDetailOpen = useIsFaultDetailOpen();
  const isSetupOpen = useAppSelector((state) => selectPermissionSetupStep(state) !== 'closed');
  // An alert raised in the background waits until the driver can see it.
  const summary = useAppSelector((state) =>
    selectIsForeground(state) ? selectAlertSummary(state) : null,
  );
  useTapNavigation();

  useEffect(() => {
    if (!summary || summary.severity === 'critical') return undefined;
    const timer = setTimeout(
      () => dispatch(alertDismissed({ faultId: summary.id })),
      ALERT_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch, summary]);

  if (!summary) return null;

  function openFault(faultId: string): void {
    dispatch(alertDismissed({ faultId }));
    navigation.navigate('FaultDetail', { faultId });
  }

  // Over Fault detail's title, the alert would read as the heading of another fault's advice.
  // At the bottom, it would cover the permission sheet that its own button opens.
  const position =
    isDetailOpen && !isSetupOpen
      ? { bottom: insets.bottom + SPACING.sm }
      : { top: insets.top + SPACING.sm };

  return (
    <ContentColumn style={[styles.overlay, position]}>
      <FaultAlertCard
        key={summary.id}
        summary={summary}
        onOpen={() => openFault(summary.id)}
        onDismiss={() => dispatch(alertDismissed({ faultId: summary.id }))}
      />
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  // The height limit keeps the tab bar or the back button usable at any text size.
  overlay: { position: 'absolute', maxHeight: '60%', pointerEvents: 'box-none' },
});
