import type { Truck } from '@cabsight/contract';

import type { DriverApi } from '@/services/api/driverApi';
import type { Database } from '@/services/database/Database';

import type { Services } from './Services';

/** The argument of a saga that runs from sign-in to sign-out. */
export interface SessionContext {
  services: Services;
  driverId: string;
  database: Database;
  api: DriverApi;
}

/** The argument of a saga that runs while one truck is assigned. */
export interface TruckContext extends SessionContext {
  truck: Truck;
}
