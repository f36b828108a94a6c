export const READINGS_MIGRATION = `
  CREATE TABLE readings (
    id TEXT NOT NULL UNIQUE,
    truckId TEXT NOT NULL,
    ts INTEGER NOT NULL,
    speedKph REAL,
    rpm INTEGER,
    fuelPct REAL,
    defPct REAL,
    engineLoadPct REAL,
    coolantC REAL,
    oilTempC REAL,
    intakeC REAL,
    oilKpa REAL,
    boostKpa REAL,
    airBrakeKpa REAL,
    odometerKm REAL,
    engineHours REAL,
    lat REAL,
    lon REAL,
    synced INTEGER NOT NULL DEFAULT 0
  ) STRICT;

  CREATE INDEX readings_by_ts ON readings (ts);
`;
