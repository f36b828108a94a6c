import { METRIC_NAMES, METRIC_RANGES } from '@cabsight/contract';

import { createTruckState, stepTruck } from '../truckSimulation';

function simulateStates(initialState, mode, durationSec) {
  const states = [initialState];
  while (states.length <= durationSec) states.push(stepTruck(states.at(-1), mode));
  return states;
}

function simulateDrive(durationSec, seed = 1) {
  return simulateStates(createTruckState(seed), 'drive', durationSec).at(-1);
}

function isPlausible({ metrics }) {
  return METRIC_NAMES.every(
    (name) => metrics[name] >= METRIC_RANGES[name].min && metrics[name] <= METRIC_RANGES[name].max,
  );
}

it('repeats a drive for the same seed', () => {
  expect(simulateDrive(300, 7)).toEqual(simulateDrive(300, 7));
});

it('takes another route for another seed', () => {
  expect(simulateDrive(300, 7).position).not.toEqual(simulateDrive(300, 8).position);
});

it.each(['drive', 'idle', 'engineOff'])('stays plausible for a day in mode %s', (mode) => {
  const states = simulateStates(createTruckState(), mode, 86_400);

  expect(states.find((state) => !isPlausible(state))).toBeUndefined();
});

it('passes 60 km/h within 30 s', () => {
  expect(simulateDrive(30).metrics.speedKph).toBeGreaterThan(60);
});

it('stays in place while idling', () => {
  const state = simulateStates(createTruckState(), 'idle', 60).at(-1);

  expect(state).toMatchObject({
    position: { lat: 41.2103, lon: -96.0972 },
    metrics: { odometerKm: 412_305.4 },
  });
});

it('stops the truck before the engine', () => {
  const states = simulateStates(simulateDrive(120), 'engineOff', 20);

  expect(states.find(({ metrics }) => metrics.rpm === 0).metrics.speedKph).toBe(0);
});
