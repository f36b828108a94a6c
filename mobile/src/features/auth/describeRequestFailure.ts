import { formatMessage } from '@/i18n';
import type { RequestFailure } from '@/services/api/ApiError';

const TEXT_GROUPS = {
  network: 'noConnection',
  timeout: 'noConnection',
  unexpectedResponse: 'noConnection',
  unauthorized: 'invalidCredentials',
  rateLimited: 'rateLimited',
  refused: 'serverUnavailable',
  server: 'serverUnavailable',
} as const;

/** Explains a failed sign-in or assignment check to the driver. */
export function describeRequestFailure({ kind, retryAfterSec }: RequestFailure): {
  title: string;
  message: string;
} {
  const group = TEXT_GROUPS[kind];
  const retryAfterMin = Math.ceil((retryAfterSec ?? 1) / 60);
  return {
    title: formatMessage(`auth.${group}.title`),
    message: formatMessage(`auth.${group}.message`, { count: retryAfterMin }),
  };
}
