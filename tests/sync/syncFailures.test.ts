import { setUpTestServer } from '../support/TestServer';
import {
  deleteServerRecords,
  getPhoneRecords,
  getServerRecords,
  getUnsyncedIds,
} from './compareRecords';
import { FailureScenario } from './FailureScenario';

function parseSeeds(text) {
  const [, first, last = first] = /^\s*(\d+)\s*(?:-\s*(\d+)\s*)?$/.exec(text) ?? [];
  const seeds = Array.from({ length: last - first + 1 }, (_, index) => Number(first) + index);
  if (seeds.length > 0) return seeds;
  throw new Error(`SYNC_SEEDS must be a seed or a range such as 1-1000, got "${text}"`);
}

const server = setUpTestServer();

// A failed logout is the only error that the app is expected to log.
beforeEach(() => {
  const reportError = console.error;
  console.error = (message, ...values) => {
    if (!message.startsWith('POST /auth/logout failed')) reportError(message, ...values);
  };
});

it.each(parseSeeds(process.env.SYNC_SEEDS || '1-5'))(
  'leaves PostgreSQL equal to SQLite with seed %i',
  async (seed) => {
    await deleteServerRecords(server);
    const scenario = new FailureScenario(server, seed);

    await scenario.driveWithFailures();
    await scenario.waitForRecovery();

    const phoneRecords = getPhoneRecords(scenario.app);
    expect(phoneRecords.readings).not.toEqual([]);
    expect(getUnsyncedIds(scenario.app)).toEqual([]);
    expect(await getServerRecords(server)).toEqual(phoneRecords);
  },
);
