const COUNTER_DIGITS = 3;
const IDS_PER_PREFIX = 16 ** COUNTER_DIGITS;

/**
 * Returns a source of UUIDs that share 110 random bits and end in a counter. Unlike fully random
 * ones, they compress in an upload and are adjacent in an index.
 */
export function createUuidSequence(createRandomUuid: () => string): () => string {
  let prefix = '';
  let counter = 0;

  return () => {
    if (counter === 0) prefix = createRandomUuid().slice(0, -COUNTER_DIGITS);
    const uuid = prefix + counter.toString(16).padStart(COUNTER_DIGITS, '0');
    counter = (counter + 1) % IDS_PER_PREFIX;
    return uuid;
  };
}
