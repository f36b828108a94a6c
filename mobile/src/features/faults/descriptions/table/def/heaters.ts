import type { FaultTableEntry } from '../../faultDescription';
import { EMISSIONS_REPAIR } from '../advice';

export const HEATERS_FAULTS: readonly FaultTableEntry[] = [
  {
    spns: [3363, 4366],
    fmis: null,
    severity: 'warning',
    title: 'DEF tank heater fault',
    explanation:
      'The heater that thaws the DEF tank is not working properly, so the fluid may freeze or overheat.',
    advice: EMISSIONS_REPAIR,
  },
  {
    spns: [4340, 4342, 4344, 4346, 4354, 4355, 4356, 4357, 5488],
    fmis: null,
    severity: 'warning',
    title: 'DEF line heater fault',
    explanation:
      'A heater on one of the DEF lines has a problem, so the line can freeze in cold weather.',
    advice: EMISSIONS_REPAIR,
  },
  {
    spns: [5491, 7069],
    fmis: null,
    severity: 'warning',
    title: 'DEF line heater relay fault',
    explanation:
      'The relay that powers the DEF line heaters has a problem, so the lines can freeze in cold weather.',
    advice: EMISSIONS_REPAIR,
  },
  {
    spns: [5745, 5746, 5798, 6327],
    fmis: null,
    severity: 'warning',
    title: 'DEF dosing heater fault',
    explanation:
      'A heater for the parts that pump and spray DEF has a problem, so they can freeze in cold weather.',
    advice: EMISSIONS_REPAIR,
  },
  {
    spns: [6802],
    fmis: null,
    severity: 'warning',
    title: 'DEF system is frozen',
    explanation: 'The DEF has not thawed as it should, so the truck cannot spray it.',
    advice: `Never add anything to the DEF or heat it with a flame. ${EMISSIONS_REPAIR}`,
  },
];
