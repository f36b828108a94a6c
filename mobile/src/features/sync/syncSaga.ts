import type { Action } from '@reduxjs/toolkit';
import { buffers } from 'redux-saga';
import { call, flush, put, race, select, take, type SagaGenerator } from 'typed-redux-saga';

import type { SessionContext } from '@/app/sagaContext';
import { waitForDuration } from '@/features/clock/clockSaga';
import { selectIsOnline } from '@/features/device/deviceSlice';
import { consumeActions } from '@/lib/consumeActions';
import { logError } from '@/lib/logError';
import type { Database } from '@/services/database/Database';

import { getQueueCounts } from './queueRepository';
import { selectSync, syncStatusRestored } from './syncSlice';
import { getSyncStatus } from './syncStatusRepository';
import { uploadNextBatch } from './uploadSaga';
import {
  applyTrigger,
  isUploadDue,
  isUploadTrigger,
  scheduleFirstUpload,
  scheduleUpload,
  type UploadSchedule,
} from './uploadSchedule';

const FLUSH_TIMEOUT_MS = 3_000;

function* restoreSyncStatus(database: Database): SagaGenerator<void> {
  try {
    const status = yield* call(getSyncStatus, database);
    const counts = yield* call(getQueueCounts, database);
    yield* put(syncStatusRestored({ ...status, ...counts }));
  } catch (error) {
    logError('Reading the sync status failed', error);
  }
}

/** Uploads the queue, one batch at a time, for as long as the session lasts. */
export function* runSync(context: SessionContext): SagaGenerator<void> {
  let schedule: UploadSchedule | null = null;
  const isTrigger = (action: Action): boolean => isUploadTrigger(schedule, action);

  yield* consumeActions(isTrigger, buffers.expanding(), function* (triggers) {
    const isOnline = yield* select(selectIsOnline);
    yield* restoreSyncStatus(context.database);
    const { backoff: storedBackoff } = yield* select(selectSync);
    schedule = scheduleFirstUpload(storedBackoff, isOnline, Date.now());

    while (true) {
      const bufferedTriggers = yield* flush(triggers);
      schedule = bufferedTriggers.reduce(applyTrigger, schedule);
      while (!isUploadDue(schedule, Date.now())) {
        schedule = applyTrigger(schedule, yield* take(triggers));
      }

      const hasMore = yield* uploadNextBatch(context, schedule);
      const { backoff } = yield* select(selectSync);
      schedule = scheduleUpload({ backoff, hasMore, isOnline: schedule.isOnline }, Date.now());
    }
  });
}

/** One last upload at sign-out, after `runSync` has stopped. It takes 3 s at most and never throws. */
export function* flushQueue(context: SessionContext): SagaGenerator<void> {
  if (!(yield* select(selectIsOnline))) return;
  yield* race([
    call(uploadNextBatch, context, { isRequestedByDriver: false }),
    call(waitForDuration, FLUSH_TIMEOUT_MS),
  ]);
}
