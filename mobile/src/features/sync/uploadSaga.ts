import { MAX_BATCH_SIZE } from '@cabsight/contract';
import { call, put, select, type SagaGenerator } from 'typed-redux-saga';

import type { SessionContext } from '@/app/sagaContext';
import { selectIsOnline } from '@/features/device/deviceSlice';
import { tryWrite } from '@/features/storage/tryWrite';
import { logError } from '@/lib/logError';
import { ApiError } from '@/services/api/ApiError';
import type { Database } from '@/services/database/Database';

import { getNextBackoff, type UploadFailure } from './backoff';
import { MAX_DEFERRED_PER_BATCH, prepareBatch, type BatchEntry } from './batchRepository';
import { getQueueCounts, releaseAllItems } from './queueRepository';
import { batchUploaded, itemsReleased, selectSync, uploadFailed, uploadSkipped } from './syncSlice';
import { setSyncStatus } from './syncStatusRepository';
import { applyBatchResponse, incrementAttempts } from './uploadResultRepository';

function classifyFailure(error: unknown, isOnline: boolean): UploadFailure {
  if (!(error instanceof ApiError)) return { reason: 'storage', retryAfterSec: null };
  const isOffline = error.kind === 'network' && !isOnline;
  return { reason: isOffline ? 'offline' : error.kind, retryAfterSec: error.retryAfterSec };
}

function* startBackoff(
  database: Database,
  batch: BatchEntry[],
  error: unknown,
): SagaGenerator<void> {
  const failure = classifyFailure(error, yield* select(selectIsOnline));
  if (failure.reason === 'storage') logError('Accessing the sync queue failed', error);

  const { lastSyncAtMs, backoff: previousBackoff } = yield* select(selectSync);
  const backoff = getNextBackoff(previousBackoff, failure, Date.now());
  yield* put(uploadFailed(backoff));
  yield* tryWrite(database, async (transaction) => {
    await incrementAttempts(transaction, batch);
    await setSyncStatus(transaction, { lastSyncAtMs, backoff });
  });
}

function* releaseItems(database: Database): SagaGenerator<void> {
  const counts = yield* call(() =>
    database.runTransaction(async (transaction) => {
      await releaseAllItems(transaction);
      return getQueueCounts(transaction);
    }),
  );
  yield* put(itemsReleased(counts));
}

function* sendBatch(
  { api, database }: SessionContext,
  batch: BatchEntry[],
): SagaGenerator<boolean> {
  const response = yield* call(() => api.uploadBatch(batch.map((entry) => entry.item)));

  const nowMs = Date.now();
  const { acceptedCount, unblockedCount, counts } = yield* call(() =>
    database.runTransaction(async (transaction) => {
      const result = await applyBatchResponse(transaction, batch, response, nowMs);
      await setSyncStatus(transaction, { lastSyncAtMs: nowMs, backoff: null });
      return { ...result, counts: await getQueueCounts(transaction) };
    }),
  );

  const hasMore =
    batch.length === MAX_BATCH_SIZE ||
    acceptedCount >= MAX_DEFERRED_PER_BATCH ||
    unblockedCount > 0;
  yield* put(batchUploaded({ counts, acceptedCount, hasMore, nowMs }));
  return hasMore;
}

/**
 * Uploads one batch and returns whether more may be ready. Any failure starts a backoff. Sync now
 * retries the failed items, and sends even an empty batch, so that its result is the server's.
 */
export function* uploadNextBatch(
  context: SessionContext,
  { isRequestedByDriver }: { isRequestedByDriver: boolean },
): SagaGenerator<boolean> {
  const { database } = context;
  let batch: BatchEntry[] = [];
  try {
    if (isRequestedByDriver) yield* releaseItems(database);
    batch = yield* call(() =>
      database.runTransaction((transaction) => prepareBatch(transaction, Date.now())),
    );
    if (batch.length > 0 || isRequestedByDriver) return yield* sendBatch(context, batch);
    yield* put(uploadSkipped());
  } catch (error) {
    yield* startBackoff(database, batch, error);
  }
  return false;
}
