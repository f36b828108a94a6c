import type { FaultTableEntry } from '../../faultDescription';
import { CLUTCH_FAULTS } from './clutch';
import { FLUID_AND_AIR_FAULTS } from './fluidAndAir';
import { SHIFTING_FAULTS } from './shifting';

export const TRANSMISSION_FAULTS: readonly FaultTableEntry[] = [
  ...CLUTCH_FAULTS,
  ...FLUID_AND_AIR_FAULTS,
  ...SHIFTING_FAULTS,
];
