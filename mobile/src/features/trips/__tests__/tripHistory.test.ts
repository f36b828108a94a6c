import { TestApp } from '@tests/support/TestApp';

import {
  selectTripHistory,
  tripHistoryOpened,
  tripPageRequested,
} from '../history/tripHistorySlice';
import { tripEndRequested, tripStartRequested } from '../tripsSlice';
import { insertTripAt, startOfflineApp } from './tripFixtures';

function getTripCounts(app, name = 'days') {
  return app.selectState(selectTripHistory).data[name].map((day) => day.trips.length);
}

describe('with 20 trips on each of three days', () => {
  let app;

  beforeEach(async () => {
    app = await startOfflineApp();
    for (const day of [27, 28, 29]) {
      for (let hour = 0; hour < 20; hour += 1) insertTripAt(app, Date.UTC(2026, 3, day, hour));
    }
    await app.dispatch(tripHistoryOpened());
  });

  it('extends the first page to the end of its last day', () => {
    expect(getTripCounts(app)).toEqual([20, 20]);
  });

  it('reads each trip once however often a page is requested', async () => {
    app.runtime.store.dispatch(tripPageRequested());
    await app.dispatch(tripPageRequested());
    await app.dispatch(tripPageRequested());

    expect(getTripCounts(app)).toEqual([20, 20, 20]);
  });
});

it('lists a trip as soon as it ends', async () => {
  const app = await startOfflineApp();
  await app.dispatch(tripStartRequested());
  await app.dispatch(tripHistoryOpened());
  expect(getTripCounts(app)).toEqual([]);

  await app.dispatch(tripEndRequested());

  expect(getTripCounts(app)).toEqual([1]);
});

it("takes the last 7 days from the phone's calendar across a daylight saving change", async () => {
  const app = new TestApp();
  app.services.device.locale = { ...app.services.device.locale, timeZone: 'America/Chicago' };
  await app.start();
  jest.setSystemTime(Date.parse('2026-03-10T00:30:00-05:00'));
  insertTripAt(app, '2026-03-03T23:59:00-06:00');
  insertTripAt(app, '2026-03-04T00:00:00-06:00');
  insertTripAt(app, '2026-03-08T23:30:00-05:00');

  await app.dispatch(tripHistoryOpened());

  expect(getTripCounts(app, 'lastSevenDays')).toEqual([1, 0, 0, 0, 1, 0, 0]);
});
