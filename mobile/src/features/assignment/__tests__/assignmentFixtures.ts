import { DRIVER_WITH_TRUCK } from '@dev/seedData';

import { assignmentCheckRequested, profileReceived, selectProfile } from '../assignmentSlice';

/** Assigns `truck`, or none for null, on the server, and makes the app read it. */
export async function assignTruck(app, truck) {
  app.server.trucksByDriverId.set(DRIVER_WITH_TRUCK.id, truck);
  await app.dispatch(assignmentCheckRequested());
}

/** Gives the app a profile with `truck` without a request, so it also works offline. */
export async function dispatchAssignment(app, truck) {
  await app.dispatch(profileReceived({ ...app.selectState(selectProfile), truck }));
}
