import { gzipSync } from 'node:zlib';

import { buildReading } from '../../__tests__/support/builders';
import { sendRequest } from '../../__tests__/support/testApp';
import { createFleetWithDriver } from '../../__tests__/support/testFleet';

const MEBIBYTE = 1_048_576;
const GZIP = { 'Content-Encoding': 'gzip' };

let token;

beforeAll(async () => {
  token = (await createFleetWithDriver()).driver.accessToken;
});

function buildBatchText(itemCount) {
  return JSON.stringify({ items: Array.from({ length: itemCount }, () => buildReading()) });
}

function postBatch(rawBody, headers = {}) {
  return sendRequest('POST', '/sync/batch', { token, rawBody, headers });
}

it.each([
  ['200 items', buildBatchText(200), {}, 200],
  ['a gzip body', gzipSync(buildBatchText(3)), GZIP, 3],
  ['a body of exactly 1 MiB', buildBatchText(1).padEnd(MEBIBYTE), {}, 1],
  [
    'a gzip body that expands to exactly 1 MiB',
    gzipSync(buildBatchText(1).padEnd(MEBIBYTE)),
    GZIP,
    1,
  ],
  ['a body with a byte order mark', `\ufeff${buildBatchText(1)}`, {}, 1],
])('accepts %s', async (_, body, headers, acceptedCount) => {
  const response = await postBatch(body, headers);

  expect(response.body.accepted).toHaveLength(acceptedCount);
});

it.each([
  ['201 items', buildBatchText(201), {}, 400, 'items: Too big'],
  ['a body with no items', '{}', {}, 400, 'items: '],
  ['a body that is no object', '[]', {}, 400, 'body: '],
  ['malformed JSON', '{"items":[', {}, 400, 'Malformed JSON'],
  ['a chunked body over 1 MiB', ' '.repeat(MEBIBYTE + 1), {}, 413, 'at most 1048576 bytes'],
  [
    'a Content-Length over 1 MiB',
    '{}',
    { 'Content-Length': '1048577' },
    413,
    'at most 1048576 bytes',
  ],
  [
    'gzip that expands past 1 MiB',
    gzipSync(Buffer.alloc(MEBIBYTE + 1)),
    GZIP,
    413,
    'after decompression',
  ],
  ['truncated gzip', gzipSync(buildBatchText(3)).subarray(0, -12), GZIP, 400, 'must be valid gzip'],
  ['plain JSON labelled as gzip', buildBatchText(1), GZIP, 400, 'must be valid gzip'],
  ['another encoding', buildBatchText(1), { 'Content-Encoding': 'br' }, 415, 'got "br"'],
])('refuses %s', async (_, body, headers, status, message) => {
  const response = await postBatch(body, headers);

  expect(response.status).toBe(status);
  expect(response.body.error.message).toContain(message);
});

it('rejects an item that is nested 100,000 deep alone', async () => {
  const nestedItem = '['.repeat(100_000) + ']'.repeat(100_000);
  const reading = buildReading();

  const { body } = await postBatch(`{"items":[${nestedItem},${JSON.stringify(reading)}]}`);

  expect(body).toMatchObject({ accepted: [reading.id], rejected: [{ code: 'invalid_item' }] });
});
