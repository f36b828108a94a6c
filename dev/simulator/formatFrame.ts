import { roundTo } from '@/lib/roundTo';

import type { TruckState } from './truckSimulation';

export interface FaultCode {
  spn: number;
  fmi: number;
}

export interface FrameOptions {
  gatewayId: string;
  timestampMs: number;
  faultCodes?: FaultCode[];
  hasPosition?: boolean;
  hasWarningReadings?: boolean;
}

const WARNING_METRICS = { fuelPct: 8, defPct: 4, coolantC: 112, airBrakeKpa: 380 };

/** Returns the line that a gateway would send for `state`. */
export function formatFrame(state: TruckState, options: FrameOptions): string {
  const { gatewayId, timestampMs, faultCodes = [], hasPosition, hasWarningReadings } = options;
  const metrics = hasWarningReadings ? { ...state.metrics, ...WARNING_METRICS } : state.metrics;
  // A truck broadcasts slow-changing values less often, so every other frame is partial.
  const hasSlowMetrics = state.elapsedSec % 2 === 0;

  const frame = {
    gw: gatewayId,
    ts: new Date(timestampMs).toISOString(),
    spd: roundTo(metrics.speedKph, 1),
    rpm: Math.round(metrics.rpm),
    fuel: roundTo(metrics.fuelPct, 1),
    def: hasSlowMetrics ? roundTo(metrics.defPct, 1) : undefined,
    load: Math.round(metrics.engineLoadPct),
    clt: Math.round(metrics.coolantC),
    oilT: Math.round(metrics.oilTempC),
    iat: Math.round(metrics.intakeC),
    oilP: Math.round(metrics.oilKpa),
    boost: Math.round(metrics.boostKpa),
    air: Math.round(metrics.airBrakeKpa),
    odo: roundTo(metrics.odometerKm, 3),
    hrs: hasSlowMetrics ? roundTo(metrics.engineHours, 2) : undefined,
    lat: hasPosition ? roundTo(state.position.lat, 6) : undefined,
    lon: hasPosition ? roundTo(state.position.lon, 6) : undefined,
    dtc: faultCodes.map(({ spn, fmi }) => ({ spn, fmi, sa: 0, oc: 1 })),
  };
  return `${JSON.stringify(frame)}\n`;
}
