import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ContentColumn } from '@/components/ui';
import { selectIsForeground } from '@/features/device/deviceSlice';
import { useAppDispatch, useAppSelector } from '@/hooks';
import { SECOND_MS } from '@/lib/time';
import { SPACING } from '@/theme';

import { selectAlertSummary } from '../faultSelectors';
import { alertsDismissed } from '../faultsSlice';
import { FaultAlertCard } from './FaultAlertCard';
import { useTapNavigation } from './useTapNavigation';

/** A critical alert has no timeout. */
const ALERT_TIMEOUT_MS = 10 * SECOND_MS;

/** Shows new faults above every screen, and opens the fault of a tapped notification. */
export function FaultAlertOverlay(): ReactElement | null {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  // An alert raised in the background waits until the driver can see it.
  const summary = useAppSelector((state) =>
    selectIsForeground(state) ? selectAlertSummary(state) : null,
  );
  useTapNavigation();

  useEffect(() => {
    if (!summary || summary.severity === 'critical') return undefined;
    const timer = setTimeout(() => dispatch(alertsDismissed()), ALERT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [dispatch, summary]);

  if (!summary) return null;

  function openFault(faultId: string): void {
    dispatch(alertsDismissed());
    navigation.navigate('FaultDetail', { faultId });
  }

  return (
    <ContentColumn style={[styles.overlay, { top: insets.top + SPACING.sm }]}>
      <FaultAlertCard
        key={summary.id}
        summary={summary}
        onOpen={() => openFault(summary.id)}
        onDismiss={() => dispatch(alertsDismissed())}
      />
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  // The height limit keeps the tab bar and the main action usable at any text size.
  overlay: { position: 'absolute', maxHeight: '60%', pointerEvents: 'box-none' },
});
