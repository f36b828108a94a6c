import { tmpdir } from 'node:os';

import { replayRecording } from '../replayRecording';
import { buildDrive, buildFrame, formatTime, writeRecording } from './recordingFiles';

const YEAR_SEC = 365 * 86_400;

function replayLines(lines, lineEnding?) {
  return replayRecording(writeRecording(lines, lineEnding), null, jest.fn());
}

describe('report', () => {
  it('is empty for an empty recording', async () => {
    expect(await replayLines([])).toEqual({
      frameCount: 0,
      readingCount: 0,
      lastReading: null,
      trips: [],
      faults: [],
      alertCount: 0,
      pendingCount: 0,
    });
  });

  it('leaves each reading pending while offline', async () => {
    expect(await replayLines(buildDrive(11))).toMatchObject({
      frameCount: 11,
      readingCount: 3,
      pendingCount: 3,
      lastReading: { ts: '2026-05-02T10:00:10.000Z', speedKph: 72, fuelPct: null, synced: false },
    });
  });

  it('has the trip between startTrip and endTrip', async () => {
    const report = await replayLines([
      { timestamp: formatTime(0), action: 'startTrip' },
      ...buildDrive(21),
      { timestamp: formatTime(20), gpsFix: { lat: 41.2565, lon: -95.9345 } },
      { timestamp: formatTime(20), action: 'endTrip' },
    ]);

    expect(report.trips).toMatchObject([
      {
        state: 'ended',
        startedAt: '2026-05-02T10:00:00.000Z',
        endedAt: '2026-05-02T10:00:20.000Z',
        distanceKm: 0.4,
        durationSec: 20,
        pointCount: 1,
      },
    ]);
  });

  it('has the active trip as of the last frame', async () => {
    const report = await replayLines(buildDrive(44));

    expect(report.trips).toMatchObject([{ state: 'active', distanceKm: 0.86, durationSec: 43 }]);
  });

  it("has a fault's lastSeen as of the last frame", async () => {
    const dtc = [{ spn: 100, fmi: 1 }];

    const report = await replayLines([0, 1, 2].map((second) => buildFrame(second, { dtc })));

    expect(report.faults).toMatchObject([{ lastSeen: '2026-05-02T10:00:02.000Z' }]);
  });

  it("lists faults oldest first with the driver's text", async () => {
    const report = await replayLines([
      buildFrame(0, { dtc: [{ spn: 520999, fmi: 2 }] }),
      buildFrame(1, { dtc: [{ spn: 100, fmi: 1 }] }),
    ]);

    expect(report).toMatchObject({
      alertCount: 2,
      faults: [
        {
          title: 'Unrecognized engine fault',
          advice: 'Report this code to your fleet',
          clearedAt: null,
        },
        {
          title: 'Oil pressure is very low',
          severity: 'critical',
          firstSeen: '2026-05-02T10:00:01.000Z',
        },
      ],
    });
  });
});

describe('input', () => {
  it('joins chunks into a frame', async () => {
    const report = await replayLines([
      { timestamp: formatTime(0), chunk: '{"gw":"GW-44' },
      { timestamp: formatTime(0), chunk: '11","spd":5}' },
    ]);

    expect(report.lastReading.speedKph).toBe(5);
  });

  it('keeps the active trip across restartApp', async () => {
    const report = await replayLines([
      ...buildDrive(41),
      { timestamp: formatTime(41), action: 'restartApp' },
      buildFrame(50, { spd: 72, odo: 1_001 }),
      { timestamp: formatTime(50), action: 'endTrip' },
    ]);

    expect(report.trips).toMatchObject([{ distanceKm: 1, durationSec: 50 }]);
  });

  it.each([
    ['first', [{ timestamp: formatTime(0), action: 'restartApp' }, buildFrame(0)]],
    ['last', [buildFrame(0), { timestamp: formatTime(0), action: 'restartApp' }]],
  ])('accepts restartApp as the %s line', async (_position, lines) => {
    expect(await replayLines(lines)).toMatchObject({ frameCount: 1, readingCount: 1 });
  });

  it('fires deadlines on a line with only a timestamp', async () => {
    const report = await replayLines([
      { timestamp: formatTime(0), action: 'startTrip' },
      buildFrame(1, { rpm: 0 }),
      { timestamp: formatTime(1_000) },
    ]);

    expect(report.trips).toMatchObject([{ state: 'ended' }]);
  });

  it.each([6, 60, 61, 135, 20 * YEAR_SEC])('loses no frame after a gap of %d s', async (gapSec) => {
    const report = await replayLines([buildFrame(0), buildFrame(gapSec)]);

    expect(report.frameCount).toBe(2);
  });

  it('accepts a file saved on Windows', async () => {
    const lines = [`\uFEFF${JSON.stringify(buildFrame(0))}`, '', '  ', buildFrame(1), ''];

    expect((await replayLines(lines, '\r\n')).frameCount).toBe(2);
  });

  it.each([
    ['{"gw":', 'line 3: invalid JSON'],
    ['null', 'line 3: Invalid input: expected object'],
    [{ gw: 'GW-4411' }, 'line 3: ts: expected an ISO 8601 time'],
    [{ timestamp: '2026-05-02T10:00:09' }, 'line 3: timestamp: expected an ISO 8601 time'],
    [{ timestamp: formatTime(9), action: 'pause' }, 'line 3: action: Invalid option'],
    [{ timestamp: formatTime(9), gpsFix: { lat: 41 } }, 'line 3: gpsFix.lon: Invalid input'],
    [{ timestamp: formatTime(9), chunks: '' }, 'line 3: Unrecognized key: "chunks"'],
    [buildFrame(4), 'line 3: 2026-05-02T10:00:04.000Z is earlier than the previous'],
  ])('stops at the line %j', async (line, expectedMessage) => {
    await expect(replayLines([buildFrame(5), '', line])).rejects.toThrow(expectedMessage);
  });

  it.each([
    ['missing.jsonl', "no such file or directory, open 'missing.jsonl'"],
    [tmpdir(), 'is a directory'],
  ])('names the unreadable path %s', async (path, expectedMessage) => {
    await expect(replayRecording(path, null, jest.fn())).rejects.toThrow(expectedMessage);
  });
});
