import type { FaultTableEntry } from '../../faultDescription';
import { AIR_SUPPLY_FAULTS } from './airSupply';
import { CONTROLS_FAULTS } from './controls';
import { STABILITY_FAULTS } from './stability';
import { VALVES_FAULTS } from './valves';
import { WHEEL_SENSORS_FAULTS } from './wheelSensors';

export const BRAKES_FAULTS: readonly FaultTableEntry[] = [
  ...AIR_SUPPLY_FAULTS,
  ...CONTROLS_FAULTS,
  ...STABILITY_FAULTS,
  ...VALVES_FAULTS,
  ...WHEEL_SENSORS_FAULTS,
];
