import type { Action, PayloadAction } from '@reduxjs/toolkit';
import { fork, select, take, type SagaGenerator } from 'typed-redux-saga';

import type { TruckContext } from '@/app/sagaContext';
import { hasEngineData, type Frame } from '@/features/link/frames/frame';
import { frameReceived } from '@/features/link/linkSlice';
import { selectCurrentPosition } from '@/features/location/locationSlice';
import { saveRecords } from '@/features/sync/saveRecords';
import { createUuidSequence } from '@/lib/createUuidSequence';

import { insertReading, READING_INTERVAL_MS, type Reading } from './readingRepository';
import { getCurrentMetrics } from './samples';
import { selectLatestSamples } from './telemetrySlice';

function* saveReading(
  { database, truck }: TruckContext,
  id: string,
  nowMs: number,
): SagaGenerator<void> {
  const samples = yield* select(selectLatestSamples);
  const position = yield* select(selectCurrentPosition, nowMs);

  const reading: Reading = {
    id,
    truckId: truck.id,
    ts: nowMs,
    ...getCurrentMetrics(samples, nowMs),
    lat: position?.lat ?? null,
    lon: position?.lon ?? null,
  };
  yield* saveRecords(database, {
    write: (transaction) => insertReading(transaction, reading),
    queue: [{ entity: 'reading', entityId: reading.id }],
    isUrgent: false,
  });
}

function getIntervalIndex(frame: Frame): number {
  return Math.floor(frame.receivedAtMs / READING_INTERVAL_MS);
}

/** Stores a Reading at the first frame of each 5 s interval of the clock, so jitter adds no drift. */
export function* recordReadings(context: TruckContext): SagaGenerator<void> {
  const createReadingId = createUuidSequence(() => context.services.crypto.createUuid());
  let lastIntervalIndex: number | null = null;

  function isFirstDataOfInterval(action: Action): action is PayloadAction<Frame> {
    if (!frameReceived.match(action)) return false;
    return getIntervalIndex(action.payload) !== lastIntervalIndex && hasEngineData(action.payload);
  }

  while (true) {
    const { payload: frame } = yield* take(isFirstDataOfInterval);
    lastIntervalIndex = getIntervalIndex(frame);
    yield* fork(saveReading, context, createReadingId(), frame.receivedAtMs);
  }
}
