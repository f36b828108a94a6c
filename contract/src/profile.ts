import { z } from 'zod';

export const driverSchema = z.object({
  id: z.string(),
  fleetId: z.string(),
  displayName: z.string(),
  driverCode: z.string(),
  assignedTruckId: z.string().nullable(),
  updatedAt: z.iso.datetime({ offset: true }),
});

export const truckSchema = z.object({
  id: z.string(),
  fleetId: z.string(),
  unitNumber: z.string(),
  make: z.string(),
  model: z.string(),
  year: z.int(),
  vin: z.string(),
  gatewayId: z.string(),
});

/** The response of `GET /me`. */
export const profileSchema = z.object({
  driver: driverSchema,
  fleetName: z.string(),
  truck: truckSchema.nullable(),
});

export type Driver = z.infer<typeof driverSchema>;
export type Truck = z.infer<typeof truckSchema>;
export type Profile = z.infer<typeof profileSchema>;
