import { METRIC_NAMES, METRIC_RANGES, type MetricName } from '@cabsight/contract';

import { roundTo } from '@/lib/roundTo';

import type { Frame } from './frame';
import type { JsonObject } from './FrameDecoder';

interface MetricField {
  /** The field's name in a gateway frame. */
  key: string;
  /** Runs before the range check. Returns null for a value that means "missing". */
  normalizeValue?: (value: number) => number | null;
}

function clampPercentage(value: number): number {
  return Math.min(Math.max(value, 0), 100);
}

/** J1939's "error" and "not available" scale to 101.6 and 102, give or take float rounding. */
function normalizeTankLevel(value: number): number | null {
  const roundedValue = roundTo(value, 1);
  return roundedValue === 101.6 || roundedValue === 102 ? null : clampPercentage(value);
}

/** J1939's "error" and "not available" are 254 and 255. */
function normalizeEngineLoad(value: number): number | null {
  return value === 254 || value === 255 ? null : clampPercentage(value);
}

/** A gateway reports 0 until it has read the odometer from the bus. */
function normalizeOdometer(value: number): number | null {
  return value === 0 ? null : value;
}

/** For the metrics that are not clamped, J1939's reserved values lie above the plausible range. */
const METRIC_FIELDS: Record<MetricName, MetricField> = {
  speedKph: { key: 'spd' },
  rpm: { key: 'rpm', normalizeValue: Math.round },
  fuelPct: { key: 'fuel', normalizeValue: normalizeTankLevel },
  defPct: { key: 'def', normalizeValue: normalizeTankLevel },
  engineLoadPct: { key: 'load', normalizeValue: normalizeEngineLoad },
  coolantC: { key: 'clt' },
  oilTempC: { key: 'oilT' },
  intakeC: { key: 'iat' },
  oilKpa: { key: 'oilP' },
  boostKpa: { key: 'boost' },
  airBrakeKpa: { key: 'air' },
  odometerKm: { key: 'odo', normalizeValue: normalizeOdometer },
  engineHours: { key: 'hrs' },
};

/** Returns the frame's plausible values. The server accepts every one of them. */
export function parseMetrics(fields: JsonObject): Frame['metrics'] {
  const metrics: Frame['metrics'] = {};
  for (const name of METRIC_NAMES) {
    const { key, normalizeValue } = METRIC_FIELDS[name];
    const rawValue = fields[key];
    if (typeof rawValue !== 'number' || !Number.isFinite(rawValue)) continue;

    const value = normalizeValue ? normalizeValue(rawValue) : rawValue;
    const { min, max } = METRIC_RANGES[name];
    if (value !== null && value >= min && value <= max) metrics[name] = value;
  }
  return metrics;
}
