import { INITIAL_DASHBOARD_STATE, sampleDashboard } from '../dashboardSampling';

const SAMPLES = { speedKph: { value: 60, timestampMs: 100_000 } };

it.each([
  [110_000, false],
  [110_001, true],
  [80_000, true],
])('at %d ms, marks a sample from 100,000 ms as stale: %s', (nowMs, expected) => {
  const { gauges } = sampleDashboard(INITIAL_DASHBOARD_STATE, SAMPLES, nowMs);

  expect(gauges.speedKph.isStale).toBe(expected);
});

it('has no gauge for a metric that the truck has not sent', () => {
  const { gauges } = sampleDashboard(INITIAL_DASHBOARD_STATE, SAMPLES, 100_000);

  expect(Object.keys(gauges)).toEqual(['speedKph']);
});

it('keeps the identity of a gauge that has not changed', () => {
  const firstState = sampleDashboard(INITIAL_DASHBOARD_STATE, SAMPLES, 100_000);

  const secondState = sampleDashboard(firstState, SAMPLES, 101_000);

  expect(secondState.gauges.speedKph).toBe(firstState.gauges.speedKph);
});
