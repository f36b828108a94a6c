import { screen } from '@testing-library/react-native';

import * as themeModule from '@/theme/useTheme';
import { RenderedApp } from '@tests/support/RenderedApp';

import * as describeGaugeModule from '../describeGauge';

// A tile calls `describeGauge` once per render, and every text and card calls `useTheme`.
const describeGaugeSpy = jest.spyOn(describeGaugeModule, 'describeGauge');
const useThemeSpy = jest.spyOn(themeModule, 'useTheme');

let app;

beforeEach(async () => {
  app = await new RenderedApp().start();
  await app.sendFrames(1, { spd: 0, rpm: 650, fuel: 50 });
  describeGaugeSpy.mockClear();
});

function getRenderedMetrics() {
  return describeGaugeSpy.mock.calls.map(([metric]) => metric);
}

function setForeground(isForeground) {
  return app.changeServices(({ device }) => device.isForeground.emit(isForeground));
}

it('renders only the tiles of a frame, once each', async () => {
  await app.sendFrames(1, { rpm: 700, fuel: 49 });

  expect(getRenderedMetrics()).toEqual(['rpm', 'fuelPct']);
});

it.each([1, 10])('renders a tile 3 times in 3 s at %d Hz', async (rateHz) => {
  for (let frameIndex = 0; frameIndex < 3 * rateHz; frameIndex += 1) {
    await app.sendFrame({ rpm: 700 + frameIndex });
    await app.advanceTime(1_000 / rateHz);
  }

  expect(getRenderedMetrics()).toEqual(['rpm', 'rpm', 'rpm']);
});

it('renders no tile on a hidden tab', async () => {
  await app.openTab('Profile');

  await app.sendFrames(3, { rpm: 700 });

  expect(getRenderedMetrics()).toEqual([]);
});

it('renders nothing on any tab in the background', async () => {
  for (const tab of ['Trip', 'Faults', 'Profile', 'Home']) await app.openTab(tab);
  await setForeground(false);
  useThemeSpy.mockClear();

  await app.sendFrames(10, (elapsedSec) => ({ rpm: 700 + elapsedSec }));

  expect(useThemeSpy).not.toHaveBeenCalled();
});

it('is current again on return to the tab', async () => {
  await app.openTab('Profile');
  await app.sendFrames(1, { fuel: 40 });

  await app.openTab('Home');

  expect(screen.getByRole('button', { name: 'Fuel, 40 percent' })).toBeOnTheScreen();
});

it('is current again on return to the foreground', async () => {
  await setForeground(false);
  await app.sendFrames(1, { fuel: 40 });

  await setForeground(true);

  expect(screen.getByRole('button', { name: 'Fuel, 40 percent' })).toBeOnTheScreen();
});
