import { assignmentCheckRequested } from '@/features/assignment/assignmentSlice';

/** Ends the session on the server. The app finds out at its next request. */
export function revokeTokens(app) {
  app.server.accessTokens.clear();
  app.server.refreshTokens.clear();
}

export async function expireSession(app) {
  revokeTokens(app);
  await app.dispatch(assignmentCheckRequested());
}
