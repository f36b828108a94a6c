import { driveTruck, startOfflineApp } from '@/features/trips/__tests__/tripFixtures';
import { tripEndRequested, tripStartRequested } from '@/features/trips/tripsSlice';

import { explanationAnswered, selectIsExplanationVisible } from '../locationSlice';

const IDLE_FRAME = { spd: 0, rpm: 650 };

let app;
let permission;

beforeEach(async () => {
  app = await startOfflineApp();
  permission = app.services.location.backgroundPermission;
  permission.status = 'undetermined';
});

function isExplanationVisible() {
  return app.selectState(selectIsExplanationVisible);
}

it('explains nothing before a trip', async () => {
  await app.sendFrames(5, IDLE_FRAME);

  expect(isExplanationVisible()).toBe(false);
});

it('explains at Start trip, before any system prompt', async () => {
  await app.dispatch(tripStartRequested());

  expect([isExplanationVisible(), permission.requestCount]).toEqual([true, 0]);
});

it.each([
  [true, 1],
  [false, 0],
])('with isAccepted %s shows %d system prompts', async (isAccepted, expectedCount) => {
  await app.dispatch(tripStartRequested());

  await app.dispatch(explanationAnswered({ isAccepted }));

  expect(permission.requestCount).toBe(expectedCount);
});

it.each([true, false])('with isAccepted %s hides the explanation', async (isAccepted) => {
  await app.dispatch(tripStartRequested());

  await app.dispatch(explanationAnswered({ isAccepted }));

  expect(isExplanationVisible()).toBe(false);
});

it('explains nothing if location is denied', async () => {
  app.services.location.foregroundPermission.status = 'denied';

  await app.dispatch(tripStartRequested());

  expect(isExplanationVisible()).toBe(false);
});

it.each([
  [false, 6, false],
  [false, 7, true],
  [true, 7, false],
])(
  'after isAccepted %s, %d days later explains again: %s',
  async (isAccepted, dayCount, expected) => {
    await app.dispatch(tripStartRequested());
    await app.dispatch(explanationAnswered({ isAccepted }));
    await app.dispatch(tripEndRequested());
    permission.status = 'undetermined';

    jest.setSystemTime(Date.now() + dayCount * 86_400_000);
    await app.dispatch(tripStartRequested());

    expect(isExplanationVisible()).toBe(expected);
  },
);

describe('on an automatic trip', () => {
  beforeEach(() => driveTruck(app, 35));

  it('explains nothing while the truck moves', () => {
    expect(isExplanationVisible()).toBe(false);
  });

  it('explains once the truck has stopped', async () => {
    await app.sendFrames(1, IDLE_FRAME);

    expect(isExplanationVisible()).toBe(true);
  });

  it('explains nothing in the background', async () => {
    app.services.device.isForeground.emit(false);

    await app.sendFrames(5, IDLE_FRAME);

    expect(isExplanationVisible()).toBe(false);
  });

  it('explains on return to the foreground', async () => {
    app.services.device.isForeground.emit(false);
    await app.sendFrames(5, IDLE_FRAME);

    app.services.device.isForeground.emit(true);
    await app.sendFrames(1, IDLE_FRAME);

    expect(isExplanationVisible()).toBe(true);
  });

  it.each([
    ['the truck drives off', () => driveTruck(app, 1)],
    ['the trip ends', () => app.dispatch(tripEndRequested())],
  ])('hides the explanation when %s', async (_title, changeTrip) => {
    await app.sendFrames(1, IDLE_FRAME);

    await changeTrip();

    expect(isExplanationVisible()).toBe(false);
  });
});
