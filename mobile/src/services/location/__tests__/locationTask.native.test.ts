import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { watchTaskFixes } from '../locationTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const [[, runTask]] = jest.mocked(defineTask).mock.calls;

function buildLocation(timestamp, coords = {}) {
  return { timestamp, coords: { latitude: 41, longitude: -96, accuracy: 5, speed: 20, ...coords } };
}

function deliverLocations(locations) {
  const fixes = [];
  const unsubscribe = watchTaskFixes((fix) => fixes.push(fix));
  runTask({ data: { locations }, error: null, executionInfo: null });
  unsubscribe();
  return fixes;
}

it('leaves one event pending on Android only, which keeps a relaunched app running', async () => {
  let runNewTask;
  jest.isolateModules(() => {
    jest.requireActual('../locationTask');
    runNewTask = jest.requireMock('expo-task-manager').defineTask.mock.lastCall[1];
  });
  const finishedEvents = [];

  runNewTask({ data: { locations: [] } }).then(() => finishedEvents.push('first'));
  await runNewTask({ data: { locations: [] } }).then(() => finishedEvents.push('second'));

  expect(finishedEvents).toEqual(
    Platform.select({ android: ['second'], ios: ['first', 'second'] }),
  );
});

it('rounds a timestamp to whole milliseconds', () => {
  expect(deliverLocations([buildLocation(1_000.6)])[0].timestampMs).toBe(1_001);
});

it('converts a location to a fix in km/h', () => {
  expect(deliverLocations([buildLocation(1_001)])).toEqual([
    { lat: 41, lon: -96, timestampMs: 1_001, accuracyM: 5, speedKph: 72 },
  ]);
});

it('reports a speed of -1 as unknown', () => {
  expect(deliverLocations([buildLocation(0, { speed: -1 })])[0].speedKph).toBeNull();
});

it('reports a negative accuracy as unusable', () => {
  expect(deliverLocations([buildLocation(0, { accuracy: -1 })])[0].accuracyM).toBe(Infinity);
});

it('reports a batch oldest first', () => {
  const fixes = deliverLocations([buildLocation(2_000), buildLocation(1_000)]);

  expect(fixes.map((fix) => fix.timestampMs)).toEqual([1_000, 2_000]);
});

it('logs a task error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();

  await runTask({ data: null, error: { code: 1, message: 'Denied' }, executionInfo: null });

  expect(consoleError).toHaveBeenCalledWith('The location task failed with code 1:', 'Denied');
});
