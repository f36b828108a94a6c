export const FAULTS_MIGRATION = `
  CREATE TABLE faults (
    id TEXT NOT NULL UNIQUE,
    truckId TEXT NOT NULL,
    spn INTEGER NOT NULL,
    fmi INTEGER NOT NULL,
    sourceAddress INTEGER NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('active', 'cleared')),
    firstSeen INTEGER NOT NULL,
    lastSeen INTEGER NOT NULL,
    clearedAt INTEGER,
    occurrences INTEGER NOT NULL,
    freezeFrameJson TEXT,
    isEscalated INTEGER NOT NULL DEFAULT 0,
    revision INTEGER NOT NULL,
    synced INTEGER NOT NULL DEFAULT 0
  ) STRICT;

  CREATE INDEX faults_by_truck ON faults (truckId, firstSeen, id);
  CREATE UNIQUE INDEX faults_one_active ON faults (truckId, spn, fmi) WHERE state = 'active';
`;
