import { errorResponseSchema } from '@cabsight/contract';
import type { HttpBindings } from '@hono/node-server';
import { OpenAPIHono } from '@hono/zod-openapi';
import type { z } from 'zod';

import { createValidationError } from './errors';

export interface AppEnv {
  Bindings: HttpBindings;
  Variables: {
    /** Set by `requireApiKey` and `requireDriver`. */
    fleetId: string;
    /** Set by `requireDriver`. */
    driverId: string;
    /** The trucks that are or were assigned to the driver. Set by `requireDriver`. */
    truckIds: string[];
  };
}

export type Router = OpenAPIHono<AppEnv>;

export function createRouter(): Router {
  return new OpenAPIHono<AppEnv>({
    defaultHook: (result) => {
      if (result.success) return;
      throw createValidationError(result.error, result.target === 'json' ? 'body' : result.target);
    },
  });
}

interface JsonContent<Schema> {
  content: { 'application/json': { schema: Schema } };
}

export function describeBody<Schema extends z.ZodType>(
  schema: Schema,
): JsonContent<Schema> & { required: true } {
  return { required: true, content: { 'application/json': { schema } } };
}

export function describeResponse<Schema extends z.ZodType>(
  description: string,
  schema: Schema,
): JsonContent<Schema> & { description: string } {
  return { description, content: { 'application/json': { schema } } };
}

const errorSchema = errorResponseSchema.meta({ id: 'Error' });

export const ERROR_RESPONSES = {
  '4XX': describeResponse('The request was refused; `error.code` says why.', errorSchema),
  503: describeResponse('Retry after the seconds in `Retry-After`.', errorSchema),
};

export const SIGN_IN_ROUTE = { tags: ['Driver API'], security: [] };
export const DRIVER_ROUTE = { tags: ['Driver API'], security: [{ accessToken: [] }] };
export const FLEET_ROUTE = { tags: ['Fleet API'], security: [{ apiKey: [] }] };
