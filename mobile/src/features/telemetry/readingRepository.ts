import type { Metrics } from '@cabsight/contract';

import type { SqlExecutor } from '@/services/database/SqlConnection';

export const READING_INTERVAL_MS = 5_000;

export interface Reading extends Metrics {
  id: string;
  truckId: string;
  ts: number;
  lat: number | null;
  lon: number | null;
}

export async function insertReading(transaction: SqlExecutor, reading: Reading): Promise<void> {
  await transaction.runStatement(
    `INSERT INTO readings (
       id, truckId, ts, speedKph, rpm, fuelPct, defPct, engineLoadPct, coolantC, oilTempC,
       intakeC, oilKpa, boostKpa, airBrakeKpa, odometerKm, engineHours, lat, lon
     ) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      reading.id,
      reading.truckId,
      reading.ts,
      reading.speedKph,
      reading.rpm,
      reading.fuelPct,
      reading.defPct,
      reading.engineLoadPct,
      reading.coolantC,
      reading.oilTempC,
      reading.intakeC,
      reading.oilKpa,
      reading.boostKpa,
      reading.airBrakeKpa,
      reading.odometerKm,
      reading.engineHours,
      reading.lat,
      reading.lon,
    ],
  );
}
