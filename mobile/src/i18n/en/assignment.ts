export const assignment = {
  changed: {
    title: 'Your truck has changed',
    body: 'Your fleet assigned you Unit %{unitNumber}.',
  },
  removed: {
    title: 'You no longer have a truck',
    body: 'Your fleet removed your assignment, so recording has stopped.',
  },
};
