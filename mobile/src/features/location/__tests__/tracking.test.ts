import { signOutRequested } from '@/features/auth/authSlice';
import { driveTruck, startOfflineApp } from '@/features/trips/__tests__/tripFixtures';
import { tripEndRequested, tripStartRequested } from '@/features/trips/tripsSlice';

function getResources({ services }) {
  return { isTracking: services.location.isTracking, isAwake: services.device.isKeepAwakeEnabled };
}

it('holds no resource before a trip has started', async () => {
  const app = await startOfflineApp();

  await driveTruck(app, 29);

  expect(getResources(app)).toEqual({ isTracking: false, isAwake: false });
});

it('holds its resources during a trip', async () => {
  const app = await startOfflineApp();

  await app.dispatch(tripStartRequested());

  expect(getResources(app)).toEqual({ isTracking: true, isAwake: true });
});

it.each([
  ['End trip', tripEndRequested],
  ['sign-out', signOutRequested],
])('releases its resources at %s', async (_title, createAction) => {
  const app = await startOfflineApp();
  await app.dispatch(tripStartRequested());

  await app.dispatch(createAction());

  expect(getResources(app)).toEqual({ isTracking: false, isAwake: false });
});

it('does not interrupt the tracking of a restored trip', async () => {
  const app = await startOfflineApp();
  await app.dispatch(tripStartRequested());
  app.kill();
  const stopTracking = jest.spyOn(app.services.location, 'stopTracking');

  await app.start();

  expect(stopTracking).not.toHaveBeenCalled();
  expect(app.services.location.isTracking).toBe(true);
});

it('retries a start that failed', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const app = await startOfflineApp();
  jest.spyOn(app.services.location, 'startTracking').mockRejectedValueOnce(new Error('Refused'));
  await app.dispatch(tripStartRequested());

  await app.advanceTime(15_000);

  expect(app.services.location.isTracking).toBe(true);
});
