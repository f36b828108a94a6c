import { create, type AxiosAdapter, type AxiosInstance, type AxiosResponse } from 'axios';
import type { ZodType } from 'zod';

import { toApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

export interface HttpConfig {
  baseURL: string;
  /** Defaults to React Native's XMLHttpRequest. */
  adapter?: AxiosAdapter;
}

export function createHttpClient(config: HttpConfig): AxiosInstance {
  return create({
    ...config,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
}

/** Resolves to the response body if it matches `schema`; otherwise rejects with an `ApiError`. */
export async function parseResponse<Body>(
  request: Promise<AxiosResponse>,
  schema: ZodType<Body>,
): Promise<Body> {
  try {
    const response = await request;
    return schema.parse(response.data);
  } catch (error) {
    throw toApiError(error);
  }
}
