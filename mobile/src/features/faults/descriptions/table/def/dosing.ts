import type { FaultTableEntry } from '../../faultDescription';
import { EMISSIONS_REPAIR } from '../advice';

export const DOSING_FAULTS: readonly FaultTableEntry[] = [
  {
    spns: [3360, 6309],
    fmis: null,
    severity: 'warning',
    title: 'DEF computer fault',
    explanation: 'The unit that runs the DEF pump and injector has a problem.',
    advice: EMISSIONS_REPAIR,
  },
  {
    spns: [3361],
    fmis: null,
    severity: 'warning',
    title: 'DEF dosing unit fault',
    explanation: 'The unit that meters DEF into the exhaust is not working properly.',
    advice: EMISSIONS_REPAIR,
  },
  {
    spns: [5394],
    fmis: null,
    severity: 'warning',
    title: 'DEF injector fault',
    explanation: 'The valve that sprays DEF into the exhaust is faulty or blocked by dried DEF.',
    advice: EMISSIONS_REPAIR,
  },
  {
    spns: [4337],
    fmis: null,
    severity: 'warning',
    title: 'DEF injector temperature problem',
    explanation: 'The valve that sprays DEF is too hot or too cold, or its sensor is faulty.',
    advice: EMISSIONS_REPAIR,
  },
  {
    spns: [3362, 5392],
    fmis: null,
    severity: 'warning',
    title: 'DEF pump cannot draw fluid',
    explanation:
      'DEF is not reaching the pump. The tank may be low, or a line may be blocked, frozen or leaking.',
    advice: `Check the DEF level at your next stop. ${EMISSIONS_REPAIR}`,
  },
  {
    spns: [4334],
    fmis: null,
    severity: 'warning',
    title: 'DEF pressure problem',
    explanation:
      'DEF is not reaching its injector at the right pressure. A clogged filter or a leak is a common cause.',
    advice: `Look for white crust around the DEF lines at your next stop. ${EMISSIONS_REPAIR}`,
  },
  {
    spns: [4374, 4375, 5485, 7107],
    fmis: null,
    severity: 'warning',
    title: 'DEF pump fault',
    explanation: 'The pump that sends DEF to the exhaust is not working properly.',
    advice: EMISSIONS_REPAIR,
  },
  {
    spns: [4376],
    fmis: null,
    severity: 'warning',
    title: 'DEF return valve fault',
    explanation:
      'The valve that drains DEF back to the tank has a problem, so fluid could freeze in the lines.',
    advice: EMISSIONS_REPAIR,
  },
  {
    spns: [4335, 4336],
    fmis: null,
    severity: 'warning',
    title: 'DEF air supply fault',
    explanation: 'The air that helps spray DEF into the exhaust is not flowing properly.',
    advice: EMISSIONS_REPAIR,
  },
  {
    spns: [3826, 3828, 4093, 4331, 4339, 5839],
    fmis: null,
    severity: 'warning',
    title: 'Truck is using the wrong amount of DEF',
    explanation:
      'The truck cannot get its DEF spray right. The injector may be partly blocked, or the fluid may be poor.',
    advice: EMISSIONS_REPAIR,
  },
  {
    spns: [4095, 5840],
    fmis: null,
    severity: 'warning',
    title: 'DEF spray has stopped',
    explanation: 'The truck is no longer spraying DEF into the exhaust.',
    advice: EMISSIONS_REPAIR,
  },
];
