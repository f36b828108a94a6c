import { START_TIME_MS, TestApp } from '@tests/support/TestApp';

import { selectActiveFaults } from '../faultsSlice';
import {
  CRITICAL_DTC,
  getAlertChannels,
  getFaultRows,
  INFO_DTC,
  WARNING_DTC,
} from './faultFixtures';

let app;

beforeEach(async () => {
  app = await new TestApp().start();
});

describe('writes', () => {
  it('happen once a minute for an unchanged fault', async () => {
    await app.sendFrames(150, { dtc: [WARNING_DTC] });

    expect(getFaultRows(app)).toMatchObject([{ revision: 3 }]);
  });

  it.each([
    ['lists', { ...INFO_DTC, sa: 49 }],
    ['counts', { ...WARNING_DTC, oc: 2 }],
    ['controllers', { ...WARNING_DTC, sa: 61, oc: 2 }],
  ])('do not follow frames that alternate between %s', async (_name, otherDtc) => {
    await app.sendFrames(50, (index) => ({ dtc: [index % 2 === 0 ? WARNING_DTC : otherDtc] }));

    expect(app.getRows('SELECT sum(revision) AS writeCount FROM faults')).toEqual([
      { writeCount: 2 },
    ]);
  });

  it('save lastSeen when frames stop', async () => {
    await app.sendFrames(20, { dtc: [WARNING_DTC] });

    await app.advanceTime(5_000);

    expect(getFaultRows(app)).toMatchObject([{ lastSeen: START_TIME_MS + 19_000 }]);
  });

  it('save lastSeen when the app goes to the background', async () => {
    await app.sendFrames(3, { dtc: [WARNING_DTC] });

    app.services.device.isForeground.emit(false);
    await app.advanceTime(0);

    expect(getFaultRows(app)).toMatchObject([{ lastSeen: START_TIME_MS + 2_000 }]);
  });

  it('skip a saved fault when the app goes to the background', async () => {
    await app.sendFrames(1, { dtc: [WARNING_DTC] });

    app.services.device.isForeground.emit(false);
    await app.advanceTime(0);

    expect(getFaultRows(app)).toMatchObject([{ revision: 1 }]);
  });

  it('stop while no frame arrives', async () => {
    await app.sendFrames(20, { dtc: [WARNING_DTC] });

    await app.advanceTime(180_000);

    expect(getFaultRows(app)).toMatchObject([{ revision: 2 }]);
  });

  it('upload a new fault at once', async () => {
    await app.sendFrames(1, { dtc: [WARNING_DTC] });

    const items = app.server.batches.flatMap((batch) => batch.items);
    expect(items.filter((item) => item.entity === 'fault')).toHaveLength(1);
  });
});

it('updates the store once a second for a 10 Hz gateway', async () => {
  const versions = new Set();

  for (let frameIndex = 0; frameIndex < 30; frameIndex += 1) {
    await app.sendFrame({ dtc: [WARNING_DTC] });
    versions.add(app.selectState(selectActiveFaults));
    await app.advanceTime(100);
  }

  expect(versions.size).toBe(3);
});

it('alerts while an earlier write is still pending', async () => {
  app.services.sqlDriver.killConnections();
  await app.sendFrames(1, { dtc: [WARNING_DTC] });

  await app.sendFrame({ dtc: [CRITICAL_DTC] });

  expect(getAlertChannels(app)).toEqual(['fault', 'criticalFault']);
});

describe('with unwritable storage', () => {
  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation();
    app.sqliteFile.pragma('query_only = ON');
  });

  it('alerts once', async () => {
    await app.sendFrames(20, { dtc: [CRITICAL_DTC] });

    expect(getAlertChannels(app)).toEqual(['criticalFault']);
  });

  it('saves every event once storage recovers', async () => {
    await app.sendFrames(1, { dtc: [WARNING_DTC] });
    await app.sendFrames(60, { dtc: [] });
    await app.sendFrame({ dtc: [WARNING_DTC] });

    app.sqliteFile.pragma('query_only = OFF');
    await app.advanceTime(5_000);

    expect(getFaultRows(app)).toMatchObject([{ state: 'cleared' }, { state: 'active' }]);
  });
});

describe('with storage that is unreadable at start-up', () => {
  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation();
    await app.sendFrames(1, { dtc: [WARNING_DTC] });
    app.sqliteFile.exec('ALTER TABLE faults RENAME TO unreadable_faults');
    await app.restart();
  });

  async function restoreStorage() {
    app.sqliteFile.exec('ALTER TABLE unreadable_faults RENAME TO faults');
    await app.advanceTime(10_000);
  }

  it('alerts for a new fault', async () => {
    await app.sendFrames(20, { dtc: [CRITICAL_DTC] });

    expect(getAlertChannels(app)).toEqual(['fault', 'criticalFault']);
  });

  it('resumes the stored faults once storage recovers', async () => {
    await restoreStorage();

    expect(app.selectState(selectActiveFaults)).toMatchObject([{ spn: 3251 }]);
  });

  it('keeps one active event for a pair that was raised again meanwhile', async () => {
    await app.sendFrames(20, { dtc: [WARNING_DTC] });

    await restoreStorage();

    expect(getFaultRows(app)).toMatchObject([{ state: 'cleared' }, { state: 'active' }]);
  });
});
