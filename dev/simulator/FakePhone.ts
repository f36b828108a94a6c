import type { PermissionStatus } from '@/services/permission';

import { FakeDeviceService } from '../fakes/FakeDeviceService';
import { FakeLocationService } from '../fakes/FakeLocationService';
import { FakeNetworkMonitor } from '../fakes/FakeNetworkMonitor';
import { FakeNotificationService } from '../fakes/FakeNotificationService';
import type { PhoneControls } from './controls';
import type { TruckState } from './truckSimulation';

const GPS_ACCURACY_M = 6;

function getPermissionStatus(isAllowed: boolean): PermissionStatus {
  return isAllowed ? 'granted' : 'denied';
}

/** The services of a phone that the simulator controls in a browser. */
export class FakePhone {
  readonly device = new FakeDeviceService();
  readonly location = new FakeLocationService();
  readonly network = new FakeNetworkMonitor();
  readonly notifications = new FakeNotificationService();

  applyControls(changes: Partial<PhoneControls>): void {
    const { isOnline, isLocationAllowed, areNotificationsAllowed, isForeground } = changes;
    if (isOnline !== undefined) this.network.isOnline.emit(isOnline);
    if (isForeground !== undefined) this.device.isForeground.emit(isForeground);
    if (isLocationAllowed !== undefined) {
      this.location.foregroundPermission.status = getPermissionStatus(isLocationAllowed);
      this.location.backgroundPermission.status = getPermissionStatus(isLocationAllowed);
      this.returnFromSettings();
    }
    if (areNotificationsAllowed !== undefined) {
      this.notifications.permission.status = getPermissionStatus(areNotificationsAllowed);
      this.returnFromSettings();
    }
  }

  sendFix({ position, metrics }: TruckState): void {
    this.location.sendFix({
      ...position,
      timestampMs: Date.now(),
      accuracyM: GPS_ACCURACY_M,
      speedKph: metrics.speedKph,
    });
  }

  /** The app reads its permissions again when it returns to the foreground. */
  returnFromSettings(): void {
    if (!this.device.isForeground.value) return;
    this.device.isForeground.emit(false);
    this.device.isForeground.emit(true);
  }
}
