import { SEED_TRUCK } from '@dev/seedData';
import { START_TIME_MS, TestApp } from '@tests/support/TestApp';

import { assignTruck } from '@/features/assignment/__tests__/assignmentFixtures';

import { selectActiveFaultCount, selectActiveFaults } from '../faultsSlice';
import { CRITICAL_DTC, getFaultRows, INFO_DTC, WARNING_DTC } from './faultFixtures';

let app;

beforeEach(async () => {
  app = await new TestApp().start();
});

describe('a new pair', () => {
  it('is stored in frame order', async () => {
    await app.sendFrame({ dtc: [INFO_DTC, CRITICAL_DTC, WARNING_DTC] });

    expect(getFaultRows(app).map((row) => row.spn)).toEqual([96, 100, 3251]);
  });

  it('keeps the freeze frame of its first frame', async () => {
    await app.sendFrames(1, { oilP: 60, lat: 41.5, lon: -95.5, dtc: [CRITICAL_DTC] });
    await app.sendFrame({ oilP: 20, dtc: [{ ...CRITICAL_DTC, oc: 2 }] });

    await app.restart();

    expect(app.selectState(selectActiveFaults)[0].freezeFrame).toMatchObject({
      metrics: { oilKpa: 60, rpm: null },
      position: { lat: 41.5, lon: -95.5 },
    });
  });

  it('is one fault with the highest count when two controllers report it', async () => {
    await app.sendFrame({ dtc: [WARNING_DTC, { ...WARNING_DTC, sa: 61, oc: 5 }, WARNING_DTC] });

    expect(getFaultRows(app)).toMatchObject([{ sourceAddress: 61, occurrences: 5 }]);
  });
});

describe('occurrences', () => {
  it.each([
    [[0], 1],
    [[127], 1],
    [[2, 2, 2], 2],
    [[2, 3], 3],
    [[5, 1], 1],
    [[5, 127], 5],
  ])('after the counts %j is %i', async (counts, expectedCount) => {
    await app.sendFrames(counts.length, (index) => ({
      dtc: [{ ...WARNING_DTC, oc: counts[index] }],
    }));

    expect(getFaultRows(app)).toMatchObject([{ occurrences: expectedCount }]);
  });
});

describe('an unreported fault', () => {
  beforeEach(() => app.sendFrames(1, { dtc: [WARNING_DTC] }));

  it('is active after 59 s', async () => {
    await app.sendFrames(59, { dtc: [] });

    expect(app.selectState(selectActiveFaultCount)).toBe(1);
  });

  it.each([{ dtc: [] }, { rpm: 650 }])('clears after 60 s of %j', async (fields) => {
    await app.sendFrames(60, fields);

    expect(getFaultRows(app)).toMatchObject([
      { state: 'cleared', lastSeen: START_TIME_MS, clearedAt: START_TIME_MS + 60_000 },
    ]);
  });

  it('stays active through frames without engine data', async () => {
    await app.sendFrames(90, {});
    await app.sendFrames(5, { dtc: [] });

    expect(app.selectState(selectActiveFaultCount)).toBe(1);
  });

  it('clears while timers are frozen', async () => {
    for (let elapsedSec = 1; elapsedSec <= 60; elapsedSec += 1) {
      jest.setSystemTime(START_TIME_MS + elapsedSec * 1_000);
      await app.sendFrame({ dtc: [] });
    }

    expect(getFaultRows(app)).toMatchObject([{ state: 'cleared' }]);
  });

  describe.each([
    ['a 6 s outage', () => app.advanceTime(5_000)],
    ['a 6 s outage with frozen timers', () => jest.setSystemTime(Date.now() + 5_000)],
    ['a restart', () => app.restart()],
    ['the clock is set forward', () => jest.setSystemTime(Date.now() + 3_600_000)],
    ['the clock is set back', () => jest.setSystemTime(Date.now() - 3_600_000)],
  ])('after %s', (_name, interrupt) => {
    beforeEach(async () => {
      await app.sendFrames(50, { dtc: [] });
      await interrupt();
    });

    it.each([
      [60, 'active'],
      [61, 'cleared'],
    ])('followed by %i more frames is %s', async (frameCount, state) => {
      await app.sendFrames(frameCount, { dtc: [] });

      expect(getFaultRows(app)).toMatchObject([{ state }]);
    });
  });

  it('has no time before firstSeen when the clock is set back', async () => {
    jest.setSystemTime(START_TIME_MS - 3_600_000);

    await app.sendFrames(1, { dtc: [WARNING_DTC] });
    await app.sendFrames(60, { dtc: [] });

    expect(getFaultRows(app)).toMatchObject([
      { lastSeen: START_TIME_MS, clearedAt: START_TIME_MS },
    ]);
  });

  it('returns as a new event after it cleared', async () => {
    await app.sendFrames(60, { dtc: [] });

    await app.sendFrame({ dtc: [WARNING_DTC] });

    expect(getFaultRows(app)).toMatchObject([{ state: 'cleared' }, { state: 'active' }]);
  });
});

describe('an active fault of the previous truck', () => {
  beforeEach(async () => {
    await app.sendFrame({ dtc: [WARNING_DTC] });
    await assignTruck(app, { ...SEED_TRUCK, id: 'truck-2', gatewayId: 'GW-2' });
  });

  it('is not counted', () => {
    expect(app.selectState(selectActiveFaultCount)).toBe(0);
  });

  it('is not cleared by frames from the new truck', async () => {
    await app.sendFrames(70, { gw: 'GW-2', dtc: [] });

    expect(getFaultRows(app)).toMatchObject([{ truckId: 'truck-4411', state: 'active' }]);
  });

  it('is resumed when that truck is assigned again', async () => {
    await assignTruck(app, SEED_TRUCK);

    expect(app.selectState(selectActiveFaults)).toMatchObject([{ spn: 3251 }]);
  });
});
