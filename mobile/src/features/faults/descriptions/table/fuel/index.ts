import type { FaultTableEntry } from '../../faultDescription';
import { INJECTION_PRESSURE_FAULTS } from './injectionPressure';
import { INJECTORS_FAULTS } from './injectors';
import { SUPPLY_FAULTS } from './supply';
import { TANK_FAULTS } from './tank';

export const FUEL_FAULTS: readonly FaultTableEntry[] = [
  ...INJECTION_PRESSURE_FAULTS,
  ...INJECTORS_FAULTS,
  ...SUPPLY_FAULTS,
  ...TANK_FAULTS,
];
