import { endTimeSchema, startTimeSchema } from '../timeBounds';

it.each([
  ['2024-05-02', '2024-05-02T00:00:00.000Z'],
  [' 2024-05-02 ', '2024-05-02T00:00:00.000Z'],
  ['2024-05-02T10:15:03.5Z', '2024-05-02T10:15:03.500Z'],
  ['2024-05-02t10:15z', '2024-05-02T10:15:00.000Z'],
  ['2024-05-02 10:15:03 UTC', '2024-05-02T10:15:03.000Z'],
  ['2024-05-02T10:15:03+02:00', '2024-05-02T08:15:03.000Z'],
  ['2024-05-02T10:15:03 02:00', '2024-05-02T08:15:03.000Z'],
  ['2024-05-02 10:15:03  0530', '2024-05-02T04:45:03.000Z'],
  ['2024-05-02 10:15:03 -0500', '2024-05-02T15:15:03.000Z'],
  ['2024-05-02 10:15:03-05', '2024-05-02T15:15:03.000Z'],
])('reads "%s" as %s', (text, expectedTime) => {
  expect(startTimeSchema.parse(text).toISOString()).toBe(expectedTime);
});

it('reads a bare end date as the end of that day', () => {
  expect(endTimeSchema.parse('2024-05-02').toISOString()).toBe('2024-05-03T00:00:00.000Z');
});

it.each([
  '2024-05-02T10:15:03',
  '2024-05-02 10:15',
  '05/02/2024',
  '2024-02-30',
  '2024-05-02T25:00Z',
  '1714644903',
  '',
])('refuses "%s"', (text) => {
  expect(() => startTimeSchema.parse(text)).toThrow('a time with its UTC offset');
});
