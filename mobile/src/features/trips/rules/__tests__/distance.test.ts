import { buildPosition, createStartedRecorder, omitOdometer, START_TIME_MS } from './TestRecorder';

it.each([
  ['adds forward steps', [1_000, 1_000.02, 1_000.05], 0.05],
  ['ignores a step back of under 1 km', [1_000, 1_000.02, 999.5, 1_000.04], 0.04],
  [
    'skips one value that is 400,000 km too high',
    [1_000, 1_000.02, 401_000, 1_000.06, 1_000.08],
    0.04,
  ],
  ['continues from a reset value', [1_000, 1_000.02, 12, 12.02], 0.04],
  ['accepts a step of 200 km/h plus 1 km', [1_000, 1_001.055], 1.055],
  ['skips a step beyond 200 km/h plus 1 km', [1_000, 1_001.06], 0],
])('the odometer distance %s', (_title, values, expectedKm) => {
  const getMetrics = (elapsedSec) => ({ odometerKm: values[elapsedSec] });

  expect(
    createStartedRecorder().driveTruck(values.length, { getMetrics }).activeTrip.distanceKm,
  ).toBe(expectedKm);
});

it.each([
  ['first', [401_000, 1_000, 1_000.02]],
  ['last', [1_000, 1_000.02, 401_000]],
])('keeps an outlier in the %s frame out of the odometer range', (_title, values) => {
  const getMetrics = (elapsedSec) => ({ odometerKm: values[elapsedSec] });

  const recorder = createStartedRecorder().driveTruck(values.length, { getMetrics });

  expect(recorder.activeTrip).toMatchObject({ startOdometerKm: 1_000, endOdometerKm: 1_000.02 });
});

it('adds no GPS noise to a coarse odometer in slow traffic', () => {
  const recorder = createStartedRecorder();
  const sendEvents = (elapsedSec) =>
    recorder
      .sendFrame({ speedKph: 5, odometerKm: 1_000 })
      .sendFix(buildPosition(recorder.traveledKm + (elapsedSec % 2) * 0.005));

  recorder.advanceSeconds(720, sendEvents, 5).sendFrame({ speedKph: 5, odometerKm: 1_001 });

  expect(recorder.activeTrip.distanceKm).toBe(1);
});

it('counts a tunnel once if the receiver repeats its last position inside', () => {
  const recorder = createStartedRecorder();
  const sendEvents = () =>
    recorder.sendFrame({ speedKph: 72, odometerKm: 1_000 + recorder.traveledKm }, buildPosition(0));

  recorder.advanceSeconds(200, sendEvents, 72).sendFrame({ speedKph: 72 }, buildPosition(4));

  expect(recorder.activeTrip.distanceKm).toBe(3.98);
});

it('counts a stretch without fixes once if it ends with a long stop', () => {
  const recorder = createStartedRecorder()
    .sendFix()
    .driveTruck(100)
    .driveTruck(600, { speedKph: 0 });

  recorder.driveTruck(1, { hasFixes: true });

  expect(recorder.activeTrip.distanceKm).toBe(2);
});

it('skips an odometer jump that follows an hour of idling', () => {
  const recorder = createStartedRecorder().driveTruck(3_600, { speedKph: 0 });

  expect(recorder.sendFrame({ speedKph: 0, odometerKm: 1_100 }).activeTrip.distanceKm).toBe(0);
});

it.each([0.125, 1])('adds no GPS distance to an odometer with steps of %d km', (stepKm) => {
  const getMetrics = (_elapsedSec, { odometerKm }) => ({
    odometerKm: Math.floor(odometerKm / stepKm) * stepKm,
  });

  const recorder = createStartedRecorder().driveTruck(517, {
    speedKph: 70,
    getMetrics,
    hasFixes: true,
  });

  expect(recorder.activeTrip).toMatchObject({ distanceKm: 10, distanceSource: 'odometer' });
});

it('measures a trip with no odometer by GPS', () => {
  const recorder = createStartedRecorder().driveTruck(26, {
    getMetrics: omitOdometer,
    hasFixes: true,
  });

  expect(recorder.activeTrip).toMatchObject({
    distanceKm: 0.5,
    distanceSource: 'gps',
    startOdometerKm: null,
  });
});

it('keeps the GPS distance from before the first odometer value', () => {
  const recorder = createStartedRecorder()
    .driveTruck(26, { hasLink: false, hasFixes: true })
    .driveTruck(51);

  expect(recorder.activeTrip).toMatchObject({ distanceKm: 1.5, distanceSource: 'mixed' });
});

describe('in a link outage', () => {
  function driveIntoOutage(outageSec) {
    return createStartedRecorder()
      .driveTruck(51, { hasFixes: true })
      .driveTruck(outageSec, { hasLink: false, hasFixes: true });
  }

  it('counts no GPS distance of under 1 km', () => {
    expect(driveIntoOutage(45).activeTrip.distanceKm).toBe(1);
  });

  it('counts GPS distance of over 1 km', () => {
    expect(driveIntoOutage(100).activeTrip.distanceKm).toBeCloseTo(3, 2);
  });

  it('replaces the GPS distance once the odometer covers the same stretch', () => {
    const recorder = driveIntoOutage(1_000).sendFrame({ speedKph: 72, odometerKm: 1_020.8 });

    expect(recorder.activeTrip).toMatchObject({ distanceKm: 20.8, distanceSource: 'odometer' });
  });

  it('replaces the GPS distance of a phone that left the truck', () => {
    const recorder = driveIntoOutage(1_000).sendFrame({ speedKph: 0, odometerKm: 1_001.1 });

    expect(recorder.activeTrip).toMatchObject({ distanceKm: 1.1, distanceSource: 'odometer' });
  });

  it('keeps the GPS distance if the odometer was reset meanwhile', () => {
    const getMetrics = (elapsedSec) => ({ odometerKm: 12 + elapsedSec * 0.02 });

    const recorder = driveIntoOutage(1_000).driveTruck(2, { getMetrics, hasFixes: true });

    expect(recorder.activeTrip.distanceKm).toBeCloseTo(21.04, 1);
  });

  it('adds nothing for fixes that arrive after the odometer has covered them', () => {
    const recorder = createStartedRecorder()
      .driveTruck(1)
      .driveTruck(199, { hasLink: false })
      .driveTruck(1);

    for (let elapsedSec = 0; elapsedSec < 200; elapsedSec += 1) {
      recorder.traveledKm = elapsedSec * 0.02;
      recorder.sendFix({ timestampMs: START_TIME_MS + elapsedSec * 1_000, speedKph: 72 });
    }

    expect(
      recorder.driveTruck(1, { getMetrics: () => ({ odometerKm: 1_004.02 }) }).activeTrip
        .distanceKm,
    ).toBe(4.02);
  });
});

describe('with an odometer that was stuck for 4 km', () => {
  const STUCK_ODOMETER = { getMetrics: () => ({ odometerKm: 1_000 }) };

  it('keeps the GPS distance if it resumes from the stuck value', () => {
    const recorder = createStartedRecorder().driveTruck(201, { ...STUCK_ODOMETER, hasFixes: true });

    recorder.sendFrame({ speedKph: 72, odometerKm: 1_000.02 });

    expect(recorder.activeTrip).toMatchObject({ distanceKm: 4, distanceSource: 'mixed' });
  });

  it.each([true, false])('counts the stretch once if it catches up (fixes: %s)', (hasFixes) => {
    const recorder = createStartedRecorder()
      .driveTruck(200, { ...STUCK_ODOMETER, hasFixes })
      .driveTruck(1);

    expect(recorder.activeTrip).toMatchObject({ distanceKm: 4, distanceSource: 'odometer' });
  });
});
