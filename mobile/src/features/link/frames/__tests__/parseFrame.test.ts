import { readingPayloadSchema } from '@cabsight/contract';
import fc from 'fast-check';

import { ALL_METRIC_FIELDS } from '../../__tests__/frameFixtures';
import { parseFrame } from '../parseFrame';

const SAMPLE_FIELDS = { ...ALL_METRIC_FIELDS, lat: 41.25, lon: -95.93 };

function parseFields(fields) {
  return parseFrame({ gw: 'GW-4411', ...fields }, 'GW-4411', 1_000);
}

it('maps every field of a frame', () => {
  const dtc = [{ spn: 3251, fmi: 0, sa: 61, oc: 2 }];

  expect(parseFields({ ...SAMPLE_FIELDS, ts: '2006-09-16T10:00:00Z', dtc })).toEqual({
    receivedAtMs: 1_000,
    metrics: {
      speedKph: 82.5,
      rpm: 1450,
      fuelPct: 61.2,
      defPct: 74,
      engineLoadPct: 38,
      coolantC: 88,
      oilTempC: 97,
      intakeC: 41,
      oilKpa: 310,
      boostKpa: 140,
      airBrakeKpa: 820,
      odometerKm: 412305.4,
      engineHours: 9120.6,
    },
    position: { lat: 41.25, lon: -95.93 },
    troubleCodes: [{ spn: 3251, fmi: 0, sourceAddress: 61, occurrenceCount: 2 }],
  });
});

it.each(['GW-44110', 'GW-441', 4411, undefined])('ignores a frame whose gw is %p', (gw) => {
  expect(parseFields({ gw, spd: 60 })).toBeNull();
});

describe('metrics', () => {
  it.each([
    { spd: 200.1 },
    { spd: -1 },
    { spd: '60' },
    { spd: null },
    { rpm: 4001 },
    { fuel: Infinity },
    { odo: 0 },
    { unknown: 1 },
  ])('drops %p without losing the other fields', (fields) => {
    expect(parseFields({ clt: 88, ...fields }).metrics).toEqual({ coolantC: 88 });
  });

  it.each([
    { spd: 254 },
    { rpm: 8128 },
    { fuel: 101.6 },
    { fuel: 101.599998 },
    { def: 102 },
    { load: 254 },
    { load: 255 },
    { clt: 214 },
    { iat: 215 },
    { oilT: 1759 },
    { oilP: 1016 },
    { boost: 508 },
    { air: 2032 },
    { odo: 21474836.475 },
    { hrs: 214748364.75 },
  ])('treats the reserved J1939 value %p as missing', (fields) => {
    expect(parseFields(fields).metrics).toEqual({});
  });

  it('clamps percentages', () => {
    expect(parseFields({ fuel: 100.4, def: -3, load: 125 }).metrics).toEqual({
      fuelPct: 100,
      defPct: 0,
      engineLoadPct: 100,
    });
  });

  it('rounds RPM to an integer', () => {
    expect(parseFields({ rpm: 650.625 }).metrics).toEqual({ rpm: 651 });
  });

  it('keeps only values that the server accepts', () => {
    const value = fc.oneof(fc.double({ min: -300, max: 9_000 }), fc.double(), fc.jsonValue());
    const anyFields = fc.dictionary(fc.constantFrom(...Object.keys(SAMPLE_FIELDS)), value);

    fc.assert(
      fc.property(anyFields, (fields) => {
        const { metrics, position } = parseFields(fields);
        const reading = { truckId: 'truck', ts: '2026-05-02T10:00:00Z', ...metrics, ...position };

        expect(readingPayloadSchema.safeParse(reading).error).toBeUndefined();
      }),
      { seed: 4411, numRuns: 300 },
    );
  });
});

it.each([{ lat: 41 }, { lat: 0, lon: 0 }, { lat: 91, lon: 0 }, { lat: 41, lon: '-95' }])(
  'has no position for %p',
  (fields) => {
    expect(parseFields(fields).position).toBeNull();
  },
);

describe('trouble codes', () => {
  it.each([undefined, null, 'none', {}])('has no list for a dtc of %p', (dtc) => {
    expect(parseFields({ dtc }).troubleCodes).toBeNull();
  });

  it.each([
    null,
    100,
    { spn: 110 },
    { spn: 110, fmi: 32 },
    { spn: 1.5, fmi: 0 },
    { spn: 524288, fmi: 0 },
    { spn: 0, fmi: 0 },
    { spn: 524287, fmi: 31 },
  ])('drops the entry %p without losing the others', (entry) => {
    const { troubleCodes } = parseFields({ dtc: [entry, { spn: 100, fmi: 1 }] });

    expect(troubleCodes).toMatchObject([{ spn: 100, fmi: 1 }]);
  });

  it.each([undefined, 256, 'engine'])('attributes a code with sa %p to the engine', (sa) => {
    expect(parseFields({ dtc: [{ spn: 100, fmi: 1, sa }] }).troubleCodes[0].sourceAddress).toBe(0);
  });

  it.each([undefined, 127, -1, 1.5])('treats an oc of %p as unknown', (oc) => {
    const { troubleCodes } = parseFields({ dtc: [{ spn: 100, fmi: 1, oc }] });

    expect(troubleCodes[0].occurrenceCount).toBeNull();
  });
});
