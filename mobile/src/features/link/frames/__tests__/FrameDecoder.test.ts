import fc from 'fast-check';

import { FrameDecoder } from '../FrameDecoder';

fc.configureGlobal({ seed: 4411, numRuns: 300 });

const FRAME = { gw: 'GW-4411', spd: 82.5, dtc: [{ spn: 3251, fmi: 0, sa: 0, oc: 2 }] };
const FRAME_TEXT = JSON.stringify(FRAME);

/** Decodes `input` in chunks whose sizes cycle through `chunkSizes`. */
function decodeChunks(input, chunkSizes = [20], decoder = new FrameDecoder()) {
  const bytes = Buffer.from(input);
  const objects = [];
  for (let offset = 0, index = 0; offset < bytes.length; index += 1) {
    const chunkSize = chunkSizes[index % chunkSizes.length];
    objects.push(...decoder.decodeBytes(bytes.subarray(offset, offset + chunkSize)));
    offset += chunkSize;
  }
  return objects;
}

function buildFrameText(length) {
  return `{"gw":"GW-4411","pad":"`.padEnd(length - 2, 'x') + '"}';
}

it.each([
  ['no delimiter', ''],
  ['a newline', '\n'],
  ['CRLF', '\r\n'],
  ['NUL padding', '\0\0\0'],
])('separates frames joined by %s', (_name, delimiter) => {
  expect(decodeChunks(FRAME_TEXT + delimiter + FRAME_TEXT, [512])).toEqual([FRAME, FRAME]);
});

it.each([
  ['gw as its last key', { dtc: [{ spn: 100, fmi: 1 }], gw: 'GW-4411' }],
  ['nested unknown fields', { gw: 'GW-4411', modem: { cells: [{ id: {} }] } }],
  ['braces in a string', { gw: 'GW-4411', note: '}}{' }],
  ['escapes in a string', { gw: 'GW-4411', note: '"}\\' }],
  ['a frame in a string', { gw: 'GW-4411', echo: FRAME_TEXT }],
  ['multi-byte characters', { gw: 'GW-4411', note: '88 °C 🚚' }],
])('decodes a frame with %s, byte by byte', (_name, frame) => {
  expect(decodeChunks(JSON.stringify(frame), [1])).toEqual([frame]);
});

it('skips a frame that lost its first packet', () => {
  expect(decodeChunks(FRAME_TEXT.slice(20) + FRAME_TEXT)).toEqual([FRAME]);
});

it('decodes a frame of 16 KiB', () => {
  expect(decodeChunks(buildFrameText(16_384))).toHaveLength(1);
});

it.each([20, 100_000])('discards a frame over 16 KiB in chunks of %i bytes', (chunkSize) => {
  expect(decodeChunks(buildFrameText(16_385) + FRAME_TEXT, [chunkSize])).toEqual([FRAME]);
});

it('measures the size limit in bytes', () => {
  const text = buildFrameText(16_384).replace('x', 'é');

  expect(decodeChunks(text + FRAME_TEXT)).toEqual([FRAME]);
});

it('discards a frame with objects nested 33 deep', () => {
  const text = `{"gw":"GW-4411","a":${'{"a":'.repeat(32)}1${'}'.repeat(33)}`;

  expect(decodeChunks(text + FRAME_TEXT)).toEqual([FRAME]);
});

it.each(['x', '{', '"{', '\\'])('buffers at most 16 KiB of an endless run of %s', (unit) => {
  const decoder = new FrameDecoder();

  decodeChunks(`{"gw":"${unit.repeat(100_000)}`, [512], decoder);

  expect(decoder.bufferedLength).toBeLessThanOrEqual(16_384);
});

describe('properties', () => {
  const syntaxText = fc.string({
    unit: fc.constantFrom('{', '}', '[', ']', '"', '\\', ':', ',', '\n', ' ', 'a', '1', 'é', '🚚'),
    maxLength: 60,
    size: 'max',
  });
  const frameText = fc
    .record({ note: syntaxText, extra: fc.jsonValue({ maxDepth: 3 }) })
    .map((fields) => Object.entries({ ...FRAME, ...fields }))
    .chain((entries) =>
      fc.tuple(fc.shuffledSubarray(entries, { minLength: entries.length }), fc.constantFrom(0, 2)),
    )
    .map(([entries, indent]) => JSON.stringify(Object.fromEntries(entries), null, indent));
  const chunkSizes = fc.array(
    fc.oneof(fc.integer({ min: 1, max: 20 }), fc.integer({ min: 20, max: 512 })),
    { minLength: 1 },
  );

  it('decodes the same frames under any chunking', () => {
    const delimiters = fc.constantFrom('', '\n', '\r\n');

    fc.assert(
      fc.property(fc.array(frameText), delimiters, chunkSizes, (texts, delimiter, sizes) => {
        const objects = decodeChunks(texts.join(delimiter), sizes);

        expect(objects).toEqual(texts.map((text) => JSON.parse(text)));
      }),
    );
  });

  it('decodes the first whole frame after any garbage', () => {
    const garbageBytes = fc.oneof(fc.uint8Array({ maxLength: 500, size: 'max' }), syntaxText);

    fc.assert(
      fc.property(garbageBytes, frameText, chunkSizes, (garbage, text, sizes) => {
        const bytes = Buffer.concat([Buffer.from(garbage), Buffer.from(text)]);

        expect(decodeChunks(bytes, sizes)).toEqual([JSON.parse(text)]);
      }),
    );
  });

  it('decodes the first whole frame after a frame truncated at any byte', () => {
    fc.assert(
      fc.property(frameText, fc.nat(), chunkSizes, (text, offset, sizes) => {
        const frameBytes = Buffer.from(text);
        const truncatedBytes = frameBytes.subarray(0, offset % frameBytes.length);

        const objects = decodeChunks(Buffer.concat([truncatedBytes, frameBytes]), sizes);

        expect(objects).toEqual([JSON.parse(text)]);
      }),
    );
  });
});
