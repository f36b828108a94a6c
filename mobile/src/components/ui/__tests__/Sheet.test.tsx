import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import { Sheet, SheetHost, Text } from '..';

const onClose = jest.fn();

function buildHost({ isFirstOpen = true, isSecondOpen = false } = {}) {
  return (
    <SheetHost overlay={<Text>Alert</Text>}>
      <Text>Screen</Text>
      <Sheet isVisible={isSecondOpen} title="Second" onClose={onClose} />
      <Sheet isVisible={isFirstOpen} title="First" onClose={onClose} />
    </SheetHost>
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  onClose.mockClear();
});

it('hides the screen from screen readers', async () => {
  await renderAsync(buildHost());

  expect(screen.queryByText('Screen')).toBeNull();
});

it('leaves the overlay reachable', async () => {
  await renderAsync(buildHost());

  expect(screen.getByText('Alert')).toBeOnTheScreen();
});

it('shows only the most recently opened sheet', async () => {
  await renderAsync(buildHost());

  await screen.rerenderAsync(buildHost({ isSecondOpen: true }));

  expect(screen.getByRole('header')).toHaveTextContent('Second');
});

it('returns to the earlier sheet when the later one closes', async () => {
  await renderAsync(buildHost());
  await screen.rerenderAsync(buildHost({ isSecondOpen: true }));

  await screen.rerenderAsync(buildHost());

  expect(screen.getByRole('header')).toHaveTextContent('First');
});

it('returns to the screen when the last sheet closes', async () => {
  await renderAsync(buildHost());

  await screen.rerenderAsync(buildHost({ isFirstOpen: false }));

  expect(screen.getByText('Screen')).toBeOnTheScreen();
});

it('blocks touches during the closing animation', async () => {
  await renderAsync(buildHost());
  act(() => jest.advanceTimersByTime(400));

  await screen.rerenderAsync(buildHost({ isFirstOpen: false }));

  expect(
    screen.getByTestId('sheet-touch-guard', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

it.each([
  [0, true],
  [400, false],
])('is mounted %d ms after closing: %s', async (elapsedMs, expected) => {
  await renderAsync(buildHost());
  await screen.rerenderAsync(buildHost({ isFirstOpen: false }));

  act(() => jest.advanceTimersByTime(elapsedMs));

  expect(screen.queryByText('First', { includeHiddenElements: true }) !== null).toBe(expected);
});

it('closes on Close', async () => {
  await renderAsync(buildHost());

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('closes on a tap outside', async () => {
  await renderAsync(buildHost());

  fireEvent.press(screen.getByTestId('sheet-scrim', { includeHiddenElements: true }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

it.each([
  [200, true],
  [400, false],
])('blocks touches %d ms after opening: %s', async (elapsedMs, expected) => {
  await renderAsync(buildHost());

  act(() => jest.advanceTimersByTime(elapsedMs));

  expect(screen.queryByTestId('sheet-touch-guard') !== null).toBe(expected);
});

it('closes on Android Back', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderAsync(buildHost());
  platform.restore();
  const [, handleBackPress] = addEventListener.mock.lastCall;

  const isHandled = handleBackPress();

  expect(isHandled).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});

it.each([
  [120, false],
  [0, true],
])('slides by %d pt when reduced motion is %s', async (translateY, isMotionReduced) => {
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValueOnce(isMotionReduced);

  await renderAsync(buildHost());

  expect(screen.getByLabelText('First')).toHaveStyle({ transform: [{ translateY }] });
});
