import type { FaultTableEntry } from '../../faultDescription';
import { CONTROLLERS_FAULTS } from './controllers';
import { NETWORK_FAULTS } from './network';
import { POWER_FAULTS } from './power';

export const ELECTRICAL_FAULTS: readonly FaultTableEntry[] = [
  ...CONTROLLERS_FAULTS,
  ...NETWORK_FAULTS,
  ...POWER_FAULTS,
];
