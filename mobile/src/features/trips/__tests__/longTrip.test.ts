import { Database } from '@/services/database/Database';

import { selectTripDetail, tripDetailOpened } from '../history/tripHistorySlice';
import { buildPosition } from '../rules/__tests__/TestRecorder';
import { selectActiveTrip, selectRoute, tripEndRequested, tripStartRequested } from '../tripsSlice';
import { startOfflineApp } from './tripFixtures';

const POINT_COUNT = 9_900;

describe('an 11-hour trip with a point every 4 s', () => {
  let result;

  beforeAll(async () => {
    const app = await startOfflineApp();
    await app.dispatch(tripStartRequested());
    const tripId = app.selectState(selectActiveTrip).id;
    const getRows = jest.spyOn(Database.prototype, 'getRows');

    let maxRouteLength = 0;
    for (let index = 0; index < POINT_COUNT; index += 1) {
      const position = {
        lat: buildPosition(index * 0.11).lat,
        lon: -96 + 0.02 * Math.sin(index / 40),
      };
      app.services.location.sendFix({
        ...position,
        timestampMs: Date.now(),
        accuracyM: 8,
        speedKph: 99,
      });
      jest.setSystemTime(Date.now() + 4_000);
      if (index % 50 === 0) await app.advanceTime(0);
      maxRouteLength = Math.max(maxRouteLength, app.selectState(selectRoute).length);
    }
    const liveRoute = app.selectState(selectRoute);
    const routeReadCount = getRows.mock.calls.filter(([sql]) => sql.includes('trip_points')).length;

    await app.dispatch(tripEndRequested());
    await app.dispatch(tripDetailOpened({ tripId }));
    const detailRoute = app.selectState((state) => selectTripDetail(state, tripId)).data.route;
    const points = app.getRows('SELECT lat, lon FROM trip_points ORDER BY seq');
    result = { maxRouteLength, liveRoute, routeReadCount, detailRoute, points };
  });

  it('keeps every point in SQLite', () => {
    expect(result.points).toHaveLength(9_900);
  });

  it('gives the live map 1,000 points at most', () => {
    expect(result.maxRouteLength).toBe(1_000);
  });

  it('gives the static map 1,000 points at most', () => {
    expect(result.detailRoute).toHaveLength(991);
  });

  it.each(['liveRoute', 'detailRoute'])('keeps both ends in %s', (name) => {
    expect([result[name][0], result[name].at(-1)]).toEqual([
      result.points[0],
      result.points.at(-1),
    ]);
  });

  it('never reads the route while recording', () => {
    expect(result.routeReadCount).toBe(0);
  });
});
