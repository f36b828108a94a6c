import fc from 'fast-check';

import { INITIAL_DASHBOARD_STATE, sampleDashboard } from '../dashboardSampling';
import { addFrameSamples } from '../samples';

function buildFrames(count, metrics) {
  return Array(count).fill(metrics);
}

/** Samples one frame a second, and returns the severity on `metric`'s tile after each. */
function getSeverities(metric, frames) {
  let state = INITIAL_DASHBOARD_STATE;
  let samples = {};
  let nowMs = 0;
  return frames.map(({ delayMs = 1_000, ...metrics }) => {
    nowMs += delayMs;
    samples = addFrameSamples(samples, { metrics, receivedAtMs: nowMs });
    state = sampleDashboard(state, samples, nowMs);
    return state.gauges[metric].warning?.severity ?? null;
  });
}

it.each([
  ['fuelPct', 16, null],
  ['fuelPct', 15, 'warning'],
  ['fuelPct', 5, 'danger'],
  ['defPct', 13, null],
  ['defPct', 12, 'warning'],
  ['defPct', 5, 'danger'],
  ['coolantC', 102, null],
  ['coolantC', 103, 'warning'],
  ['coolantC', 108, 'danger'],
  ['oilTempC', 121, null],
  ['oilTempC', 122, 'warning'],
  ['oilTempC', 133, 'danger'],
  ['oilKpa', 100, null],
  ['oilKpa', 96, 'warning'],
  ['oilKpa', 48, 'danger'],
  ['airBrakeKpa', 414, null],
  ['airBrakeKpa', 413, 'danger'],
])('rates a steady %s of %d on the road as %s', (metric, value, expected) => {
  const frames = buildFrames(31, { speedKph: 80, rpm: 1_400, [metric]: value });

  expect(getSeverities(metric, frames).at(-1)).toBe(expected);
});

it('raises a warning only after its hold time', () => {
  const severities = getSeverities('coolantC', buildFrames(6, { coolantC: 104 }));

  expect(severities).toEqual([null, null, null, null, null, 'warning']);
});

it('clears a warning only after its hold time', () => {
  const frames = [...buildFrames(6, { coolantC: 104 }), ...buildFrames(6, { coolantC: 100 })];

  expect(getSeverities('coolantC', frames).slice(-2)).toEqual(['warning', null]);
});

it('clears low fuel 5 s after a fill-up', () => {
  const frames = [...buildFrames(31, { fuelPct: 10 }), ...buildFrames(6, { fuelPct: 90 })];

  expect(getSeverities('fuelPct', frames).slice(-2)).toEqual(['warning', null]);
});

it('keeps a warning through any noise around its threshold', () => {
  const noise = fc.array(fc.record({ coolantC: fc.integer({ min: 101, max: 105 }) }), {
    minLength: 60,
  });

  fc.assert(
    fc.property(noise, (frames) => {
      const severities = getSeverities('coolantC', [
        ...buildFrames(6, { coolantC: 103 }),
        ...frames,
      ]);

      expect(new Set(severities.slice(5))).toEqual(new Set(['warning']));
    }),
    { seed: 1 },
  );
});

it('drops a warning when its value becomes stale', () => {
  const frames = [...buildFrames(6, { coolantC: 110 }), ...buildFrames(11, {})];

  expect(getSeverities('coolantC', frames).slice(-2)).toEqual(['danger', null]);
});

it('drops the oil pressure warning when the engine stops', () => {
  const frames = [...buildFrames(6, { rpm: 650, oilKpa: 20 }), { rpm: 0, oilKpa: 0 }];

  expect(getSeverities('oilKpa', frames).slice(-2)).toEqual(['danger', null]);
});

it('warns of air that a parked truck has not built in 30 s', () => {
  const frames = buildFrames(31, { speedKph: 0, rpm: 650, airBrakeKpa: 392 });

  expect(getSeverities('airBrakeKpa', frames).slice(-2)).toEqual([null, 'warning']);
});

it('keeps the low air warning after the truck pulls over', () => {
  const frames = [
    ...buildFrames(3, { speedKph: 80, rpm: 1_400, airBrakeKpa: 380 }),
    ...buildFrames(10, { speedKph: 0, rpm: 0, airBrakeKpa: 380 }),
  ];

  expect(getSeverities('airBrakeKpa', frames).at(-1)).toBe('danger');
});

it.each([
  [
    'fuel that settles 25 s after key-on',
    'fuelPct',
    [...buildFrames(25, { fuelPct: 1.2 }), ...buildFrames(10, { fuelPct: 70 })],
  ],
  [
    'DEF of 0% at key-on',
    'defPct',
    [...buildFrames(2, { defPct: 0 }), ...buildFrames(10, { defPct: 62 })],
  ],
  ['oil pressure with the engine off', 'oilKpa', buildFrames(60, { rpm: 0, oilKpa: 4 })],
  ['oil pressure with no RPM', 'oilKpa', buildFrames(60, { oilKpa: 4 })],
  [
    'oil pressure just after a start',
    'oilKpa',
    [...buildFrames(2, { rpm: 700, oilKpa: 8 }), ...buildFrames(10, { rpm: 650, oilKpa: 540 })],
  ],
  [
    'low air before the engine starts',
    'airBrakeKpa',
    buildFrames(60, { speedKph: 0, rpm: 0, airBrakeKpa: 392 }),
  ],
  ['one bad sample followed by silence', 'coolantC', [{ coolantC: 150 }, ...buildFrames(15, {})]],
  [
    'two bad samples around a suspension',
    'defPct',
    [{ defPct: 0 }, { defPct: 0, delayMs: 3_600_000 }],
  ],
])('raises nothing for %s', (_description, metric, frames) => {
  expect(new Set(getSeverities(metric, frames))).toEqual(new Set([null]));
});
