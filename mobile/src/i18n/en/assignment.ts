export const assignment = {
  checking: 'Finding your truck…',
  noTruck: {
    title: 'No truck assigned to you yet',
    message: 'Ask %{fleetName} to assign you a truck, then tap Retry.',
  },
  changed: {
    title: 'Your truck has changed',
    body: 'Your fleet assigned you Unit %{unitNumber}.',
  },
  removed: {
    title: 'You no longer have a truck',
    body: 'Your fleet removed your assignment, so recording has stopped.',
  },
};
