import type { FaultTableEntry } from '../../faultDescription';
import { MISFIRE_CAUTION } from '../advice';

export const MISFIRE_FAULTS: readonly FaultTableEntry[] = [
  {
    spns: [1322],
    fmis: null,
    severity: 'warning',
    title: 'Several cylinders are misfiring',
    explanation:
      'More than one cylinder is not firing properly. Unburned fuel can overheat the exhaust.',
    advice: MISFIRE_CAUTION,
  },
  {
    spns: [1323],
    fmis: null,
    severity: 'warning',
    title: 'Cylinder 1 is misfiring',
    explanation: 'This cylinder is not firing properly, so the engine may shake and pull weakly.',
    advice: MISFIRE_CAUTION,
  },
  {
    spns: [1324],
    fmis: null,
    severity: 'warning',
    title: 'Cylinder 2 is misfiring',
    explanation: 'This cylinder is not firing properly, so the engine may shake and pull weakly.',
    advice: MISFIRE_CAUTION,
  },
  {
    spns: [1325],
    fmis: null,
    severity: 'warning',
    title: 'Cylinder 3 is misfiring',
    explanation: 'This cylinder is not firing properly, so the engine may shake and pull weakly.',
    advice: MISFIRE_CAUTION,
  },
  {
    spns: [1326],
    fmis: null,
    severity: 'warning',
    title: 'Cylinder 4 is misfiring',
    explanation: 'This cylinder is not firing properly, so the engine may shake and pull weakly.',
    advice: MISFIRE_CAUTION,
  },
  {
    spns: [1327],
    fmis: null,
    severity: 'warning',
    title: 'Cylinder 5 is misfiring',
    explanation: 'This cylinder is not firing properly, so the engine may shake and pull weakly.',
    advice: MISFIRE_CAUTION,
  },
  {
    spns: [1328],
    fmis: null,
    severity: 'warning',
    title: 'Cylinder 6 is misfiring',
    explanation: 'This cylinder is not firing properly, so the engine may shake and pull weakly.',
    advice: MISFIRE_CAUTION,
  },
];
