import { Platform } from 'react-native';

import { formatMessage } from '@/i18n';
import { needsLocationToScan } from '@/services/gateway/needsLocationToScan';

import type { LinkDiagnosis } from '../linkSelectors';

/** What this phone's Settings app calls the permission. */
function getPermissionLabel(): string {
  if (Platform.OS === 'ios') return formatMessage('link.permissionLabel.bluetooth');
  if (needsLocationToScan()) return formatMessage('link.permissionLabel.location');
  return formatMessage('link.permissionLabel.nearbyDevices');
}

export function describeDiagnosis(diagnosis: LinkDiagnosis): { title: string; advice: string } {
  return {
    title: formatMessage(`link.diagnosis.${diagnosis}.title`),
    advice: formatMessage(`link.diagnosis.${diagnosis}.advice`, {
      permission: getPermissionLabel(),
    }),
  };
}
