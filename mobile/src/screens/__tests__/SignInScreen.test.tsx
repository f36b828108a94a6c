import { act, fireEvent, screen } from '@testing-library/react-native';
import { RenderedApp } from '@tests/support/RenderedApp';
import { DeviceEventEmitter } from 'react-native';

import { expireSession } from '@/features/auth/__tests__/authFixtures';

async function startWithForm(values = {}) {
  const app = await new RenderedApp({ driver: null }).start();
  const form = {
    'Fleet ID': 'northstar',
    Username: 'driver1',
    Password: 'cabsight-dev',
    ...values,
  };
  for (const [label, text] of Object.entries(form)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
  return app;
}

async function startWithExpiredSession() {
  const app = await new RenderedApp().start();
  await expireSession(app);
  return app;
}

async function emitKeyboardEvents(change) {
  const event = { endCoordinates: { screenX: 0, screenY: 508, width: 390, height: 336 } };
  await act(async () => {
    DeviceEventEmitter.emit(`keyboardWill${change}`, event);
    DeviceEventEmitter.emit(`keyboardDid${change}`, event);
  });
}

it.each(['Cabsight', 'Your session ended'])('hides %j while the keyboard is open', async (text) => {
  await startWithExpiredSession();

  await emitKeyboardEvents('Show');

  expect(screen.queryByText(text)).toBeNull();
});

it('restores the header when the keyboard closes', async () => {
  await startWithForm();
  await emitKeyboardEvents('Show');

  await emitKeyboardEvents('Hide');

  expect(screen.getByText('Cabsight')).toBeOnTheScreen();
});

it('keeps the typed text when the keyboard opens', async () => {
  await startWithForm();

  await emitKeyboardEvents('Show');

  expect(screen.getByLabelText('Username')).toHaveDisplayValue('driver1');
});

it.each([
  ['Fleet ID', '', 'Enter your fleet ID'],
  ['Username', '  ', 'Enter your username'],
  ['Password', '', 'Enter your password'],
  ['Fleet ID', 'north\tstar', 'This fleet ID is too long or has hidden characters'],
])('shows the error beside %s for %j', async (label, text, expectedError) => {
  const app = await startWithForm({ [label]: text });

  await app.pressButton('Sign in');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
});

it('ignores spaces around the username', async () => {
  const app = await startWithForm({ Username: ' driver1 ' });

  await app.pressButton('Sign in');

  expect(screen.getByText('Unit 4411')).toBeOnTheScreen();
});

it("signs in with the keyboard's Go key", async () => {
  const app = await startWithForm();

  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  await app.advanceTime(0);

  expect(screen.getByText('Unit 4411')).toBeOnTheScreen();
});

it('shows "No connection" while offline', async () => {
  const app = await startWithForm();
  await app.changeServices(({ network }) => network.isOnline.emit(false));

  await app.pressButton('Sign in');

  expect(screen.getByText('No connection')).toBeOnTheScreen();
});

it('says when to try again after too many attempts', async () => {
  const app = await startWithForm();
  const headers = { 'retry-after': '290' };
  app.server.overrides.set('/auth/login', () => ({ status: 429, headers }));

  await app.pressButton('Sign in');

  expect(screen.getByText('Try again in 5 minutes.')).toBeOnTheScreen();
});

it('keeps the typed text after a failure', async () => {
  const app = await startWithForm({ Password: 'wrong' });

  await app.pressButton('Sign in');

  expect(screen.getByLabelText('Username')).toHaveDisplayValue('driver1');
});

it('shows the password on request', async () => {
  const app = await startWithForm();

  await app.pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

it('answers Forgot password with "Contact your fleet"', async () => {
  const app = await startWithForm();

  await app.pressButton('Forgot password');

  expect(screen.getByText('Contact your fleet')).toBeOnTheScreen();
});

it('explains an expired session', async () => {
  await startWithExpiredSession();

  expect(screen.getByText('Your session ended')).toBeOnTheScreen();
});

it('replaces the expired session banner with a sign-in failure', async () => {
  const app = await startWithExpiredSession();
  fireEvent.changeText(screen.getByLabelText('Password'), 'wrong');

  await app.pressButton('Sign in');

  expect(screen.getByText('Invalid credentials')).toBeOnTheScreen();
  expect(screen.queryByText('Your session ended')).toBeNull();
});

it.each([
  ['Fleet ID', 'northstar'],
  ['Username', 'driver1'],
])('fills in %s after an expired session', async (label, expectedValue) => {
  await startWithExpiredSession();

  expect(screen.getByLabelText(label)).toHaveDisplayValue(expectedValue);
});
