import { AxiosError } from 'axios';

import { TestApp } from '@tests/support/TestApp';
import { insertReadings } from '@tests/sync/storedRecords';
import { selectSync, syncRequested } from '../syncSlice';

const BATCH_PATH = '/sync/batch';

export function failWithNetworkError() {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

export class SyncTestApp extends TestApp {
  get syncState() {
    return this.selectState(selectSync);
  }

  get uploadCount() {
    return this.server.requestedPaths.filter((path) => path === BATCH_PATH).length;
  }

  get uploadedItems() {
    return this.server.batches.flatMap((batch) => batch.items);
  }

  syncNow() {
    return this.dispatch(syncRequested());
  }

  async setOnline(isOnline) {
    this.services.network.isOnline.emit(isOnline);
    await this.advanceTime(0);
  }

  overrideUploads(handler) {
    this.server.overrides.set(BATCH_PATH, handler);
  }

  restoreUploads() {
    this.server.overrides.delete(BATCH_PATH);
  }

  /** Accepts each item except the given ones. An unanswered id is in neither list. */
  answerUploads({ rejectedIds = [], unansweredIds = [] }) {
    this.overrideUploads((request) => {
      const ids = this.server.handleRequest(request).data.accepted;
      const accepted = ids.filter((id) => !rejectedIds.includes(id) && !unansweredIds.includes(id));
      const rejected = ids
        .filter((id) => rejectedIds.includes(id))
        .map((id) => ({ id, status: 400, code: 'invalid_item', message: '' }));
      return { status: 200, data: { accepted, rejected } };
    });
  }

  /** Delays the next upload's response until the returned function is called, with any other one. */
  holdNextResponse() {
    let resolveResponse;
    const pendingResponse = new Promise((resolve) => (resolveResponse = resolve));
    this.overrideUploads(async (request) => {
      this.restoreUploads();
      const serverResponse = this.server.handleRequest(request);
      return (await pendingResponse) ?? serverResponse;
    });
    return async (response?) => {
      resolveResponse(response);
      await this.advanceTime(0);
    };
  }
}

/** Starts the app, then queues readings without triggering an upload. */
export async function startWithReadings(readingCount) {
  const app = await new SyncTestApp().start();
  return { app, readingIds: insertReadings(app.sqliteFile, readingCount) };
}
