import type { FaultTableEntry } from '../../faultDescription';
import {
  DEF_QUALITY,
  DEF_REFILL,
  EMISSIONS_REPAIR,
  LIMIT_TRIGGERS,
  SPEED_LIMIT_RISK,
} from '../advice';

export const TANK_FAULTS: readonly FaultTableEntry[] = [
  {
    spns: [1761, 3517, 3532, 4096],
    fmis: null,
    severity: 'warning',
    title: 'DEF gauge may be wrong',
    explanation:
      'The truck cannot tell how much DEF it has, and may act as if the tank were empty.',
    advice: `Keep the DEF tank topped up. ${EMISSIONS_REPAIR}`,
  },
  {
    spns: [1761, 3517],
    fmis: [17, 31],
    severity: 'warning',
    title: 'DEF is getting low',
    explanation: 'The DEF tank is down to its reserve.',
    advice: `Fill the DEF tank at your next chance. If it runs out, the engine will lose power and can be limited to 5 mph (8 km/h). ${LIMIT_TRIGGERS}`,
  },
  {
    spns: [1761, 3517],
    fmis: [14, 18],
    severity: 'warning',
    title: 'DEF is very low',
    explanation: 'The DEF tank is almost empty, and the engine may already be cutting its power.',
    advice: DEF_REFILL,
  },
  {
    spns: [1761, 3517],
    fmis: [1],
    severity: 'warning',
    title: 'DEF tank is empty',
    explanation: 'The truck has run out of DEF and is starting to limit the engine.',
    advice: DEF_REFILL,
  },
  {
    spns: [4096],
    fmis: [0, 1, 14, 15, 16, 17, 18, 31],
    severity: 'warning',
    title: 'Truck reports an empty DEF tank',
    explanation:
      'The truck believes that it is out of DEF. If the tank is not empty, its sensor needs a repair today.',
    advice: DEF_REFILL,
  },
  {
    spns: [5245],
    fmis: null,
    severity: 'warning',
    title: 'Low DEF warning',
    explanation: 'The low DEF lamp is on, or there is a problem with its signal.',
    advice: `Fill the DEF tank at your next chance, and tell your fleet today if this stays on. ${SPEED_LIMIT_RISK} ${LIMIT_TRIGGERS}`,
  },
  {
    spns: [3364, 3516, 3521],
    fmis: null,
    severity: 'warning',
    title: 'DEF quality cannot be confirmed',
    explanation: 'The sensor that checks the DEF has a problem or does not recognize the fluid.',
    advice: EMISSIONS_REPAIR,
  },
  {
    spns: [3364, 3516, 3521],
    fmis: [0, 1, 15, 16, 17, 18, 31],
    severity: 'warning',
    title: 'DEF quality is poor',
    explanation: 'The fluid in the DEF tank is too weak, too strong or contaminated.',
    advice: DEF_QUALITY,
  },
  {
    spns: [4094, 5841],
    fmis: null,
    severity: 'warning',
    title: 'DEF may be bad',
    explanation:
      'The exhaust is not getting clean, and the truck suspects old, watered-down or contaminated DEF.',
    advice: DEF_QUALITY,
  },
  {
    spns: [3031, 3515, 4365],
    fmis: null,
    severity: 'warning',
    title: 'DEF temperature problem',
    explanation: 'The DEF is too hot or too cold, or the sensor that measures it is faulty.',
    advice: EMISSIONS_REPAIR,
  },
];
