import type { FaultTableEntry } from '../../faultDescription';
import { COOLANT_FAULTS } from './coolant';
import { FAN_AND_PUMP_FAULTS } from './fanAndPump';

export const COOLING_FAULTS: readonly FaultTableEntry[] = [
  ...COOLANT_FAULTS,
  ...FAN_AND_PUMP_FAULTS,
];
