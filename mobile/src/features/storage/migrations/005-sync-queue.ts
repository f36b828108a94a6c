export const SYNC_QUEUE_MIGRATION = `
  CREATE TABLE sync_queue (
    id INTEGER PRIMARY KEY,
    entity TEXT NOT NULL,
    entityId TEXT NOT NULL,
    attempts INTEGER NOT NULL DEFAULT 0,
    nextTryAt INTEGER NOT NULL DEFAULT 0,
    UNIQUE (entity, entityId)
  ) STRICT;
`;
