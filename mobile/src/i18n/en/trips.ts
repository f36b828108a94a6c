export const trips = {
  title: 'Trip',
  recording: 'Recording',
  start: 'Start trip',
  end: 'End trip',
  errorTitle: 'Trips are not being recorded',
  errorMessage: 'Cabsight cannot use this phone’s storage, and keeps trying. Free up some space.',
  noActiveTrip: 'No active trip',
  autoStartHint: 'A trip starts by itself once you are driving.',

  distance: 'Distance',
  duration: 'Duration',
  startedAt: 'Started %{time}',
  movingTime: 'Moving %{duration}',
  tripCount: { one: '1 trip', other: '%{count} trips' },
  timeRange: '%{start} – %{end}',

  position: {
    current: 'Current position',
    lastKnown: 'Last known position',
    none: 'None yet',
    openInMaps: 'Open in Maps',
    openFailed: 'No maps app opened. Install one, or use the coordinates.',
  },

  map: {
    label: 'Route map',
    recenter: 'Re-center',
    north: 'N',
    start: 'Start',
    end: 'End',
    truck: 'Your truck',
    odometerOnly: 'Your distance still comes from the odometer',
    undetermined: 'Location off',
    allow: 'Allow location',
    waiting: 'Waiting for GPS…',
    routeHint: 'Your route will appear here',
    noRoute: 'No route was recorded',
    locationOff: 'Location off – enable in Settings',
    servicesOffHint: 'Turn on Location for the whole phone.',
    approximate: 'Precise location is off',
    approximateHint: 'Turn it on in Settings to record your route.',
  },

  history: {
    title: 'Trip history',
    emptyTitle: 'No trips yet',
    emptyMessage: 'Each trip appears here when it ends.',
    errorTitle: 'Could not load your trips',
    pageErrorTitle: 'Could not load older trips',
    lastSevenDays: 'Last 7 days',
  },

  detail: {
    errorTitle: 'Could not load this trip',
    missingTitle: 'This trip is no longer on this phone',
    missingMessage: 'Synced trips are kept here for 30 days. Your fleet has the full record.',
    speedChart: 'Speed, %{unit}',
    moving: 'Moving',
    idling: 'Idling',
    topSpeed: 'Top speed',
    startOdometer: 'Start odometer',
    endOdometer: 'End odometer',
    faults: 'Faults on this trip',
    noFaults: 'None',
  },

  distanceSource: {
    odometer: 'From the odometer',
    gps: 'From GPS',
    mixed: 'From odometer and GPS',
    none: 'No distance recorded',
  },

  backgroundLocation: {
    title: 'Record your whole route',
    purpose:
      'Cabsight collects your location during a trip, even when the app is closed or not in use, to draw your route and share it with your fleet.',
    limit: 'It stops when the trip ends. Your distance is recorded either way.',
    androidStep: 'Next, choose “Allow all the time”.',
    iosStep: 'Next, choose “Change to Always Allow”.',
    accept: 'Continue',
    decline: 'Not now',
  },

  trackingNotification: {
    title: 'Recording your trip',
    body: 'Location stops when the trip ends.',
  },
};
