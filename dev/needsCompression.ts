import type { InternalAxiosRequestConfig } from 'axios';

/** React Native compresses such a request's body natively. Node and browsers do not. */
export function needsCompression({ headers, data }: InternalAxiosRequestConfig): boolean {
  return headers.get('Content-Encoding') === 'gzip' && typeof data === 'string';
}
