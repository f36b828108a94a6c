import { createBackgroundService } from '@/services/background/createBackgroundService';
import { expoCryptoService } from '@/services/crypto/expoCryptoService';
import { expoSqlDriver } from '@/services/database/expoSqlDriver';
import { nativeDeviceService } from '@/services/device/nativeDeviceService';
import { createBleGateway } from '@/services/gateway/createBleGateway';
import { ExpoLocationService } from '@/services/location/ExpoLocationService';
import { createNetInfoMonitor } from '@/services/network/createNetInfoMonitor';
import { createExpoNotificationService } from '@/services/notifications/createExpoNotificationService';
import { secureTokenStorage } from '@/services/tokenStorage/secureTokenStorage';

import { appConfig } from './appConfig';
import type { Services } from './Services';

/** Call it once, at the entry point's module scope: a background launch mounts no component. */
export function createNativeServices(): Services {
  return {
    background: createBackgroundService(),
    crypto: expoCryptoService,
    device: nativeDeviceService,
    gateway: createBleGateway(appConfig.gatewayUuids),
    http: { baseURL: appConfig.apiUrl },
    location: new ExpoLocationService(),
    network: createNetInfoMonitor(),
    notifications: createExpoNotificationService(),
    push: null,
    sqlDriver: expoSqlDriver,
    tokenStorage: secureTokenStorage,
  };
}
