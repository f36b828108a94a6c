import { errorResponseSchema } from '@cabsight/contract';
import { isAxiosError, type AxiosResponse } from 'axios';

export type ApiErrorKind =
  /** No response arrived. */
  | 'network'
  | 'timeout'
  /** The server refused the credentials or the token. */
  | 'unauthorized'
  | 'rateLimited'
  /** The server refused the request with another 4xx status. */
  | 'refused'
  | 'server'
  /** Something other than the server answered, such as a Wi-Fi login page. */
  | 'unexpectedResponse';

/** The serializable part of an `ApiError`. */
export interface RequestFailure {
  kind: ApiErrorKind;
  retryAfterSec: number | null;
}

/** The only error that the API clients reject with. */
export class ApiError extends Error {
  constructor(
    readonly kind: ApiErrorKind,
    message: string,
    readonly retryAfterSec: number | null = null,
  ) {
    super(message);
  }
}

function classifyResponse({ status, data }: AxiosResponse): ApiErrorKind {
  if (status === 429) return 'rateLimited';
  // 511 is Network Authentication Required, which only a captive portal sends.
  if (status >= 500 && status !== 511) return 'server';
  if (!errorResponseSchema.safeParse(data).success) return 'unexpectedResponse';
  return status === 401 ? 'unauthorized' : 'refused';
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError(error)) return new ApiError('unexpectedResponse', String(error));

  const { response, code, message } = error;
  if (!response) return new ApiError(code === 'ETIMEDOUT' ? 'timeout' : 'network', message);

  const retryAfterSec = Number(response.headers['retry-after']);
  return new ApiError(
    classifyResponse(response),
    message,
    retryAfterSec > 0 ? retryAfterSec : null,
  );
}

export function toRequestFailure(error: unknown): RequestFailure {
  const { kind, retryAfterSec } = toApiError(error);
  return { kind, retryAfterSec };
}
