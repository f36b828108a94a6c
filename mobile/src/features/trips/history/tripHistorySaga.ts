import type { Action } from '@reduxjs/toolkit';
import {
  call,
  put,
  race,
  select,
  take,
  takeEvery,
  takeLatest,
  type SagaGenerator,
} from 'typed-redux-saga';

import type { SessionContext } from '@/app/sagaContext';
import { selectLocale } from '@/features/device/deviceSlice';
import { getFormatters } from '@/lib/formatters';
import { logError } from '@/lib/logError';
import { matchTypes } from '@/lib/matchTypes';
import type { Database } from '@/services/database/Database';

import { endedTripSaved } from '../tripsSlice';
import type { GetStartOfDayMs } from './tripDays';
import {
  FIRST_PAGE_CURSOR_MS,
  getLastSevenDays,
  getTripDetail,
  getTripPage,
} from './tripHistoryRepository';
import {
  selectTripHistory,
  tripDetailOpened,
  tripDetailRead,
  tripHistoryClosed,
  tripHistoryOpened,
  tripHistoryRead,
  tripPageFailed,
  tripPageRead,
  tripPageRequested,
} from './tripHistorySlice';

function* readFirstPage(database: Database, getStartOfDayMs: GetStartOfDayMs): SagaGenerator<void> {
  try {
    const page = yield* call(getTripPage, database, FIRST_PAGE_CURSOR_MS, getStartOfDayMs);
    const lastSevenDays = yield* call(getLastSevenDays, database, Date.now(), getStartOfDayMs);
    yield* put(tripHistoryRead({ status: 'ready', data: { ...page, lastSevenDays } }));
  } catch (error) {
    logError('Reading the trip history failed', error);
    yield* put(tripHistoryRead({ status: 'error' }));
  }
}

function* readNextPage(database: Database, getStartOfDayMs: GetStartOfDayMs): SagaGenerator<void> {
  const history = yield* select(selectTripHistory);
  const cursorMs = history.status === 'ready' ? history.data.nextCursorMs : null;
  if (cursorMs === null) return;

  try {
    yield* put(tripPageRead(yield* call(getTripPage, database, cursorMs, getStartOfDayMs)));
  } catch (error) {
    logError(`Reading the trips before ${cursorMs} failed`, error);
    yield* put(tripPageFailed());
  }
}

function* servePages(database: Database): SagaGenerator<void> {
  const { getStartOfDayMs } = getFormatters(yield* select(selectLocale));
  yield* readFirstPage(database, getStartOfDayMs);
  while (true) {
    yield* take(tripPageRequested.type);
    yield* readNextPage(database, getStartOfDayMs);
  }
}

/** While Trip history is open, a trip that ends restarts it from the first page. */
function* serveOpenHistory(database: Database, action: Action): SagaGenerator<void> {
  if (!tripHistoryOpened.match(action)) return;
  while (true) yield* race([call(servePages, database), take(endedTripSaved.type)]);
}

function* readTripDetail(
  database: Database,
  { payload: { tripId } }: ReturnType<typeof tripDetailOpened>,
): SagaGenerator<void> {
  try {
    const data = yield* call(getTripDetail, database, tripId);
    yield* put(tripDetailRead({ tripId, detail: { status: 'ready', data } }));
  } catch (error) {
    logError(`Reading trip "${tripId}" failed`, error);
    yield* put(tripDetailRead({ tripId, detail: { status: 'error' } }));
  }
}

/** Serves the requests of the Trip history and Trip detail screens. */
export function* watchTripHistory({ database }: SessionContext): SagaGenerator<void> {
  yield* takeLatest(
    matchTypes([tripHistoryOpened.type, tripHistoryClosed.type]),
    serveOpenHistory,
    database,
  );
  yield* takeEvery(tripDetailOpened.match, readTripDetail, database);
}
