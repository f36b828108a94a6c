import type { FaultTableEntry } from '../../faultDescription';
import { DRIVER_ASSISTANCE_FAULTS } from './driverAssistance';
import { INSTRUMENTS_FAULTS } from './instruments';
import { VISIBILITY_FAULTS } from './visibility';

export const CAB_FAULTS: readonly FaultTableEntry[] = [
  ...DRIVER_ASSISTANCE_FAULTS,
  ...INSTRUMENTS_FAULTS,
  ...VISIBILITY_FAULTS,
];
