export const link = {
  status: {
    connected: 'Connected',
    reconnecting: 'Reconnecting',
    disconnected: 'Disconnected',
  },
  attempt: 'Attempt %{attempt}',
  lastData: 'Last data %{time}',
  noData: 'No data yet',
  badgeLabel: 'Truck connection: %{status}',
  badgeHint: 'Shows details and what to try',
  sheet: {
    title: 'Truck connection',
    status: 'Status',
    gateway: 'Gateway ID',
    lastData: 'Last data',
    justNow: 'Just now',
  },
  setUp: 'Set up',
  permissionLabel: {
    bluetooth: 'Bluetooth',
    nearbyDevices: 'Nearby devices',
    location: 'Location',
  },
  diagnosis: {
    connected: {
      title: 'Your truck is sending data',
      advice: 'Cabsight stays connected with the screen off or another app in front.',
    },
    searching: {
      title: 'Looking for your truck',
      advice: 'Turn the ignition on and keep your phone in the cab.',
    },
    notFound: {
      title: 'Your phone cannot find the truck',
      advice:
        'Turn the ignition on and keep your phone in the cab. Check that the gateway is firmly plugged into the diagnostic port.',
    },
    locationOff: {
      title: 'Location is turned off',
      advice:
        'This phone needs Location on to find the truck over Bluetooth. Turn it on and retry.',
    },
    connectFailed: {
      title: 'Your phone could not connect to the truck',
      advice:
        'With the ignition on, turn Bluetooth off and on. If that does not help, unplug the gateway for 10 seconds while parked.',
    },
    dropped: {
      title: 'The connection was lost',
      advice:
        'This is normal when the ignition is off or you leave the cab. Cabsight reconnects by itself.',
    },
    silent: {
      title: 'The truck is not sending data',
      advice:
        'Turn the ignition on, and accept if your phone asks to pair. If nothing changes, forget the gateway in your Bluetooth settings and retry.',
    },
    wrongGateway: {
      title: 'This gateway is not set up for your truck',
      advice: 'Its data is ignored. Contact your fleet and give them the gateway ID below.',
    },
    undetermined: {
      title: 'Bluetooth is not set up',
      advice: 'Allow it to read your truck.',
    },
    denied: {
      title: 'Bluetooth permission denied',
      advice: 'Allow %{permission} in Settings to read your truck.',
    },
    off: {
      title: 'Bluetooth is off',
      advice: 'Turn it on to read your truck.',
    },
    unsupported: {
      title: 'This phone has no Bluetooth LE',
      advice: 'Ask your fleet for a phone that can connect to the truck.',
    },
  },
  service: {
    assigned: {
      title: 'Monitoring truck %{unitNumber}',
      body: 'Cabsight records trips and alerts you to engine faults.',
    },
    unassigned: {
      title: 'Waiting for a truck',
      body: 'Cabsight connects when your fleet assigns you one.',
    },
  },
};
