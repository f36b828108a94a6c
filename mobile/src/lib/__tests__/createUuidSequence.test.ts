import { randomUUID } from 'node:crypto';

import { createUuidSequence } from '../createUuidSequence';

it('counts in the last three digits of a random UUID', () => {
  const createUuid = createUuidSequence(() => '0b3961ed-c701-4519-a623-e4e2f14144c5');

  expect([createUuid(), createUuid()]).toEqual([
    '0b3961ed-c701-4519-a623-e4e2f1414000',
    '0b3961ed-c701-4519-a623-e4e2f1414001',
  ]);
});

it('repeats no id when the counter wraps', () => {
  const ids = Array.from({ length: 10_000 }, createUuidSequence(randomUUID));

  expect(new Set(ids).size).toBe(10_000);
});
