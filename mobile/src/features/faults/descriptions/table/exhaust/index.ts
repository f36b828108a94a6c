import type { FaultTableEntry } from '../../faultDescription';
import { FILTER_FAULTS } from './filter';
import { REGENERATION_FAULTS } from './regeneration';
import { SENSORS_FAULTS } from './sensors';
import { TEMPERATURE_FAULTS } from './temperature';

export const EXHAUST_FAULTS: readonly FaultTableEntry[] = [
  ...FILTER_FAULTS,
  ...REGENERATION_FAULTS,
  ...SENSORS_FAULTS,
  ...TEMPERATURE_FAULTS,
];
