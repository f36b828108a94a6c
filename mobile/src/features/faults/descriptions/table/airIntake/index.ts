import type { FaultTableEntry } from '../../faultDescription';
import { INTAKE_AIR_FAULTS } from './intakeAir';
import { RECIRCULATION_FAULTS } from './recirculation';
import { TURBO_FAULTS } from './turbo';

export const AIR_INTAKE_FAULTS: readonly FaultTableEntry[] = [
  ...INTAKE_AIR_FAULTS,
  ...RECIRCULATION_FAULTS,
  ...TURBO_FAULTS,
];
