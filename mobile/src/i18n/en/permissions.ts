export const permissions = {
  title: 'Before you drive',
  introduction: 'Your phone asks now, so nothing interrupts you on the road.',
  continue: 'Continue',
  bluetooth: {
    title: 'Bluetooth',
    purpose: 'Connects to your truck to read its gauges and faults.',
  },
  notifications: {
    title: 'Notifications',
    purpose: 'Alerts you to an engine fault, even with the screen off.',
  },
  location: {
    title: 'Location',
    purpose: 'Records your route during a trip and shares it with your fleet.',
  },
};
