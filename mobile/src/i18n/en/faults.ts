export const faults = {
  channels: {
    criticalFault: {
      name: 'Critical faults',
      description: 'Faults that mean stop as soon as it is safe. These sound at alarm volume.',
    },
    fault: { name: 'Other faults', description: 'Faults to have checked or to mention.' },
    silentFault: {
      name: 'Faults without a sound',
      description: 'Faults that arrive together with another, or that keep coming back.',
    },
    account: { name: 'Truck and account', description: 'Changes to your truck or your sign-in.' },
  },
};
