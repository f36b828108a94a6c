/** Each metric's plausible range, inclusive. The app stores and the server accepts no other value. */
export const METRIC_RANGES = {
  speedKph: { min: 0, max: 200 },
  rpm: { min: 0, max: 4_000 },
  fuelPct: { min: 0, max: 100 },
  defPct: { min: 0, max: 100 },
  engineLoadPct: { min: 0, max: 100 },
  coolantC: { min: -60, max: 210 },
  oilTempC: { min: -60, max: 250 },
  intakeC: { min: -60, max: 210 },
  oilKpa: { min: 0, max: 1_000 },
  boostKpa: { min: 0, max: 500 },
  airBrakeKpa: { min: 0, max: 2_000 },
  odometerKm: { min: 0, max: 21_000_000 },
  engineHours: { min: 0, max: 21_000_000 },
} as const;

export type MetricName = keyof typeof METRIC_RANGES;

export const METRIC_NAMES = Object.keys(METRIC_RANGES) as MetricName[];

/** Every metric's value, or null where the truck reported none. */
export type Metrics = Record<MetricName, number | null>;
