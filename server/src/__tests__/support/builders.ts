import { randomUUID } from 'node:crypto';

export const PASSWORD = 'correct horse';

export function buildTruck(number = 1, overrides = {}) {
  return {
    unitNumber: `Unit ${number}`,
    make: 'Volvo',
    model: 'VNL 860',
    year: 2023,
    vin: `4V4NC9EH5MN${String(number).padStart(6, '0')}`,
    gatewayId: `GW-${number}`,
    ...overrides,
  };
}

export function buildDriver(number = 1, overrides = {}) {
  return {
    username: `user${number}`,
    displayName: `Driver ${number}`,
    driverCode: `D-${number}`,
    ...overrides,
  };
}

export function buildReading(overrides = {}, id: string = randomUUID()) {
  const payload = {
    truckId: 'truck-1',
    ts: '2024-05-02T10:15:03.120Z',
    speedKph: 82.5,
    rpm: 1450,
    fuelPct: 61.2,
    defPct: 74,
    engineLoadPct: 38,
    coolantC: 88,
    oilTempC: 97.03125,
    intakeC: -4,
    oilKpa: 310,
    boostKpa: 140,
    airBrakeKpa: 820,
    odometerKm: 412305.405,
    engineHours: 9120.65,
    lat: 41.87811360000001,
    lon: -87.6297982,
    ...overrides,
  };
  return { entity: 'reading', id, payload };
}

export function buildTrip(overrides = {}, id: string = randomUUID()) {
  const payload = {
    driverId: 'driver-1',
    truckId: 'truck-1',
    state: 'active',
    startedAt: '2024-05-02T10:00:00.000Z',
    endedAt: null,
    startOdometerKm: 412290.1,
    endOdometerKm: 412305.4,
    distanceKm: 15.300000000046566,
    distanceSource: 'odometer',
    durationSec: 903,
    movingSec: 850,
    idlingSec: 53,
    topSpeedKph: 96.5,
    revision: 1,
    ...overrides,
  };
  return { entity: 'trip', id, payload };
}

export function buildTripPoint(tripId: string, seq = 0, overrides = {}) {
  const payload = {
    tripId,
    seq,
    ts: '2024-05-02T10:15:00.000Z',
    lat: 41.8781,
    lon: -87.6298,
    speedKph: 82.5,
    ...overrides,
  };
  return { entity: 'tripPoint', id: `${tripId}:${seq}`, payload };
}

export function buildFault(overrides = {}, id: string = randomUUID()) {
  const payload = {
    truckId: 'truck-1',
    spn: 3251,
    fmi: 16,
    sourceAddress: 61,
    state: 'active',
    firstSeen: '2024-05-02T10:10:00.000Z',
    lastSeen: '2024-05-02T10:15:00.000Z',
    clearedAt: null,
    occurrences: 2,
    revision: 1,
    ...overrides,
  };
  return { entity: 'fault', id, payload };
}

/** One valid item of each entity. */
export function buildMixedItems() {
  const trip = buildTrip();
  return [buildReading(), trip, buildTripPoint(trip.id), buildFault()];
}

export function getIds(rows: { id: string }[]) {
  return rows.map((row) => row.id);
}
