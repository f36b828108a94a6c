export const storage = {
  unwritable: {
    title: 'Cannot save your data',
    message: 'Free up space on this phone. Live readings and alerts still work.',
  },
  newerSchema: {
    title: 'Update Cabsight to save your data',
    message:
      'This version is older than the one you used before. Live readings and alerts still work.',
  },
};
