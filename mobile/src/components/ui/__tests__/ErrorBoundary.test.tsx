import { fireEvent, renderAsync, screen } from '@testing-library/react-native';

import { ErrorBoundary, Text } from '..';

const Content = jest.fn();

beforeEach(async () => {
  jest.spyOn(console, 'error').mockImplementation();
  Content.mockImplementation(() => {
    throw new Error('Render failed');
  });
  await renderAsync(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
});

it('replaces a tree that fails to render', () => {
  expect(screen.getByText('Cabsight could not show this screen')).toBeOnTheScreen();
});

it('renders the tree again on Retry', () => {
  Content.mockImplementation(() => <Text>Content</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Content')).toBeOnTheScreen();
});
