import type { MetricName } from '@cabsight/contract';

import type { Position } from '@/lib/position';

export type DrivingMode = 'drive' | 'idle' | 'engineOff';

export interface TruckState {
  /** Equal seeds give equal drives. */
  seed: number;
  elapsedSec: number;
  /** Clockwise from north. */
  headingRad: number;
  position: Position;
  metrics: Record<MetricName, number>;
}

const SECONDS_PER_HOUR = 3_600;
const KM_PER_DEGREE_LATITUDE = 111.195;

const CRUISE_SPEED_KPH = 88;
const BRAKING_KPH_PER_SEC = 9;
const IDLE_RPM = 650;
const UPSHIFT_RPM = 1_600;
/** The speed at which each gear reaches `UPSHIFT_RPM`. */
const GEAR_LIMITS_KPH = [10, 16, 24, 34, 46, 60, 76];
const TOP_GEAR_LIMIT_KPH = 105;
const AMBIENT_C = 20;
const REFILL_BELOW_PCT = 25;

/** A warm truck at idle, on the western edge of Omaha. */
export function createTruckState(seed = 1): TruckState {
  return {
    seed,
    elapsedSec: 0,
    headingRad: 4.2,
    position: { lat: 41.2103, lon: -96.0972 },
    metrics: {
      speedKph: 0,
      rpm: IDLE_RPM,
      fuelPct: 61.2,
      defPct: 74,
      engineLoadPct: 12,
      coolantC: 84,
      oilTempC: 92,
      intakeC: 34,
      oilKpa: 190,
      boostKpa: 4,
      airBrakeKpa: 820,
      odometerKm: 412_305.4,
      engineHours: 9_120.6,
    },
  };
}

/** Smooth noise from -1 to 1: two sine waves whose phases depend on the seed. */
function getNoise({ seed, elapsedSec }: TruckState, periodSec: number): number {
  const angleRad = (2 * Math.PI * elapsedSec) / periodSec;
  return 0.65 * Math.sin(angleRad + seed) + 0.35 * Math.sin(Math.E * angleRad + seed * periodSec);
}

/** A first-order lag: moves `value` by `fraction` of its distance to `target`. */
function applyLag(value: number, target: number, fraction: number): number {
  return value + (target - value) * fraction;
}

function getNextSpeedKph(state: TruckState, mode: DrivingMode): number {
  const { speedKph } = state.metrics;
  if (mode !== 'drive') return Math.max(0, speedKph - BRAKING_KPH_PER_SEC);
  return applyLag(speedKph, CRUISE_SPEED_KPH + 14 * getNoise(state, 190), 0.05);
}

function getRpm(speedKph: number): number {
  const limitKph = GEAR_LIMITS_KPH.find((limit) => speedKph <= limit) ?? TOP_GEAR_LIMIT_KPH;
  return Math.max(IDLE_RPM, (UPSHIFT_RPM * speedKph) / limitKph);
}

function getTargetLoadPct(state: TruckState, mode: DrivingMode, speedKph: number): number {
  if (mode !== 'drive') return 12 + 2 * getNoise(state, 9);
  const accelerationKphPerSec = speedKph - state.metrics.speedKph;
  return Math.min(100, 44 + 20 * accelerationKphPerSec + 16 * getNoise(state, 47));
}

function drainTank(levelPct: number, usedPct: number): number {
  return levelPct < REFILL_BELOW_PCT ? 100 : levelPct - usedPct;
}

function stepRunningEngine(state: TruckState, mode: DrivingMode): TruckState['metrics'] {
  const { metrics } = state;
  const speedKph = getNextSpeedKph(state, mode);
  const rpm = getRpm(speedKph) + 8 * getNoise(state, 5);
  const loadPct = applyLag(metrics.engineLoadPct, getTargetLoadPct(state, mode, speedKph), 0.5);

  return {
    speedKph,
    rpm,
    fuelPct: drainTank(metrics.fuelPct, (0.1 * loadPct) / SECONDS_PER_HOUR),
    defPct: drainTank(metrics.defPct, (0.03 * loadPct) / SECONDS_PER_HOUR),
    engineLoadPct: loadPct,
    coolantC: applyLag(metrics.coolantC, 82 + 0.14 * loadPct, 0.03),
    oilTempC: applyLag(metrics.oilTempC, 90 + 0.2 * loadPct, 0.02),
    intakeC: applyLag(metrics.intakeC, 30 + 0.25 * loadPct, 0.1),
    oilKpa: 80 + 0.17 * rpm,
    boostKpa: Math.max(0, 2.4 * (loadPct - 10)),
    airBrakeKpa: applyLag(metrics.airBrakeKpa, 830 + 50 * getNoise(state, 80), 0.2),
    odometerKm: metrics.odometerKm + speedKph / SECONDS_PER_HOUR,
    engineHours: metrics.engineHours + 1 / SECONDS_PER_HOUR,
  };
}

function stepStoppedEngine({ metrics }: TruckState): TruckState['metrics'] {
  return {
    ...metrics,
    rpm: 0,
    engineLoadPct: 0,
    coolantC: applyLag(metrics.coolantC, AMBIENT_C, 0.0002),
    oilTempC: applyLag(metrics.oilTempC, AMBIENT_C, 0.0002),
    intakeC: applyLag(metrics.intakeC, AMBIENT_C, 0.001),
    oilKpa: 0,
    boostKpa: 0,
  };
}

function movePosition({ lat, lon }: Position, headingRad: number, distanceKm: number): Position {
  const distanceDeg = distanceKm / KM_PER_DEGREE_LATITUDE;
  return {
    lat: lat + distanceDeg * Math.cos(headingRad),
    lon: lon + (distanceDeg * Math.sin(headingRad)) / Math.cos((lat * Math.PI) / 180),
  };
}

/** Returns the state one second later. In `engineOff` mode a moving truck stops first. */
export function stepTruck(state: TruckState, mode: DrivingMode): TruckState {
  const isEngineStopped = mode === 'engineOff' && state.metrics.speedKph === 0;
  const metrics = isEngineStopped ? stepStoppedEngine(state) : stepRunningEngine(state, mode);
  const distanceKm = metrics.speedKph / SECONDS_PER_HOUR;
  // The constant term closes the route into a wide loop, so a long drive stays on the continent.
  const curvatureRadPerKm = 0.004 + 1.6 * getNoise(state, 140);
  const headingRad = state.headingRad + curvatureRadPerKm * distanceKm;

  return {
    seed: state.seed,
    elapsedSec: state.elapsedSec + 1,
    headingRad,
    position: movePosition(state.position, headingRad, distanceKm),
    metrics,
  };
}
