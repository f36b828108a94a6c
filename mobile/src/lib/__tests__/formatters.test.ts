import { getFormatters } from '../formatters';

const US_LOCALE = {
  languageTag: 'en-US',
  regionCode: 'US',
  uses24HourClock: false,
  timeZone: 'America/Chicago',
};
const us = getFormatters(US_LOCALE);
const canada = getFormatters({ ...US_LOCALE, languageTag: 'en-CA', regionCode: 'CA' });
const germany = getFormatters({
  languageTag: 'de-DE',
  regionCode: 'DE',
  uses24HourClock: true,
  timeZone: 'Europe/Berlin',
});

describe('quantities', () => {
  it.each([
    ['speedKph', 82.5, '51 mph', '83 km/h'],
    ['rpm', 1450, '1,450 rpm', '1,450 rpm'],
    ['fuelPct', 61.2, '61%', '61%'],
    ['defPct', 74, '74%', '74%'],
    ['engineLoadPct', 0, '0%', '0%'],
    ['coolantC', 88, '190 °F', '88 °C'],
    ['oilTempC', 97, '207 °F', '97 °C'],
    ['intakeC', -40, '-40 °F', '-40 °C'],
    ['intakeC', -0.2, '32 °F', '0 °C'],
    ['oilKpa', 310, '45 psi', '310 kPa'],
    ['boostKpa', 140, '20 psi', '140 kPa'],
    ['airBrakeKpa', 820, '119 psi', '820 kPa'],
    ['odometerKm', 412305.4, '256,194.7 mi', '412,305.4 km'],
    ['engineHours', 9120, '9,120.0 h', '9,120.0 h'],
  ])('formats %s %d as %s in the US, %s elsewhere', (metric, value, usText, metricText) => {
    expect(us.formatMetric(metric, value).text).toBe(usText);
    expect(canada.formatMetric(metric, value).text).toBe(metricText);
  });

  it('uses the separators of the language', () => {
    expect(germany.formatDistance(1234.56).text).toBe('1.234,6 km');
  });

  it('spells out the unit for a screen reader', () => {
    expect(us.formatSpeed(100).spokenText).toBe('62 miles per hour');
  });

  it('formats a missing value as a dash', () => {
    expect(us.formatSpeed(null)).toEqual({
      value: '—',
      unit: 'mph',
      text: '—',
      spokenText: 'No data',
    });
  });
});

describe('dates', () => {
  const NOW_MS = Date.parse('2026-05-02T18:05:09Z');

  it.each([
    ['formatTime', '1:05 PM', '20:05'],
    ['formatTimeWithSeconds', '1:05:09', '20:05:09'],
    ['formatDay', 'Sat, May 2', 'Sat 2 May'],
  ])('%s gives %s in Chicago, %s in Berlin', (name, usText, germanText) => {
    expect(us[name](NOW_MS)).toBe(usText);
    expect(germany[name](NOW_MS)).toBe(germanText);
  });

  it.each([
    ['2026-05-02T05:00:00Z', 'Today, 12:00 AM'],
    ['2026-05-02T04:59:00Z', 'Yesterday, 11:59 PM'],
    ['2026-05-01T04:59:00Z', 'Thu, Apr 30, 11:59 PM'],
  ])('names the day of %s in the time zone of the phone', (timestamp, expected) => {
    expect(us.formatDayAndTime(Date.parse(timestamp), NOW_MS)).toBe(expected);
  });

  it('finds the start of a day on which the clocks change', () => {
    const startMs = us.getStartOfDayMs(Date.parse('2026-03-08T20:00:00Z'));

    expect(new Date(startMs).toISOString()).toBe('2026-03-08T06:00:00.000Z');
  });
});

it.each([
  [0, '0s'],
  [59.9, '59s'],
  [60, '1m'],
  [3_599, '59m'],
  [21_900, '6h 05m'],
  [93_600, '26h 00m'],
])('formats a duration of %d s as %s', (durationSec, expected) => {
  expect(us.formatDuration(durationSec)).toBe(expected);
});

it('formats coordinates with a decimal point in every locale', () => {
  expect(germany.formatCoordinates({ lat: 41.256523, lon: -95.9345 })).toBe('41.25652, -95.93450');
});

it('reuses the formatters of an unchanged locale', () => {
  expect(getFormatters(US_LOCALE)).toBe(getFormatters(US_LOCALE));
});
