import type { MetricName } from '@cabsight/contract';

const KM_PER_MILE = 1.609344;
const KPA_PER_PSI = 6.894757;

type StoredUnit = 'kph' | 'km' | 'celsius' | 'kpa' | 'rpm' | 'percent' | 'hours';

interface DisplayUnit {
  name: StoredUnit | 'mph' | 'mi' | 'fahrenheit' | 'psi';
  convertValue: (storedValue: number) => number;
}

const STORED_UNITS: Record<MetricName, StoredUnit> = {
  speedKph: 'kph',
  rpm: 'rpm',
  fuelPct: 'percent',
  defPct: 'percent',
  engineLoadPct: 'percent',
  coolantC: 'celsius',
  oilTempC: 'celsius',
  intakeC: 'celsius',
  oilKpa: 'kpa',
  boostKpa: 'kpa',
  airBrakeKpa: 'kpa',
  odometerKm: 'km',
  engineHours: 'hours',
};

const US_UNITS: Partial<Record<StoredUnit, DisplayUnit>> = {
  kph: { name: 'mph', convertValue: (kph) => kph / KM_PER_MILE },
  km: { name: 'mi', convertValue: (km) => km / KM_PER_MILE },
  celsius: { name: 'fahrenheit', convertValue: (celsius) => celsius * 1.8 + 32 },
  kpa: { name: 'psi', convertValue: (kpa) => kpa / KPA_PER_PSI },
};

export function getDisplayUnit(metric: MetricName, regionCode: string | null): DisplayUnit {
  const storedUnit = STORED_UNITS[metric];
  const usUnit = US_UNITS[storedUnit];
  if (regionCode === 'US' && usUnit) return usUnit;
  return { name: storedUnit, convertValue: (value) => value };
}
