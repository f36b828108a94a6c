export const dashboard = {
  // A tile uses the short label, because its section's title says the rest.
  metrics: {
    speedKph: { label: 'Speed', shortLabel: 'Speed' },
    rpm: { label: 'RPM', shortLabel: 'RPM' },
    fuelPct: { label: 'Fuel', shortLabel: 'Fuel' },
    defPct: { label: 'DEF', shortLabel: 'DEF' },
    engineLoadPct: { label: 'Engine load', shortLabel: 'Engine load' },
    coolantC: { label: 'Coolant temperature', shortLabel: 'Coolant' },
    oilTempC: { label: 'Oil temperature', shortLabel: 'Oil' },
    intakeC: { label: 'Intake temperature', shortLabel: 'Intake' },
    oilKpa: { label: 'Oil pressure', shortLabel: 'Oil' },
    boostKpa: { label: 'Boost pressure', shortLabel: 'Boost' },
    airBrakeKpa: { label: 'Air brake pressure', shortLabel: 'Air brake' },
    odometerKm: { label: 'Odometer', shortLabel: 'Odometer' },
    engineHours: { label: 'Engine hours', shortLabel: 'Engine hours' },
  },

  temperatures: 'Temperatures',
  pressures: 'Pressures',

  warnings: {
    low: { warning: 'Low', danger: 'Very low' },
    high: { warning: 'Hot', danger: 'Very hot' },
  },

  stale: {
    caption: 'At %{time}',
    spoken: 'out of date, last updated at %{time}',
  },

  waiting: {
    title: 'Waiting for the truck',
    message: 'Turn the ignition on to see readings.',
  },

  history: {
    hint: 'Shows the last hour',
    title: 'Last hour',
    lowest: 'Lowest',
    highest: 'Highest',
    emptyTitle: 'No readings in the last hour',
    emptyMessage: 'The ignition was off, the truck was not connected, or it does not report this.',
    error: 'Could not load the last hour',
  },

  chart: {
    summary: '%{label} from %{start} to %{end}, between %{lowest} and %{highest}',
    empty: 'The truck sent no readings in this time.',
  },
};
