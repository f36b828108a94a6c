import fc from 'fast-check';

import { buildPosition, createStartedRecorder } from './TestRecorder';

const stretchArbitrary = fc.record({
  durationSec: fc.integer({ min: 1, max: 200 }),
  speedKph: fc.constantFrom(0, 3, 30, 72, 110),
  link: fc.constantFrom('up', 'up', 'noOdometer', 'down'),
  receiver: fc.constantFrom('exact', 'noisy', 'frozen', 'off'),
  source: fc.constantFrom('phone', 'gateway'),
});

function getOdometerKm(recorder, resolutionKm) {
  return 1_000 + Math.floor(recorder.traveledKm / resolutionKm) * resolutionKm;
}

function driveStretch(recorder, { durationSec, speedKph, link, receiver, source }, resolutionKm) {
  const startKm = recorder.traveledKm;
  const sendEvents = (elapsedSec) => {
    const noiseKm = receiver === 'noisy' ? (elapsedSec % 2) * 0.02 : 0;
    const reportedKm = receiver === 'frozen' ? startKm : recorder.traveledKm + noiseKm;
    const position = receiver === 'off' ? null : buildPosition(reportedKm);
    const odometerKm = link === 'up' ? getOdometerKm(recorder, resolutionKm) : undefined;
    if (link !== 'down') {
      recorder.sendFrame(
        { speedKph, rpm: 900, odometerKm },
        source === 'gateway' ? position : null,
      );
    }
    if (position && source === 'phone') recorder.sendFix(position);
  };
  recorder.advanceSeconds(durationSec, sendEvents, speedKph);
}

it('equals "now minus start" once a working odometer advances, whatever GPS reported', () => {
  const plainStretch = {
    durationSec: 60,
    speedKph: 72,
    link: 'up',
    receiver: 'off',
    source: 'phone',
  };
  const property = fc.property(
    fc.array(stretchArbitrary, { minLength: 3, maxLength: 8 }),
    fc.constantFrom(0.005, 0.125, 1),
    (stretches, resolutionKm) => {
      const recorder = createStartedRecorder();

      for (const stretch of [plainStretch, ...stretches, plainStretch]) {
        driveStretch(recorder, stretch, resolutionKm);
      }

      const { distanceKm, endOdometerKm } = recorder.activeTrip;
      expect(distanceKm).toBeCloseTo(endOdometerKm - 1_000, 2);
    },
  );

  fc.assert(property, { seed: 4411, numRuns: 50 });
});
