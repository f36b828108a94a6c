import type { FaultTableEntry } from '../../faultDescription';
import {
  EMISSIONS_REPAIR,
  FILTER_CHECK,
  PARKED_REGEN,
  POWER_LOSS,
  REGEN_SAFETY,
  SHUTDOWN_RISK,
  STOP_FOR_FILTER,
} from '../advice';

export const FILTER_FAULTS: readonly FaultTableEntry[] = [
  {
    spns: [81, 3251, 3253, 3609, 3610],
    fmis: null,
    severity: 'warning',
    title: 'Exhaust filter pressure problem',
    explanation:
      'The engine cannot tell how easily exhaust flows through the filter, so the filter may not clean itself.',
    advice: FILTER_CHECK,
  },
  {
    spns: [81, 3251, 3609],
    fmis: [0],
    severity: 'critical',
    title: 'Exhaust filter is badly clogged',
    explanation: 'Exhaust can barely get through. Driving on can damage the filter and the engine.',
    advice: STOP_FOR_FILTER,
  },
  {
    spns: [3610],
    fmis: [0],
    severity: 'critical',
    title: 'Exhaust is blocked after the filter',
    explanation: 'Exhaust can barely get out. The DEF catalyst or the tailpipe may be blocked.',
    advice: STOP_FOR_FILTER,
  },
  {
    spns: [81, 3251, 3609],
    fmis: [15, 16],
    severity: 'warning',
    title: 'Exhaust filter is clogging',
    explanation: 'Soot is building up in the filter faster than it burns off. A regen cleans it.',
    advice: `${PARKED_REGEN} ${SHUTDOWN_RISK}`,
  },
  {
    spns: [3701, 3719],
    fmis: null,
    severity: 'warning',
    title: 'Exhaust filter soot level problem',
    explanation: 'The engine cannot work out how much soot is in the exhaust filter.',
    advice: FILTER_CHECK,
  },
  {
    spns: [3701, 3719],
    fmis: [0],
    severity: 'critical',
    title: 'Exhaust filter is full of soot',
    explanation:
      'The filter is too full to clean itself safely. Driving on can damage it and the engine.',
    advice: STOP_FOR_FILTER,
  },
  {
    spns: [3701, 3719],
    fmis: [14, 16],
    severity: 'warning',
    title: 'Exhaust filter needs a regen now',
    explanation:
      'The filter is nearly full of soot. If it fills up, the truck will need a shop or a tow.',
    advice: `${PARKED_REGEN} ${SHUTDOWN_RISK}`,
  },
  {
    spns: [3701, 3719],
    fmis: [15, 31],
    severity: 'warning',
    title: 'Exhaust filter needs a regen soon',
    explanation:
      'Soot has built up, usually from idling or slow driving. A steady highway run may burn it off.',
    advice: `If the filter lamp stays on, do a parked regen today. ${REGEN_SAFETY} ${POWER_LOSS}`,
  },
  {
    spns: [3720],
    fmis: null,
    severity: 'warning',
    title: 'Exhaust filter ash level problem',
    explanation: 'Ash builds up in the filter over time, and only a shop can clean it out.',
    advice: `Have the filter checked today. ${POWER_LOSS}`,
  },
  {
    spns: [3720],
    fmis: [15],
    severity: 'info',
    title: 'Exhaust filter is due for cleaning',
    explanation: 'Ash has built up over many miles. A regen does not remove it.',
    advice: 'Keep driving, and tell your fleet so they can book a cleaning.',
  },
  {
    spns: [3720],
    fmis: [0, 16],
    severity: 'warning',
    title: 'Exhaust filter is full of ash',
    explanation: 'The filter needs to be cleaned in a shop. A regen does not remove ash.',
    advice: `Ask your fleet today to book the cleaning. ${POWER_LOSS}`,
  },
  {
    spns: [3064, 3936],
    fmis: null,
    severity: 'warning',
    title: 'Exhaust filter is not working properly',
    explanation:
      'The filter that traps soot failed one of the engine’s checks. It may be cracked or clogged.',
    advice: FILTER_CHECK,
  },
  {
    spns: [4795],
    fmis: null,
    severity: 'warning',
    title: 'Exhaust filter is not detected',
    explanation: 'Exhaust is flowing as if the filter were broken or missing.',
    advice: EMISSIONS_REPAIR,
  },
  {
    spns: [4796],
    fmis: null,
    severity: 'warning',
    title: 'Exhaust catalyst is not detected',
    explanation:
      'The catalyst that heats the exhaust filter is acting as if it were broken or missing.',
    advice: EMISSIONS_REPAIR,
  },
  {
    spns: [3050, 5018, 5298],
    fmis: null,
    severity: 'warning',
    title: 'Exhaust catalyst is not working well',
    explanation:
      'A catalyst in the exhaust is worn or coated with soot, so the filter may not clean itself.',
    advice: FILTER_CHECK,
  },
];
