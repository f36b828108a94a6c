import { MINUTE_MS } from '@/lib/time';
import { TestApp } from '@tests/support/TestApp';

import { describeFault } from '../descriptions/describeFault';
import {
  buildWarningDtc,
  CRITICAL_DTC,
  getAlertChannels,
  getFaultRows,
  getSoundChannels,
  OTHER_CRITICAL_DTC,
  WARNING_DTC,
} from './faultFixtures';

const TEN_WARNINGS = Array.from({ length: 10 }, (_, index) => buildWarningDtc(index));

let app;

beforeEach(async () => {
  app = await new TestApp().start();
});

/** Takes 61 s. */
async function raiseAndClearFaults(dtc) {
  await app.sendFrames(1, { dtc });
  await app.sendFrames(60, { dtc: [] });
}

describe('a new fault', () => {
  it('shows one notification with its description', async () => {
    await app.sendFrames(5, { dtc: [CRITICAL_DTC] });

    expect(app.services.notifications.shown.value).toEqual([
      {
        id: 'fault:100:1:truck-4411',
        channel: 'criticalFault',
        title: 'Oil pressure is very low',
        body: describeFault(100, 1).advice,
      },
    ]);
  });

  it('does not alert again after a restart', async () => {
    await app.sendFrame({ dtc: [CRITICAL_DTC] });
    await app.restart();

    await app.sendFrame({ dtc: [CRITICAL_DTC] });

    expect(getAlertChannels(app)).toEqual(['criticalFault']);
  });

  it('is stored when its notification fails', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    jest.spyOn(app.services.notifications, 'showNotification').mockRejectedValue(new Error());

    await app.sendFrame({ dtc: [CRITICAL_DTC] });

    expect(getFaultRows(app)).toHaveLength(1);
  });
});

describe('faults at key-on', () => {
  it('each get a notification', async () => {
    await app.sendFrame({ dtc: TEN_WARNINGS });

    expect(getAlertChannels(app)).toHaveLength(10);
  });

  it('make one sound when spread over 9 s', async () => {
    await app.sendFrames(10, (index) => ({ dtc: TEN_WARNINGS.slice(0, index + 1) }));

    expect(getSoundChannels(app)).toEqual(['fault']);
  });

  it('do not silence a fault 10 s after their sound', async () => {
    await app.sendFrames(10, (index) => ({ dtc: TEN_WARNINGS.slice(0, index + 1) }));

    await app.sendFrame({ dtc: [WARNING_DTC] });

    expect(getSoundChannels(app)).toEqual(['fault', 'fault']);
  });

  it('make one critical sound when their frame has critical faults', async () => {
    await app.sendFrame({ dtc: [...TEN_WARNINGS, CRITICAL_DTC, OTHER_CRITICAL_DTC] });

    expect(getSoundChannels(app)).toEqual(['criticalFault']);
  });

  it('post a second critical fault of one frame as critical', async () => {
    await app.sendFrame({ dtc: [WARNING_DTC, CRITICAL_DTC, OTHER_CRITICAL_DTC] });

    expect(getAlertChannels(app)).toEqual(['criticalFault', 'silentCriticalFault', 'silentFault']);
  });

  it('do not silence a critical fault 1 s after a non-critical sound', async () => {
    await app.sendFrames(1, { dtc: [WARNING_DTC] });

    await app.sendFrame({ dtc: [WARNING_DTC, CRITICAL_DTC] });

    expect(getSoundChannels(app)).toEqual(['fault', 'criticalFault']);
  });

  it.each([
    [1, 'silentCriticalFault'],
    [9, 'silentCriticalFault'],
    [10, 'criticalFault'],
  ])('post a critical fault %i s after a critical sound on %s', async (gapSec, channel) => {
    await app.sendFrames(gapSec, { dtc: [CRITICAL_DTC] });

    await app.sendFrame({ dtc: [CRITICAL_DTC, OTHER_CRITICAL_DTC] });

    expect(getAlertChannels(app)).toEqual(['criticalFault', channel]);
  });
});

describe('a returning pair', () => {
  it('replaces its earlier notification', async () => {
    await raiseAndClearFaults([WARNING_DTC]);

    await app.sendFrame({ dtc: [WARNING_DTC] });

    const [first, second] = app.services.notifications.shown.value;
    expect(second.id).toBe(first.id);
  });

  it.each([
    [29, 'silentFault'],
    [30, 'fault'],
  ])('after a restart %i min later alerts on %s', async (elapsedMin, channel) => {
    await raiseAndClearFaults([WARNING_DTC]);
    jest.setSystemTime(Date.now() + elapsedMin * MINUTE_MS - 61_000);
    await app.restart();

    await app.sendFrame({ dtc: [WARNING_DTC] });

    expect(getAlertChannels(app)).toEqual(['fault', channel]);
  });

  it('sounds at once if it is critical', async () => {
    await raiseAndClearFaults([CRITICAL_DTC]);

    await app.sendFrame({ dtc: [CRITICAL_DTC] });

    expect(getAlertChannels(app)).toEqual(['criticalFault', 'criticalFault']);
  });

  it('counts the 30 min from its last sound, not its last silent alert', async () => {
    for (let returnIndex = 0; returnIndex < 3; returnIndex += 1) {
      await raiseAndClearFaults([WARNING_DTC]);
      jest.setSystemTime(Date.now() + 19 * MINUTE_MS);
    }

    expect(getAlertChannels(app)).toEqual(['fault', 'silentFault', 'fault']);
  });

  it('is silent if it shared the sound of another fault', async () => {
    await raiseAndClearFaults(TEN_WARNINGS);

    await app.sendFrame({ dtc: [TEN_WARNINGS[5]] });

    expect(getSoundChannels(app)).toEqual(['fault']);
  });

  it('sounds after the clock was set back', async () => {
    await raiseAndClearFaults([WARNING_DTC]);
    jest.setSystemTime(Date.now() - 600 * MINUTE_MS);

    await app.sendFrame({ dtc: [WARNING_DTC] });

    expect(getAlertChannels(app)).toEqual(['fault', 'fault']);
  });
});

describe('a fault that is still reported', () => {
  it.each([
    ['critical', 14, 1, CRITICAL_DTC],
    ['critical', 15, 2, CRITICAL_DTC],
    ['warning', 600, 1, WARNING_DTC],
  ])(
    'as %s after a restart %i min later has %i alert(s)',
    async (_severity, gapMin, count, dtc) => {
      await app.sendFrame({ dtc: [dtc] });
      jest.setSystemTime(Date.now() + gapMin * MINUTE_MS);
      await app.restart();

      await app.sendFrames(3, { dtc: [dtc] });

      expect(getAlertChannels(app)).toHaveLength(count);
    },
  );

  it('alerts again when the first frames of the morning omit it', async () => {
    await app.sendFrame({ dtc: [CRITICAL_DTC] });
    jest.setSystemTime(Date.now() + 600 * MINUTE_MS);
    await app.sendFrames(3, { dtc: [] });

    await app.sendFrame({ dtc: [CRITICAL_DTC] });

    expect(getAlertChannels(app)).toEqual(['criticalFault', 'criticalFault']);
  });

  it('does not alert at a restart after 16 min of frames', async () => {
    await app.sendFrames(16 * 60, { dtc: [CRITICAL_DTC] });
    await app.restart();

    await app.sendFrame({ dtc: [CRITICAL_DTC] });

    expect(getAlertChannels(app)).toEqual(['criticalFault']);
  });
});
