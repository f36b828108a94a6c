export const TRIPS_MIGRATION = `
  CREATE TABLE trips (
    id TEXT NOT NULL UNIQUE,
    driverId TEXT NOT NULL,
    truckId TEXT NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('active', 'ended')),
    startedAt INTEGER NOT NULL,
    endedAt INTEGER,
    startOdometerKm REAL,
    endOdometerKm REAL,
    distanceKm REAL NOT NULL,
    distanceSource TEXT,
    durationSec INTEGER NOT NULL,
    movingSec INTEGER NOT NULL,
    idlingSec INTEGER NOT NULL,
    topSpeedKph REAL,
    revision INTEGER NOT NULL,
    synced INTEGER NOT NULL DEFAULT 0
  ) STRICT;

  CREATE INDEX trips_by_start ON trips (startedAt, id);
  CREATE UNIQUE INDEX trips_one_active ON trips (state) WHERE state = 'active';

  CREATE TABLE trip_points (
    tripId TEXT NOT NULL,
    seq INTEGER NOT NULL,
    ts INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    speedKph REAL,
    PRIMARY KEY (tripId, seq)
  ) STRICT, WITHOUT ROWID;
`;
