import { Platform } from 'react-native';

import { translate } from '@/i18n';
import { needsLocationToScan } from '@/services/gateway/needsLocationToScan';

import type { LinkDiagnosis } from '../linkSelectors';

/** What this phone's Settings app calls the permission. */
function getPermissionLabel(): string {
  if (Platform.OS === 'ios') return translate('link.permissionLabel.bluetooth');
  if (needsLocationToScan()) return translate('link.permissionLabel.location');
  return translate('link.permissionLabel.nearbyDevices');
}

export function describeDiagnosis(diagnosis: LinkDiagnosis): { title: string; advice: string } {
  return {
    title: translate(`link.diagnosis.${diagnosis}.title`),
    advice: translate(`link.diagnosis.${diagnosis}.advice`, { permission: getPermissionLabel() }),
  };
}
