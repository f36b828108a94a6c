import {
  profileSchema,
  syncBatchResponseSchema,
  type Profile,
  type SyncBatchResponse,
  type SyncItem,
} from '@cabsight/contract';
import { isAxiosError, type AxiosInstance, type InternalAxiosRequestConfig } from 'axios';

import { createHttpClient, parseResponse, type HttpConfig } from './httpClient';
import type { SessionTokens } from './SessionTokens';

/** The routes of one signed-in driver. Each method rejects with an `ApiError`. */
export interface DriverApi {
  getProfile(): Promise<Profile>;
  uploadBatch(items: SyncItem[]): Promise<SyncBatchResponse>;
}

/** A client that sends the access token, and answers a 401 with one refresh and one retry. */
function createAuthorizedClient(config: HttpConfig, tokens: SessionTokens): AxiosInstance {
  const client = createHttpClient(config);
  const retryClient = createHttpClient(config);

  function getAuthorization(): string {
    return `Bearer ${tokens.current.accessToken}`;
  }

  function addAuthorization(request: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
    request.headers.Authorization = getAuthorization();
    return request;
  }

  client.interceptors.request.use(addAuthorization);
  client.interceptors.response.use(undefined, async (error: unknown) => {
    if (!isAxiosError(error) || error.response?.status !== 401) throw error;

    const request = error.response.config;
    const isAlreadyRefreshed = request.headers.Authorization !== getAuthorization();
    if (!isAlreadyRefreshed) await tokens.refresh();
    return retryClient.request(addAuthorization(request));
  });
  return client;
}

export function createDriverApi(config: HttpConfig, tokens: SessionTokens): DriverApi {
  const client = createAuthorizedClient(config, tokens);

  return {
    getProfile: () => parseResponse(client.get('/me'), profileSchema),

    uploadBatch(items) {
      // This header makes React Native compress the body in native code.
      const headers = { 'Content-Encoding': 'gzip' };
      const request = client.post('/sync/batch', { items }, { headers });
      return parseResponse(request, syncBatchResponseSchema);
    },
  };
}
