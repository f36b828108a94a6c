export const SYNC_QUEUE_MIGRATION = `
  CREATE TABLE sync_queue (
    -- Never reused: a record that changes gets a new item, which an earlier upload cannot remove.
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    entity TEXT NOT NULL,
    entityId TEXT NOT NULL,
    -- 'blocked' is a point that waits for the server to accept its trip.
    state TEXT NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'blocked', 'failed')),
    attempts INTEGER NOT NULL DEFAULT 0,
    -- 0 unless the item is deferred, because the server neither accepted nor rejected it.
    nextTryAt INTEGER NOT NULL DEFAULT 0,
    rejectionCode TEXT
  ) STRICT;

  CREATE UNIQUE INDEX sync_queue_by_entity_id ON sync_queue (entityId);
  CREATE INDEX sync_queue_by_state ON sync_queue (state, nextTryAt, entity);

  CREATE VIEW ready_sync_items AS
    SELECT id AS queueId, entity, entityId, attempts FROM sync_queue
    WHERE state = 'pending' AND nextTryAt = 0;

  -- One row that the triggers maintain, because COUNT(*) reads the whole queue.
  CREATE TABLE sync_queue_counts (
    itemCount INTEGER NOT NULL,
    failedCount INTEGER NOT NULL
  ) STRICT;

  INSERT INTO sync_queue_counts VALUES (0, 0);

  CREATE TRIGGER sync_queue_inserted AFTER INSERT ON sync_queue BEGIN
    UPDATE sync_queue_counts
    SET itemCount = itemCount + 1, failedCount = failedCount + (new.state = 'failed');
  END;

  CREATE TRIGGER sync_queue_updated AFTER UPDATE OF state ON sync_queue BEGIN
    UPDATE sync_queue_counts
    SET failedCount = failedCount + (new.state = 'failed') - (old.state = 'failed');
  END;

  CREATE TRIGGER sync_queue_deleted AFTER DELETE ON sync_queue BEGIN
    UPDATE sync_queue_counts
    SET itemCount = itemCount - 1, failedCount = failedCount - (old.state = 'failed');
  END;
`;
