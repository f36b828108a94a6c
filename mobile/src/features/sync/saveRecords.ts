import { put, type SagaGenerator } from 'typed-redux-saga';

import { tryWrite } from '@/features/storage/tryWrite';
import type { Database } from '@/services/database/Database';
import type { SqlExecutor } from '@/services/database/SqlConnection';

import { enqueueRecord, getQueueCounts, type QueueCounts, type RecordKey } from './queueRepository';
import { recordsQueued } from './syncSlice';

interface SaveOptions {
  write: (transaction: SqlExecutor) => Promise<unknown>;
  /** The written records to upload. */
  queue: RecordKey[];
  /** Uploads at once, not at the next interval. */
  isUrgent: boolean;
}

/** Writes records and their queue items in one transaction, and returns whether it committed. */
export function* saveRecords(
  database: Database,
  { write, queue, isUrgent }: SaveOptions,
): SagaGenerator<boolean> {
  let counts: QueueCounts | undefined;

  async function writeAndEnqueue(transaction: SqlExecutor): Promise<void> {
    await write(transaction);
    for (const key of queue) await enqueueRecord(transaction, key);
    if (queue.length > 0) counts = await getQueueCounts(transaction);
  }

  const growsFile = queue.some((key) => key.entity === 'reading');
  const isSaved = yield* tryWrite(database, writeAndEnqueue, { growsFile });
  if (isSaved && counts) yield* put(recordsQueued({ counts, isUrgent }));
  return isSaved;
}
