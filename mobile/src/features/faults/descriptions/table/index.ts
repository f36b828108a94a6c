import type { FaultTableEntry } from '../faultDescription';
import { AIR_INTAKE_FAULTS } from './airIntake';
import { BRAKES_FAULTS } from './brakes';
import { CAB_FAULTS } from './cab';
import { COOLING_FAULTS } from './cooling';
import { DEF_FAULTS } from './def';
import { ELECTRICAL_FAULTS } from './electrical';
import { ENGINE_FAULTS } from './engine';
import { EXHAUST_FAULTS } from './exhaust';
import { FUEL_FAULTS } from './fuel';
import { TIRES_FAULTS } from './tires';
import { TRANSMISSION_FAULTS } from './transmission';

export const FAULT_TABLE: readonly FaultTableEntry[] = [
  ...AIR_INTAKE_FAULTS,
  ...BRAKES_FAULTS,
  ...CAB_FAULTS,
  ...COOLING_FAULTS,
  ...DEF_FAULTS,
  ...ELECTRICAL_FAULTS,
  ...ENGINE_FAULTS,
  ...EXHAUST_FAULTS,
  ...FUEL_FAULTS,
  ...TIRES_FAULTS,
  ...TRANSMISSION_FAULTS,
];
