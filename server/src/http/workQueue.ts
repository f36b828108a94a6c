import pLimit from 'p-limit';

import { createUnavailableError } from './errors';

const MAX_WAITING_COUNT = 500;

type Enqueue = <Result>(operation: () => Promise<Result>) => Promise<Result>;

/** Runs `concurrency` operations at a time, in order. Refuses with a 503 error when 500 wait. */
export function createWorkQueue(operationsName: string, concurrency: number): Enqueue {
  const queue = pLimit(concurrency);
  return async (operation) => {
    if (queue.pendingCount >= MAX_WAITING_COUNT) {
      throw createUnavailableError(`${MAX_WAITING_COUNT} ${operationsName} are already waiting`);
    }
    return queue(operation);
  };
}
