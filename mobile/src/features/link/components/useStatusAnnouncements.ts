import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'react-redux';

import type { RootState } from '@/app/rootReducer';
import { selectIsForeground } from '@/features/device/deviceSlice';
import { formatMessage } from '@/i18n';

import { selectConnectionStatus } from '../linkSlice';

/** Tells a screen reader of each change of status, on any tab, without causing a render. */
export function useStatusAnnouncements(): void {
  const store = useStore<RootState>();

  useEffect(() => {
    let announcedStatus = selectConnectionStatus(store.getState());
    return store.subscribe(() => {
      const state = store.getState();
      const status = selectConnectionStatus(state);
      if (status === announcedStatus || !selectIsForeground(state)) return;

      announcedStatus = status;
      AccessibilityInfo.announceForAccessibility(
        formatMessage('link.badgeLabel', { status: formatMessage(`link.status.${status}`) }),
      );
    });
  }, [store]);
}
