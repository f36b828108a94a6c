import {
  loginResponseSchema,
  tokenPairSchema,
  type LoginRequest,
  type LoginResponse,
  type TokenPair,
} from '@cabsight/contract';

import { createHttpClient, parseResponse, type HttpConfig } from './httpClient';

export function postLogin(config: HttpConfig, credentials: LoginRequest): Promise<LoginResponse> {
  const request = createHttpClient(config).post('/auth/login', credentials);
  return parseResponse(request, loginResponseSchema);
}

export function postRefresh(config: HttpConfig, refreshToken: string): Promise<TokenPair> {
  const request = createHttpClient(config).post('/auth/refresh', { refreshToken });
  return parseResponse(request, tokenPairSchema);
}

export async function postLogout(config: HttpConfig, refreshToken: string): Promise<void> {
  await createHttpClient(config).post('/auth/logout', { refreshToken });
}
