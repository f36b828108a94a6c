import { createHash, randomUUID } from 'node:crypto';

import type { Services } from '@/app/Services';
import type { HttpConfig } from '@/services/api/httpClient';

import { FakeBackgroundService } from '../fakes/FakeBackgroundService';
import { FakeDeviceService } from '../fakes/FakeDeviceService';
import { FakeGatewayTransport } from '../fakes/FakeGatewayTransport';
import { FakeLocationService } from '../fakes/FakeLocationService';
import { FakeNetworkMonitor } from '../fakes/FakeNetworkMonitor';
import { FakeNotificationService } from '../fakes/FakeNotificationService';
import { FakePushGateway } from '../fakes/FakePushGateway';
import { FakeTokenStorage } from '../fakes/FakeTokenStorage';
import { NodeSqlDriver } from './NodeSqlDriver';

export interface NodeServices extends Services {
  background: FakeBackgroundService;
  device: FakeDeviceService;
  gateway: FakeGatewayTransport;
  location: FakeLocationService;
  network: FakeNetworkMonitor;
  notifications: FakeNotificationService;
  push: FakePushGateway;
  sqlDriver: NodeSqlDriver;
  tokenStorage: FakeTokenStorage;
}

/** A phone for Node: real SQLite, the given HTTP transport, and fakes for the rest. */
export function createNodeServices({ baseURL, adapter }: Required<HttpConfig>): NodeServices {
  const network = new FakeNetworkMonitor();
  return {
    background: new FakeBackgroundService(),
    crypto: {
      createUuid: () => randomUUID(),
      hashText: async (text) => createHash('sha256').update(text).digest('hex'),
    },
    device: new FakeDeviceService(),
    gateway: new FakeGatewayTransport(),
    http: { baseURL, adapter: network.wrapAdapter(adapter) },
    location: new FakeLocationService(),
    network,
    notifications: new FakeNotificationService(),
    push: new FakePushGateway(),
    sqlDriver: new NodeSqlDriver(),
    tokenStorage: new FakeTokenStorage(),
  };
}
