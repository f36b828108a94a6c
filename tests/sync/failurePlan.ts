import * as fc from 'fast-check';

const DURATION_SEC = 600;
const OUTCOME_COUNT = 200;

/** How often each event happens in 600 s. `FailureScenario` applies them. */
const EVENT_WEIGHTS = {
  none: 545,
  drive: 6,
  idle: 2,
  startTrip: 4,
  endTrip: 3,
  toggleFault: 6,
  goOffline: 2,
  goOnline: 10,
  syncNow: 8,
  killApp: 2,
  killAppInSqlCall: 5,
  expireAccessToken: 4,
  expireSession: 1,
  signOut: 1,
  setClockBack: 1,
};

/** How often a request meets each outcome, out of 100. `FailingNetwork` applies them. */
const OUTCOME_WEIGHTS = {
  deliver: 48,
  delayResponse: 13,
  dropRequest: 6,
  loseResponse: 8,
  timeOut: 6,
  rateLimit: 4,
  serverError: 5,
  htmlPage: 5,
  killAppAfterCommit: 4,
  killServer: 1,
};

/** Each step has a `kind`, and a `size` from 1 to 14 for its delay, count or choice. */
function createStepsArbitrary(weights, stepCount) {
  const kinds = Object.entries(weights).map(([kind, weight]) => ({
    arbitrary: fc.constant(kind),
    weight,
  }));
  const step = fc.record({ kind: fc.oneof(...kinds), size: fc.integer({ min: 1, max: 14 }) });
  return fc.array(step, { minLength: stepCount, maxLength: stepCount });
}

/** Returns one event for each second of a drive, and the outcomes of its requests in order. */
export function buildFailurePlan(seed) {
  const plan = fc.record({
    events: createStepsArbitrary(EVENT_WEIGHTS, DURATION_SEC),
    outcomes: createStepsArbitrary(OUTCOME_WEIGHTS, OUTCOME_COUNT),
  });
  return fc.sample(plan, { seed, numRuns: 1, unbiased: true })[0];
}
