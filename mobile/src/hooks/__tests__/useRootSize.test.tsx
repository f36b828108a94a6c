import { fireEvent, screen } from '@testing-library/react-native';
import { RenderedApp } from '@tests/support/RenderedApp';

it.each([
  [390, 844, 22],
  [1_180, 820, 34],
])('in a root view of %d x %d, sets the odometer at %d pt', async (width, height, fontSize) => {
  const app = await new RenderedApp().start();
  await app.sendFrames(1, { odo: 412_305.4 });

  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width, height } } });

  expect(screen.getByText('256,194.7')).toHaveStyle({ fontSize });
});
