import { createStartedRecorder } from './TestRecorder';

it('splits the duration by activity', () => {
  const recorder = createStartedRecorder().driveTruck(100).driveTruck(40, { speedKph: 0 });

  recorder.driveTruck(60, { speedKph: 0, getMetrics: () => ({ rpm: 0 }) });

  expect(recorder.activeTrip).toMatchObject({ durationSec: 200, movingSec: 100, idlingSec: 40 });
});

it('does not count the silence of a parked truck as idling', () => {
  const recorder = createStartedRecorder().driveTruck(11, { speedKph: 0 }).advanceSeconds(600);

  expect(recorder.driveTruck(1, { speedKph: 0 }).activeTrip.idlingSec).toBe(10);
});

it.each([true, false])('counts a link outage on the highway as moving (fixes: %s)', (hasFixes) => {
  const recorder = createStartedRecorder()
    .driveTruck(10, { hasFixes })
    .driveTruck(590, { hasLink: false, hasFixes });

  expect(recorder.driveTruck(1).activeTrip.movingSec).toBe(600);
});

it('counts only part of an hour-long outage in which the truck covered 1 km', () => {
  const recorder = createStartedRecorder().driveTruck(1).advanceSeconds(3_600);

  expect(recorder.sendFrame({ speedKph: 0, odometerKm: 1_001 }).activeTrip.movingSec).toBe(120);
});

it('keeps the highest speed', () => {
  expect(
    createStartedRecorder().driveTruck(5, { speedKph: 104.5 }).driveTruck(5).activeTrip.topSpeedKph,
  ).toBe(104.5);
});
