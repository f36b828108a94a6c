export const PRUNING_INDEXES_MIGRATION = `
  CREATE INDEX readings_prunable ON readings (ts) WHERE synced = 1;
  CREATE INDEX trips_prunable ON trips (endedAt) WHERE synced = 1 AND state = 'ended';
  CREATE INDEX faults_prunable ON faults (clearedAt) WHERE synced = 1 AND state = 'cleared';
`;
