export const auth = {
  expiredNotification: {
    title: 'Cabsight has stopped recording',
    body: 'Your session ended. Sign in again when you are parked.',
  },
};
