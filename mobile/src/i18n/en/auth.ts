export const auth = {
  appName: 'Cabsight',
  tagline: 'Sign in with the details your fleet gave you.',
  fleetId: {
    label: 'Fleet ID',
    missing: 'Enter your fleet ID',
    invalid: 'This fleet ID is too long or has hidden characters',
  },
  username: {
    label: 'Username',
    missing: 'Enter your username',
    invalid: 'This username is too long or has hidden characters',
  },
  password: {
    label: 'Password',
    missing: 'Enter your password',
    invalid: 'This password is too long',
  },
  signIn: 'Sign in',
  forgotPassword: {
    label: 'Forgot password',
    title: 'Contact your fleet',
    message: 'Your dispatcher or fleet office can give you a new password.',
  },
  invalidCredentials: {
    title: 'Invalid credentials',
    message: 'Check your fleet ID, username and password.',
  },
  noConnection: {
    title: 'No connection',
    message: 'Check your signal or Wi-Fi, then try again.',
  },
  serverUnavailable: {
    title: 'Your fleet’s server is not available',
    message: 'Try again in a few minutes.',
  },
  rateLimited: {
    title: 'Too many attempts',
    message: { one: 'Try again in 1 minute.', other: 'Try again in %{count} minutes.' },
  },
  expired: {
    title: 'Your session ended',
    message: 'Sign in again to keep recording. Your data is safe.',
  },
  keychainLocked: {
    title: 'Your saved sign-in could not be read',
    message: 'Sign in again. Your data is safe.',
  },
  expiredNotification: {
    title: 'Cabsight has stopped recording',
    body: 'Your session ended. Sign in again when you are parked.',
  },
};
