import { gunzipSync } from 'node:zlib';

import type { HonoRequest, MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';

import { ApiError } from './errors';

const utf8Decoder = new TextDecoder();

function throwBodyTooLarge(maxBytes: number): never {
  throw new ApiError(
    413,
    'body_too_large',
    `body: must be at most ${maxBytes} bytes, before and after decompression`,
  );
}

function throwIncompleteBody(error: unknown): never {
  if (error instanceof ApiError) throw error;
  throw new ApiError(400, 'invalid_request', `body: was not received in full (${error})`);
}

export function limitBodySize(maxBytes: number): MiddlewareHandler {
  const limitChunkedBody = bodyLimit({
    maxSize: maxBytes,
    onError: () => throwBodyTooLarge(maxBytes),
  });
  return (context, next) => {
    // bodyLimit turns the body into a web stream, which costs more than the rest of a small upload.
    // Node's parser enforces Content-Length, so only a chunked body needs counting.
    const contentLength = context.req.header('Content-Length');
    if (contentLength === undefined) {
      return limitChunkedBody(context, next).catch(throwIncompleteBody);
    }
    if (Number(contentLength) > maxBytes) throwBodyTooLarge(maxBytes);
    return next();
  };
}

function decompressBody(body: ArrayBuffer, maxBytes: number): Uint8Array {
  try {
    return gunzipSync(body, { maxOutputLength: maxBytes });
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    if (code === 'ERR_BUFFER_TOO_LARGE') throwBodyTooLarge(maxBytes);
    throw new ApiError(400, 'invalid_request', `body: must be valid gzip (${message})`);
  }
}

/** Reads a JSON body that is plain, or gzip of at most `maxBytes` once decompressed. */
export async function readJsonBody(request: HonoRequest, maxBytes: number): Promise<unknown> {
  const encoding = request.header('Content-Encoding')?.toLowerCase() || 'identity';
  if (encoding !== 'identity' && encoding !== 'gzip') {
    throw new ApiError(
      415,
      'unsupported_media_type',
      `Content-Encoding must be gzip or absent, got "${encoding}"`,
    );
  }
  const body = await request.arrayBuffer().catch(throwIncompleteBody);
  const text = utf8Decoder.decode(encoding === 'gzip' ? decompressBody(body, maxBytes) : body);
  try {
    return JSON.parse(text);
  } catch {
    throw new ApiError(400, 'invalid_request', 'Malformed JSON in request body');
  }
}
