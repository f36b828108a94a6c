import { isUtf8 } from 'node:buffer';
import { gunzipSync } from 'node:zlib';

import type { Context, HonoRequest, MiddlewareHandler, Next } from 'hono';
import { bodyLimit } from 'hono/body-limit';

import { ApiError } from './errors';

const utf8Decoder = new TextDecoder();

function throwBodyTooLarge(maxBytes: number, headers: Record<string, string> = {}): never {
  throw new ApiError(
    413,
    'body_too_large',
    `body: must be at most ${maxBytes} bytes, before and after decompression`,
    headers,
  );
}

function throwIncompleteBody(error: unknown): never {
  if (error instanceof ApiError) throw error;
  throw new ApiError(400, 'invalid_request', `body: was not received in full (${error})`);
}

export function limitBodySize(maxBytes: number): MiddlewareHandler {
  const limitChunkedBody = bodyLimit({
    maxSize: maxBytes,
    // The rest of the body stays unread, so the connection cannot carry another request.
    onError: () => throwBodyTooLarge(maxBytes, { Connection: 'close' }),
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

/** Throws a 415 error for an unsupported encoding. An absent header means `identity`. */
function readContentEncoding(request: HonoRequest, supportedEncodings: string[]): string {
  const encoding = request.header('Content-Encoding')?.toLowerCase() || 'identity';
  if (supportedEncodings.includes(encoding)) return encoding;
  throw new ApiError(
    415,
    'unsupported_media_type',
    `Content-Encoding must be ${supportedEncodings.join(', ')} or absent, got "${encoding}"`,
  );
}

/** Hono's JSON parser replaces invalid bytes with U+FFFD, which would corrupt a name or password. */
export async function requireUtf8Body(context: Context, next: Next): Promise<void> {
  if (context.req.method !== 'POST' && context.req.method !== 'PUT') return next();
  readContentEncoding(context.req, ['identity']);
  const body = await context.req.arrayBuffer().catch(throwIncompleteBody);
  if (!isUtf8(body)) throw new ApiError(400, 'invalid_request', 'body: must be encoded as UTF-8');
  return next();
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
  const encoding = readContentEncoding(request, ['gzip', 'identity']);
  const body = await request.arrayBuffer().catch(throwIncompleteBody);
  const text = utf8Decoder.decode(encoding === 'gzip' ? decompressBody(body, maxBytes) : body);
  try {
    return JSON.parse(text);
  } catch {
    throw new ApiError(400, 'invalid_request', 'Malformed JSON in request body');
  }
}
