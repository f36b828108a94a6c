import { setImmediate } from 'node:timers/promises';

import { hash } from '@node-rs/argon2';

import { hashPassword } from '../passwords';

jest.mock('@node-rs/argon2', () => ({ hash: jest.fn() }));

function hashPasswords(count: number) {
  return Promise.allSettled(Array.from({ length: count }, () => hashPassword('password')));
}

it('runs at most two hashes at once', async () => {
  let runningCount = 0;
  let maxRunningCount = 0;
  jest.mocked(hash).mockImplementation(async () => {
    runningCount += 1;
    maxRunningCount = Math.max(maxRunningCount, runningCount);
    await setImmediate();
    runningCount -= 1;
    return 'hash';
  });

  await hashPasswords(10);

  expect(maxRunningCount).toBe(2);
});

it('refuses a hash with 503 when 500 are waiting', async () => {
  const results = await hashPasswords(503);

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { status: 503 } },
  ]);
});
