import type { LoginRequest, SyncItem, TokenPair, Truck } from '@cabsight/contract';
import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import type { StoredSession } from '@/services/tokenStorage/TokenStorage';

import {
  buildProfile,
  DRIVER_WITH_TRUCK,
  DRIVER_WITHOUT_TRUCK,
  SEED_FLEET,
  SEED_PASSWORD,
  SEED_TRUCK,
  type SeedDriver,
} from '../seedData';

export interface FakeResponse {
  status: number;
  data?: unknown;
  headers?: Record<string, string>;
}

type RouteHandler = (request: InternalAxiosRequestConfig) => FakeResponse | Promise<FakeResponse>;

const UNAUTHORIZED = { status: 401, data: { error: { code: 'unauthorized', message: '' } } };

/** The Driver API in memory, for the seed drivers. */
export class FakeApiServer {
  readonly trucksByDriverId = new Map<string, Truck>([[DRIVER_WITH_TRUCK.id, SEED_TRUCK]]);
  /** Clearing one of these maps expires every token of its kind. */
  readonly accessTokens = new Map<string, SeedDriver>();
  readonly refreshTokens = new Map<string, SeedDriver>();
  readonly requestedPaths: string[] = [];
  readonly batches: { driverId: string; items: SyncItem[] }[] = [];
  /** Handlers, by path, that answer in place of `handleRequest`. */
  readonly overrides = new Map<string, RouteHandler>();
  private tokenCount = 0;

  readonly adapter: AxiosAdapter = async (request) => {
    const path = request.url ?? '';
    this.requestedPaths.push(path);
    const override = this.overrides.get(path);
    const result = override ? await override(request) : this.handleRequest(request);

    const response = { data: '', headers: {}, statusText: '', config: request, ...result };
    if (response.status < 300) return response;
    throw new AxiosError(`Status ${response.status}`, undefined, request, undefined, response);
  };

  createSession(driver: SeedDriver): StoredSession {
    const account = { fleetId: SEED_FLEET.id, username: driver.username, driverId: driver.id };
    return { account, tokens: this.issueTokens(driver) };
  }

  handleRequest({ url, data, headers }: InternalAxiosRequestConfig): FakeResponse {
    const body = data ? JSON.parse(data) : {};
    if (url === '/auth/login') return this.handleLogin(body);
    if (url === '/auth/refresh') return this.handleRefresh(body.refreshToken);
    if (url === '/auth/logout') {
      this.refreshTokens.delete(body.refreshToken);
      return { status: 204 };
    }

    const driver = this.accessTokens.get(String(headers.Authorization).replace('Bearer ', ''));
    if (!driver) return UNAUTHORIZED;
    if (url === '/sync/batch') return this.handleBatch(driver, body.items);
    return {
      status: 200,
      data: buildProfile(driver, this.trucksByDriverId.get(driver.id) ?? null),
    };
  }

  private handleLogin({ username, password }: LoginRequest): FakeResponse {
    const drivers = [DRIVER_WITH_TRUCK, DRIVER_WITHOUT_TRUCK];
    const driver = drivers.find((candidate) => candidate.username === username);
    if (!driver || password !== SEED_PASSWORD) return UNAUTHORIZED;
    return { status: 200, data: { ...this.issueTokens(driver), driverId: driver.id } };
  }

  private handleRefresh(refreshToken: string): FakeResponse {
    const driver = this.refreshTokens.get(refreshToken);
    return driver ? { status: 200, data: this.issueTokens(driver) } : UNAUTHORIZED;
  }

  private handleBatch(driver: SeedDriver, items: SyncItem[]): FakeResponse {
    this.batches.push({ driverId: driver.id, items });
    return { status: 200, data: { accepted: items.map((item) => item.id), rejected: [] } };
  }

  private issueTokens(driver: SeedDriver): TokenPair {
    this.tokenCount += 1;
    const accessToken = `access-${this.tokenCount}`;
    const refreshToken = `refresh-${this.tokenCount}`;
    this.accessTokens.set(accessToken, driver);
    this.refreshTokens.set(refreshToken, driver);
    return { accessToken, refreshToken };
  }
}
