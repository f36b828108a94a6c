import type { FaultTableEntry } from '../../faultDescription';
import { ACCELERATOR_FAULTS } from './accelerator';
import { CRANKCASE_FAULTS } from './crankcase';
import { MISFIRE_FAULTS } from './misfire';
import { OIL_CONDITION_FAULTS } from './oilCondition';
import { OIL_PRESSURE_FAULTS } from './oilPressure';
import { PROTECTION_FAULTS } from './protection';
import { SPEED_AND_TIMING_FAULTS } from './speedAndTiming';
import { STARTING_FAULTS } from './starting';

export const ENGINE_FAULTS: readonly FaultTableEntry[] = [
  ...ACCELERATOR_FAULTS,
  ...CRANKCASE_FAULTS,
  ...MISFIRE_FAULTS,
  ...OIL_CONDITION_FAULTS,
  ...OIL_PRESSURE_FAULTS,
  ...PROTECTION_FAULTS,
  ...SPEED_AND_TIMING_FAULTS,
  ...STARTING_FAULTS,
];
