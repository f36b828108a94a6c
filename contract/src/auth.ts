import { z } from 'zod';

import { createTextSchema, idSchema } from './fields';

export const usernameSchema = createTextSchema(128);
export const passwordSchema = z.string().min(1).max(256);

export const loginRequestSchema = z.object({
  fleetId: idSchema,
  username: usernameSchema,
  password: passwordSchema,
});

export const tokenPairSchema = z.object({
  accessToken: z.string().min(1),
  refreshToken: z.string().min(1),
});

export const loginResponseSchema = tokenPairSchema.extend({ driverId: z.string().min(1) });

/** The body of both `POST /auth/refresh` and `POST /auth/logout`. */
export const refreshTokenRequestSchema = z.object({ refreshToken: z.string().min(1).max(512) });

export type LoginRequest = z.infer<typeof loginRequestSchema>;
export type LoginResponse = z.infer<typeof loginResponseSchema>;
export type TokenPair = z.infer<typeof tokenPairSchema>;
