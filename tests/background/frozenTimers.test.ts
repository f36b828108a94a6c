import { TestApp } from '@tests/support/TestApp';

import { CRITICAL_DTC } from '@/features/faults/__tests__/faultFixtures';
import { selectActiveTrip } from '@/features/trips/tripsSlice';
import { HOUR_MS } from '@/lib/time';

const DRIVING_FRAME = { spd: 60, rpm: 1400, dtc: [] };

let app;

/** Moves the clock without firing a timer, as in a suspended app. */
function skipTime(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
}

async function sendFramesWithoutTimers(frameCount, fields) {
  for (let index = 0; index < frameCount; index += 1) {
    await app.sendFrame(fields);
    skipTime(1_000);
  }
}

function getUploadedPayloads(entity) {
  return app.server.batches
    .flatMap(({ items }) => items)
    .filter((item) => item.entity === entity)
    .map(({ payload }) => payload);
}

describe.each([
  { platform: 'android', silentHours: 0, connection: 'open' },
  { platform: 'android', silentHours: 34, connection: 'open' },
  { platform: 'ios', silentHours: 0, connection: 'open' },
  { platform: 'ios', silentHours: 34, connection: 'open' },
  { platform: 'ios', silentHours: 34, connection: 'dropped' },
])(
  'on $platform with location denied, after $silentHours h with the connection $connection, frames alone',
  ({ platform, silentHours, connection }) => {
    beforeEach(async () => {
      app = new TestApp();
      const { device, gateway, location } = app.services;
      device.platform = platform;
      gateway.holdsAttempts = true;
      location.foregroundPermission.status = 'denied';
      location.backgroundPermission.status = 'denied';
      await app.start();
      await app.sendFrames(5, { spd: 0, rpm: 650, dtc: [] });
      device.isForeground.emit(false);

      if (connection === 'dropped') gateway.setPowered(false);
      skipTime(silentHours * HOUR_MS);
      if (connection === 'dropped') gateway.setPowered(true);
    });

    it('start a trip', async () => {
      await sendFramesWithoutTimers(35, DRIVING_FRAME);

      expect(app.selectState(selectActiveTrip)).toMatchObject({ state: 'active' });
    });

    it('store a reading every 5 s', async () => {
      await sendFramesWithoutTimers(35, DRIVING_FRAME);

      expect(app.getRows('SELECT id FROM readings WHERE speedKph = 60')).toHaveLength(7);
    });

    it('alert on a critical fault', async () => {
      await sendFramesWithoutTimers(1, { ...DRIVING_FRAME, dtc: [CRITICAL_DTC] });

      expect(app.services.notifications.shown.value).toMatchObject([{ channel: 'criticalFault' }]);
    });

    it('upload a fault', async () => {
      await sendFramesWithoutTimers(2, { ...DRIVING_FRAME, dtc: [CRITICAL_DTC] });

      expect(getUploadedPayloads('fault')).toMatchObject([{ spn: 100, fmi: 1 }]);
    });

    it('upload readings', async () => {
      await sendFramesWithoutTimers(35, { spd: 0, rpm: 700 });

      expect(getUploadedPayloads('reading')).toContainEqual(expect.objectContaining({ rpm: 700 }));
    });
  },
);
