export const sync = {
  title: 'Sync',
  syncNow: 'Sync now',
  pendingItems: 'Pending items',
  failedItems: 'Failed items',
  lastSync: 'Last sync',
  neverSynced: 'Not yet',

  progress: {
    title: 'Sending saved data',
    message: '%{sentCount} of %{totalCount} items sent',
  },

  status: {
    synced: {
      title: 'Everything is synced',
      message: 'Your fleet has all your data.',
    },
    pending: {
      title: 'Sync is working',
      message: 'Data is sent every 30 seconds.',
    },
    rejected: {
      title: 'Some items were not accepted',
      message: 'They are kept on this phone. If syncing again does not help, tell your fleet.',
    },
    offline: {
      title: 'No connection',
      message: 'Your data is saved on this phone, and is sent when you are back online.',
    },
    network: {
      title: 'Cannot reach your fleet',
      message: 'Check your signal or Wi-Fi. Your data is saved, and Cabsight keeps trying.',
    },
    timeout: {
      title: 'The connection is too slow',
      message: 'Your data is saved on this phone, and Cabsight keeps trying.',
    },
    unexpectedResponse: {
      title: 'This Wi-Fi may need a login',
      message: 'Log in to it in your browser, or turn Wi-Fi off. Your data is saved.',
    },
    server: {
      title: 'Your fleet’s server has a problem',
      message: 'Your data is saved on this phone, and Cabsight keeps trying.',
    },
    rateLimited: {
      title: 'Your fleet’s server is busy',
      message: 'Your data is saved on this phone, and Cabsight keeps trying.',
    },
    refused: {
      title: 'Your fleet’s server refused the data',
      message: 'It is saved on this phone. Update Cabsight, or tell your fleet.',
    },
    unauthorized: {
      title: 'Your sign-in was not accepted',
      message: 'Sign out and sign in again. Your data is saved on this phone.',
    },
    storage: {
      title: 'Cannot use phone storage',
      message: 'Free up space, and check that Cabsight is up to date.',
    },
  },

  signOut: {
    button: 'Sign out',
    title: 'Sign out?',
    unsyncedTitle: {
      one: '1 unsynced item',
      other: '%{formattedCount} unsynced items',
    },
    unsyncedMessage:
      'Unsynced data stays on this phone, and reaches your fleet only when you sign in here again.',
    tripTitle: 'Your trip will end',
    tripMessage: 'Recording stops at sign-out.',
    syncFirst: 'Sync first',
    confirm: 'Sign out anyway',
  },
};
