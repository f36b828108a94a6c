import { Agent } from 'node:https';
import { gzipSync } from 'node:zlib';

// Under the jest-expo presets, plain `axios` resolves to a build without the HTTP adapter.
import { getAdapter, type AxiosAdapter } from 'axios/dist/node/axios.cjs';

import { needsCompression } from '../needsCompression';

/** Real HTTP for Node. `caCertificate`, in PEM format, replaces the default trusted roots. */
export function createNodeHttpAdapter(caCertificate?: string): AxiosAdapter {
  const sendRequest = getAdapter('http');
  const httpsAgent = new Agent({ ca: caCertificate, keepAlive: true });

  return (request) =>
    sendRequest({
      ...request,
      data: needsCompression(request) ? gzipSync(request.data) : request.data,
      httpsAgent,
      maxRedirects: 0,
      proxy: false,
    });
}
