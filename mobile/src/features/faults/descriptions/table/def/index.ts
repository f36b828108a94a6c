import type { FaultTableEntry } from '../../faultDescription';
import { DOSING_FAULTS } from './dosing';
import { HEATERS_FAULTS } from './heaters';
import { INDUCEMENT_FAULTS } from './inducement';
import { TANK_FAULTS } from './tank';

export const DEF_FAULTS: readonly FaultTableEntry[] = [
  ...DOSING_FAULTS,
  ...HEATERS_FAULTS,
  ...INDUCEMENT_FAULTS,
  ...TANK_FAULTS,
];
