import { screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { RenderedApp } from '@tests/support/RenderedApp';
import { insertReadings } from '@tests/sync/storedRecords';

async function openProfile() {
  const app = await new RenderedApp().start();
  await app.openTab('Profile');
  return app;
}

async function syncReadings(readingCount, handleUpload) {
  const app = await openProfile();
  insertReadings(app.sqliteFile, readingCount);
  app.server.overrides.set('/sync/batch', (request) => handleUpload(request, app.server));
  await app.pressButton('Sync now');
  return app;
}

it('shows the driver', async () => {
  await openProfile();

  expect(screen.getByText('Test Driver One')).toBeVisible();
  expect(screen.getByText('Northstar Freight')).toBeVisible();
  expect(screen.getByText('Driver ID D-1001')).toBeVisible();
});

it('shows the assigned truck', async () => {
  await openProfile();

  expect(screen.getByLabelText('Unit number, 4411')).toBeVisible();
  expect(screen.getByLabelText('Truck, 2022 Kenworth T680')).toBeVisible();
  expect(screen.getByLabelText('VIN, 1XKYD49X0NJ004411')).toBeVisible();
});

it('shows the app version', async () => {
  await openProfile();

  expect(screen.getByText('Cabsight 1.0.0')).toBeVisible();
});

it('counts pending items as they are recorded', async () => {
  const app = await openProfile();

  await app.sendFrames(11, { rpm: 600 });

  expect(screen.getByLabelText('Pending items, 3')).toBeVisible();
});

it('has no last sync time before the first upload', async () => {
  await openProfile();

  expect(screen.getByLabelText('Last sync, Not yet')).toBeVisible();
});

it('shows the result of Sync now', async () => {
  const app = await openProfile();
  await app.sendFrames(11, { rpm: 600 });

  await app.pressButton('Sync now');

  expect(screen.getByText('Everything is synced')).toBeVisible();
  expect(screen.getByLabelText('Pending items, 0')).toBeVisible();
  expect(screen.getByLabelText('Last sync, Today, 10:00 AM')).toBeVisible();
});

it('ignores Sync now while it is in progress', async () => {
  await syncReadings(1, () => new Promise(() => {}));

  expect(screen.getByRole('button', { name: 'Sync now', busy: true })).toBeDisabled();
});

it('shows the progress of a long drain', async () => {
  await syncReadings(1_500, (request, server) =>
    server.batches.length < 2 ? server.handleRequest(request) : new Promise(() => {}),
  );

  const progressBar = screen.getByRole('progressbar', { name: 'Sending saved data' });
  expect(progressBar).toHaveAccessibilityValue({ text: '400 of 1,500 items sent' });
});

it('counts failed items apart from pending ones', async () => {
  await syncReadings(3, (request) => {
    const [{ id }] = JSON.parse(request.data).items;
    const rejected = [{ id, status: 400, code: 'invalid_item', message: '' }];
    return { status: 200, data: { accepted: [], rejected } };
  });

  expect(screen.getByText('Some items were not accepted')).toBeVisible();
  expect(screen.getByLabelText('Failed items, 1')).toBeVisible();
  expect(screen.getByLabelText('Pending items, 2')).toBeVisible();
});

it.each([
  ['Cannot reach your fleet', () => Promise.reject(new AxiosError('Network Error'))],
  ['Your fleet’s server has a problem', () => ({ status: 500 })],
  ['This Wi-Fi may need a login', () => ({ status: 200, data: '<html></html>' })],
])('explains a stuck sync with "%s"', async (expectedText, handleUpload) => {
  await syncReadings(1, handleUpload);

  expect(screen.getByText(expectedText)).toBeVisible();
});

it('says "No connection" as soon as the phone is offline', async () => {
  const app = await openProfile();

  await app.changeServices(({ network }) => network.isOnline.emit(false));

  expect(screen.getByText('No connection')).toBeVisible();
});

it('does not claim that everything is synced while writes fail', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const app = await openProfile();

  app.sqliteFile.pragma('query_only = ON');
  await app.sendFrames(5, { rpm: 600 });

  expect(screen.getByText('Cannot use phone storage')).toBeVisible();
});
