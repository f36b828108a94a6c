import { MINUTE_MS } from '@/lib/time';
import { SEED_TRUCK } from '@dev/seedData';
import { TestApp } from '@tests/support/TestApp';

import { selectActiveFaultCount, selectActiveFaults } from '../faultsSlice';
import { CRITICAL_DTC, getAlertChannels, getFaultRows, WARNING_DTC } from './faultFixtures';

let app;

beforeEach(async () => {
  app = await new TestApp().start();
});

async function sendPush(fields) {
  app.services.push.messages.emit({ truckId: SEED_TRUCK.id, spn: 100, fmi: 1, ...fields });
  await app.advanceTime(1_000);
}

describe('a push message while the link is down', () => {
  it.each([100, 520_200])('sounds as critical for SPN %i', async (spn) => {
    await sendPush({ spn });

    expect(getAlertChannels(app)).toEqual(['criticalFault']);
  });

  it('is ignored if it names another truck', async () => {
    await sendPush({ truckId: 'truck-2' });

    expect(getAlertChannels(app)).toEqual([]);
  });

  it('alerts once if it is delivered twice', async () => {
    await sendPush();
    await sendPush();

    expect(getAlertChannels(app)).toEqual(['criticalFault']);
  });

  it('is still an active fault after a restart', async () => {
    await sendPush();

    await app.restart();

    expect(app.selectState(selectActiveFaults)).toMatchObject([{ spn: 100, isPushOnly: true }]);
  });

  it('clears after 60 s of frames without its pair', async () => {
    await sendPush();

    await app.sendFrames(61, { dtc: [] });
    await app.restart();

    expect(app.selectState(selectActiveFaultCount)).toBe(0);
  });

  it('creates no record that the truck did not report', async () => {
    await sendPush();

    await app.sendFrames(61, { dtc: [] });

    expect(getFaultRows(app)).toEqual([]);
  });

  it('becomes a stored fault with the same id when a frame reports it', async () => {
    await sendPush();
    const [{ id }] = app.selectState(selectActiveFaults);

    await app.sendFrame({ dtc: [CRITICAL_DTC] });

    expect(getFaultRows(app)).toMatchObject([{ id, sourceAddress: 0, state: 'active' }]);
  });
});

describe('a pair that a frame reports as well as a push message', () => {
  it('alerts once if the push is first', async () => {
    await sendPush();

    await app.sendFrame({ dtc: [CRITICAL_DTC] });

    expect(getAlertChannels(app)).toEqual(['criticalFault']);
  });

  it.each([1, 16 * 60])('alerts once if the push follows %i s of frames', async (durationSec) => {
    await app.sendFrames(durationSec, { dtc: [CRITICAL_DTC] });

    await sendPush();

    expect(getAlertChannels(app)).toEqual(['criticalFault']);
  });

  it('alerts once if the push arrives after the fault cleared', async () => {
    await app.sendFrames(1, { dtc: [CRITICAL_DTC] });
    await app.sendFrames(60, { dtc: [] });

    await sendPush();

    expect(getAlertChannels(app)).toEqual(['criticalFault']);
  });

  it('repeats the alert once after a 20 min outage', async () => {
    await app.sendFrame({ dtc: [CRITICAL_DTC] });
    jest.setSystemTime(Date.now() + 20 * MINUTE_MS);

    await sendPush();
    await app.sendFrame({ dtc: [CRITICAL_DTC] });

    expect(getAlertChannels(app)).toEqual(['criticalFault', 'criticalFault']);
  });
});

describe('a push message for a pair that the table rates as a warning', () => {
  const WARNING_CODE = { spn: WARNING_DTC.spn, fmi: WARNING_DTC.fmi };

  it('advises pulling over', async () => {
    await sendPush(WARNING_CODE);

    expect(app.services.notifications.shown.value[0].body).toBe(
      'Pull over as soon as it is safe and call your fleet, which rates this fault as critical.',
    );
  });

  it('keeps the fault critical when a frame reports it', async () => {
    await sendPush(WARNING_CODE);

    await app.sendFrame({ dtc: [WARNING_DTC] });

    expect(app.selectState(selectActiveFaults)).toMatchObject([{ severity: 'critical' }]);
  });

  it('sounds once as critical after the local warning', async () => {
    await app.sendFrame({ dtc: [WARNING_DTC] });

    await sendPush(WARNING_CODE);
    await sendPush(WARNING_CODE);

    expect(getAlertChannels(app)).toEqual(['fault', 'criticalFault']);
  });

  it('keeps a stored fault critical after a restart', async () => {
    await app.sendFrame({ dtc: [WARNING_DTC] });
    await sendPush(WARNING_CODE);

    await app.restart();

    expect(app.selectState(selectActiveFaults)).toMatchObject([
      { severity: 'critical', isPushOnly: false },
    ]);
  });
});

describe('a local alert', () => {
  it.each(['register', 'onMessage'])('fires when %s throws', async (methodName) => {
    jest.spyOn(console, 'error').mockImplementation();
    jest.spyOn(app.services.push, methodName).mockImplementation(() => {
      throw new Error('Push is unavailable');
    });
    await app.restart();

    await app.sendFrame({ dtc: [CRITICAL_DTC] });

    expect(getAlertChannels(app)).toEqual(['criticalFault']);
  });

  it('fires without a push gateway', async () => {
    app.services.push = null;
    await app.restart();

    await app.sendFrame({ dtc: [CRITICAL_DTC] });

    expect(getAlertChannels(app)).toEqual(['criticalFault']);
  });
});
