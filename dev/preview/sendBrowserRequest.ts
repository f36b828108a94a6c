import { getAdapter, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { needsCompression } from '../needsCompression';

function compressText(text: string): Promise<ArrayBuffer> {
  const stream = new Blob([text]).stream().pipeThrough(new CompressionStream('gzip'));
  return new Response(stream).arrayBuffer();
}

export async function sendBrowserRequest(
  request: InternalAxiosRequestConfig,
): Promise<AxiosResponse> {
  const data = needsCompression(request) ? await compressText(request.data) : request.data;
  return getAdapter('xhr')({ ...request, data });
}
