import type { ErrorResponse } from '@cabsight/contract';
import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { z } from 'zod';

import { DatabaseUnavailableError } from '../database/errors';

/** An error whose code and message are meant for the client. */
export class ApiError extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

export function createUnavailableError(message: string): ApiError {
  return new ApiError(503, 'unavailable', message, { 'Retry-After': '5' });
}

export function createNotFoundError(field: string, id: string): ApiError {
  return new ApiError(404, 'not_found', `${field}: "${id}" does not exist in this fleet`);
}

export function createDuplicateError(field: string, value: string): ApiError {
  return new ApiError(409, 'duplicate', `${field}: "${value}" is already in use in this fleet`);
}

/** Names each invalid field: `payload.rpm: Too big: expected number to be <=4000`. */
export function formatValidationError(error: z.ZodError, rootName: string): string {
  return error.issues
    .map((issue) => `${z.core.toDotPath(issue.path) || rootName}: ${issue.message}`)
    .join('; ');
}

export function createValidationError(error: z.ZodError, rootName: string): ApiError {
  return new ApiError(400, 'invalid_request', formatValidationError(error, rootName));
}

function convertToApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof DatabaseUnavailableError) {
    return createUnavailableError('The database is unavailable');
  }
  // Hono's body validator throws these two.
  if (error instanceof HTTPException && error.status === 415) {
    return new ApiError(415, 'unsupported_media_type', 'Content-Type must be application/json');
  }
  if (error instanceof HTTPException && error.status === 400) {
    return new ApiError(400, 'invalid_request', error.message);
  }
  return new ApiError(500, 'internal_error', 'Internal server error');
}

export function respondWithError(error: Error, context: Context): Response {
  const { status, code, message, headers } = convertToApiError(error);
  return context.json({ error: { code, message } } satisfies ErrorResponse, status, headers);
}
