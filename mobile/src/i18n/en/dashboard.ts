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

  chart: {
    summary: '%{label} from %{start} to %{end}, between %{lowest} and %{highest}',
    empty: 'The truck sent no readings in this time.',
  },
};
