import type { MetricName, Metrics } from '@cabsight/contract';

/** Above cranking speed, and below any idle speed. */
const MIN_RUNNING_RPM = 400;
const MIN_MOVING_KPH = 3;

export interface Threshold {
  metric: MetricName;
  direction: 'low' | 'high';
  severity: 'warning' | 'danger';
  /** A value at or beyond this raises the warning. */
  raiseAt: number;
  /** The value must return to this to clear it, so noise around `raiseAt` changes nothing. */
  clearAt: number;
  /** How long the value must stay at or beyond `raiseAt`. */
  holdMs: number;
  appliesTo?: (metrics: Metrics, isRaised: boolean) => boolean;
}

function isEngineRunning({ rpm }: Metrics): boolean {
  return rpm !== null && rpm >= MIN_RUNNING_RPM;
}

function isMoving({ speedKph }: Metrics): boolean {
  return speedKph !== null && speedKph >= MIN_MOVING_KPH;
}

// Fuel reads near empty at key-on, takes 25 s to settle, and sloshes by 14 points.
const LOW_FUEL = { metric: 'fuelPct', direction: 'low', holdMs: 30_000 } as const;
// DEF reads 0% for 2 s at key-on.
const LOW_DEF = { metric: 'defPct', direction: 'low', holdMs: 10_000 } as const;
const HOT_COOLANT = { metric: 'coolantC', direction: 'high', holdMs: 5_000 } as const;
const HOT_OIL = { metric: 'oilTempC', direction: 'high', holdMs: 5_000 } as const;
// Oil pressure arrives 2 s after the engine reaches idle speed.
const LOW_OIL_PRESSURE = {
  metric: 'oilKpa',
  direction: 'low',
  holdMs: 5_000,
  appliesTo: isEngineRunning,
} as const;
// FMVSS 121 requires a warning below 60 psi (414 kPa).
const LOW_AIR = { metric: 'airBrakeKpa', direction: 'low', raiseAt: 413, clearAt: 450 } as const;

/** A tile shows the first raised threshold of its metric, so the more severe one comes first. */
export const THRESHOLDS: Threshold[] = [
  { ...LOW_FUEL, severity: 'danger', raiseAt: 5, clearAt: 12 },
  { ...LOW_FUEL, severity: 'warning', raiseAt: 15, clearAt: 25 },

  // Prevost warns at 12%. Detroit cuts power below 2.5%.
  { ...LOW_DEF, severity: 'danger', raiseAt: 5, clearAt: 8 },
  { ...LOW_DEF, severity: 'warning', raiseAt: 12, clearAt: 15 },

  // The maximum is 102 °C for Detroit engines and 107 °C for Cummins.
  { ...HOT_COOLANT, severity: 'danger', raiseAt: 108, clearAt: 105 },
  { ...HOT_COOLANT, severity: 'warning', raiseAt: 103, clearAt: 100 },

  // Mack allows 121 °C sustained and 132 °C briefly.
  { ...HOT_OIL, severity: 'danger', raiseAt: 133, clearAt: 129 },
  { ...HOT_OIL, severity: 'warning', raiseAt: 122, clearAt: 118 },

  // The minimum at idle is 100 kPa for Western Star and 48 kPa for Freightliner.
  { ...LOW_OIL_PRESSURE, severity: 'danger', raiseAt: 48, clearAt: 70 },
  { ...LOW_OIL_PRESSURE, severity: 'warning', raiseAt: 96, clearAt: 115 },

  // A healthy truck loses air overnight, so low air is a problem only if the truck moves or the
  // running engine does not build it. Stopping does not clear the warning.
  {
    ...LOW_AIR,
    severity: 'danger',
    holdMs: 2_000,
    appliesTo: (metrics, isRaised) => isRaised || isMoving(metrics),
  },
  {
    ...LOW_AIR,
    severity: 'warning',
    holdMs: 30_000,
    appliesTo: (metrics, isRaised) => isRaised || isEngineRunning(metrics),
  },
];
