import { screen } from '@testing-library/react-native';

import { RenderedApp } from '@tests/support/RenderedApp';

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation();
});

async function startWithFailedWrite() {
  const app = await new RenderedApp().start();
  app.sqliteFile.pragma('query_only = ON');
  await app.sendFrames(5, { rpm: 600 });
  return app;
}

it('appears on the Dashboard when a write fails', async () => {
  await startWithFailedWrite();

  expect(screen.getByText('Cannot save your data')).toBeVisible();
});

it('disappears when a write succeeds again', async () => {
  const app = await startWithFailedWrite();

  app.sqliteFile.pragma('query_only = OFF');
  await app.sendFrames(5, { rpm: 600 });

  expect(screen.queryByText('Cannot save your data')).toBeNull();
});

it('asks for an update if a newer release wrote the database', async () => {
  const app = await new RenderedApp().start();
  app.sqliteFile.pragma('user_version = 999');

  await app.restart();

  expect(screen.getByText('Update Cabsight to save your data')).toBeVisible();
});
