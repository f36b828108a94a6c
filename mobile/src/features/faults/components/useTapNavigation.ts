import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks';

import { alertDismissed, selectPendingTap, tapHandled } from '../faultsSlice';

/**
 * Opens the fault of a tapped notification. At a cold start the tap waits in the store until the
 * caller mounts, so the caller must come after the navigator in the tree.
 */
export function useTapNavigation(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const tap = useAppSelector(selectPendingTap);

  useEffect(() => {
    if (!tap) return;

    if (tap.faultId === null) {
      navigation.navigate('Tabs', { screen: 'Faults' }, { pop: true });
    } else {
      dispatch(alertDismissed({ faultId: tap.faultId }));
      navigation.navigate('FaultDetail', { faultId: tap.faultId });
    }
    dispatch(tapHandled());
  }, [dispatch, navigation, tap]);
}
