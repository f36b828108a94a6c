import {
  createTextSchema,
  driverSchema,
  idSchema,
  passwordSchema,
  usernameSchema,
} from '@cabsight/contract';
import { z } from 'zod';

const MIN_PASSWORD_LENGTH = 8;

export const driverParamsSchema = z.object({ driverId: idSchema });

export const driverInputSchema = z.object({
  username: usernameSchema,
  password: passwordSchema.min(MIN_PASSWORD_LENGTH).optional().describe('Unchanged if absent.'),
  displayName: createTextSchema(128),
  driverCode: createTextSchema(64),
  isActive: z.boolean().optional().describe('Unchanged if absent; true for a new driver.'),
});

export const assignmentInputSchema = z.object({ truckId: idSchema.nullable() }).nullable();

export const fleetDriverSchema = driverSchema
  .extend({
    username: z.string(),
    isActive: z.boolean(),
    hasPassword: z.boolean(),
    lastSyncAt: z.iso.datetime().nullable(),
  })
  .meta({ id: 'FleetDriver' });

export type DriverInput = z.infer<typeof driverInputSchema>;
export type FleetDriver = z.infer<typeof fleetDriverSchema>;
