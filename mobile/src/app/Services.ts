import type { HttpConfig } from '@/services/api/httpClient';
import type { BackgroundService } from '@/services/background/BackgroundService';
import type { CryptoService } from '@/services/crypto/CryptoService';
import type { SqlDriver } from '@/services/database/SqlConnection';
import type { DeviceService } from '@/services/device/DeviceService';
import type { TruckGateway } from '@/services/gateway/TruckGateway';
import type { LocationService } from '@/services/location/LocationService';
import type { NetworkMonitor } from '@/services/network/NetworkMonitor';
import type { NotificationService } from '@/services/notifications/NotificationService';
import type { PushGateway } from '@/services/push/PushGateway';
import type { TokenStorage } from '@/services/tokenStorage/TokenStorage';

/** Everything that the store and sagas need from the phone. The entry point builds it. */
export interface Services {
  background: BackgroundService;
  crypto: CryptoService;
  device: DeviceService;
  gateway: TruckGateway;
  http: HttpConfig;
  location: LocationService;
  network: NetworkMonitor;
  notifications: NotificationService;
  /** Null if the fleet's backend offers no push service. */
  push: PushGateway | null;
  sqlDriver: SqlDriver;
  tokenStorage: TokenStorage;
}
