import { z } from 'zod';

import { idSchema, latitudeSchema, longitudeSchema, timestampSchema } from './fields';
import { METRIC_RANGES, type MetricName } from './metrics';

/** A number that may be null. An absent field reads as null. */
type NullableNumberSchema = z.ZodDefault<z.ZodNullable<z.ZodNumber>>;

function createMetricSchema(name: MetricName, base = z.number()): NullableNumberSchema {
  const { min, max } = METRIC_RANGES[name];
  return base.min(min).max(max).nullable().default(null);
}

const countSchema = z.int32().min(0);
const revisionSchema = z.int32().min(1);

export const readingPayloadSchema = z.object({
  truckId: idSchema,
  ts: timestampSchema,
  speedKph: createMetricSchema('speedKph'),
  rpm: createMetricSchema('rpm', z.int()),
  fuelPct: createMetricSchema('fuelPct'),
  defPct: createMetricSchema('defPct'),
  engineLoadPct: createMetricSchema('engineLoadPct'),
  coolantC: createMetricSchema('coolantC'),
  oilTempC: createMetricSchema('oilTempC'),
  intakeC: createMetricSchema('intakeC'),
  oilKpa: createMetricSchema('oilKpa'),
  boostKpa: createMetricSchema('boostKpa'),
  airBrakeKpa: createMetricSchema('airBrakeKpa'),
  odometerKm: createMetricSchema('odometerKm'),
  engineHours: createMetricSchema('engineHours'),
  lat: latitudeSchema.nullable().default(null),
  lon: longitudeSchema.nullable().default(null),
});

export const tripPayloadSchema = z.object({
  driverId: idSchema,
  truckId: idSchema,
  state: z.enum(['active', 'ended']),
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable().default(null),
  startOdometerKm: createMetricSchema('odometerKm'),
  distanceKm: z.number().min(0).max(METRIC_RANGES.odometerKm.max),
  durationSec: countSchema,
  revision: revisionSchema,
  endOdometerKm: createMetricSchema('odometerKm'),
  distanceSource: z.enum(['odometer', 'gps', 'mixed']).nullable().default(null),
  movingSec: countSchema.nullable().default(null),
  idlingSec: countSchema.nullable().default(null),
  topSpeedKph: createMetricSchema('speedKph'),
});

export const tripPointPayloadSchema = z.object({
  tripId: z.guid(),
  seq: countSchema,
  ts: timestampSchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
  speedKph: createMetricSchema('speedKph'),
});

/** The largest values that the fields of a J1939 trouble code can hold. */
export const MAX_SPN = 524_287;
export const MAX_FMI = 31;
export const MAX_SOURCE_ADDRESS = 255;

export const faultPayloadSchema = z.object({
  truckId: idSchema,
  spn: z.int().min(0).max(MAX_SPN),
  fmi: z.int().min(0).max(MAX_FMI),
  sourceAddress: z.int().min(0).max(MAX_SOURCE_ADDRESS),
  state: z.enum(['active', 'cleared']),
  firstSeen: timestampSchema,
  lastSeen: timestampSchema,
  clearedAt: timestampSchema.nullable().default(null),
  occurrences: countSchema,
  revision: revisionSchema,
});

export type ReadingPayload = z.infer<typeof readingPayloadSchema>;
export type TripPayload = z.infer<typeof tripPayloadSchema>;
export type TripPointPayload = z.infer<typeof tripPointPayloadSchema>;
export type FaultPayload = z.infer<typeof faultPayloadSchema>;
