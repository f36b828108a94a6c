import type { FaultTableEntry } from '../../faultDescription';
import {
  EMISSIONS_REPAIR,
  LOW_POWER_CAUTION,
  POWER_AND_BRAKING_LOSS,
  POWER_LOSS,
  TURBO_FAILURE_RISK,
} from '../advice';

export const SENSORS_FAULTS: readonly FaultTableEntry[] = [
  {
    spns: [3056, 3216, 3217, 3218],
    fmis: null,
    severity: 'warning',
    title: 'Engine-side NOx sensor fault',
    explanation:
      'The sensor that measures pollution leaving the engine has a problem. The truck uses it to decide how much DEF to spray.',
    advice: EMISSIONS_REPAIR,
  },
  {
    spns: [3222, 3223, 5024],
    fmis: null,
    severity: 'warning',
    title: 'Engine-side NOx sensor heater fault',
    explanation:
      'The sensor that measures pollution leaving the engine is not warming up properly.',
    advice: EMISSIONS_REPAIR,
  },
  {
    spns: [3057, 3226, 3227, 3228],
    fmis: null,
    severity: 'warning',
    title: 'Tailpipe NOx sensor fault',
    explanation:
      'The sensor that measures pollution at the tailpipe has a problem, so the truck cannot confirm that the DEF is working.',
    advice: EMISSIONS_REPAIR,
  },
  {
    spns: [3232, 3233, 5031],
    fmis: null,
    severity: 'warning',
    title: 'Tailpipe NOx sensor heater fault',
    explanation: 'The sensor that measures pollution at the tailpipe is not warming up properly.',
    advice: EMISSIONS_REPAIR,
  },
  {
    spns: [4377, 4380, 4382, 5848, 5851, 5853],
    fmis: null,
    severity: 'warning',
    title: 'Exhaust ammonia sensor fault',
    explanation:
      'The sensor that checks whether the right amount of DEF is being sprayed has a problem.',
    advice: EMISSIONS_REPAIR,
  },
  {
    spns: [5569, 5741, 5747, 5835, 6773, 6780, 7321, 7323, 7854],
    fmis: null,
    severity: 'warning',
    title: 'Tailpipe soot sensor problem',
    explanation:
      'The sensor that checks for soot getting past the exhaust filter is faulty or has an unusual reading.',
    advice: `Have it checked today, and tell your fleet if you see black smoke. ${POWER_LOSS}`,
  },
  {
    spns: [1209],
    fmis: null,
    severity: 'warning',
    title: 'Exhaust pressure problem',
    explanation:
      'The exhaust leaving the engine is not at the expected pressure, or soot has blocked its sensor.',
    advice: LOW_POWER_CAUTION,
  },
  {
    spns: [1209],
    fmis: [0, 15, 16],
    severity: 'warning',
    title: 'Exhaust pressure is high',
    explanation: 'Exhaust is backing up, often from a sticking turbo or a clogged exhaust filter.',
    advice: `Avoid hard pulls. ${TURBO_FAILURE_RISK} ${POWER_LOSS}`,
  },
  {
    spns: [649, 5625],
    fmis: null,
    severity: 'warning',
    title: 'Exhaust pressure valve fault',
    explanation:
      'The valve that holds back exhaust to warm the filter and help the engine brake is not working properly.',
    advice: POWER_AND_BRAKING_LOSS,
  },
  {
    spns: [3236],
    fmis: null,
    severity: 'warning',
    title: 'Exhaust flow problem',
    explanation:
      'The engine cannot work out how much exhaust is flowing, or the flow is not what it expects.',
    advice: EMISSIONS_REPAIR,
  },
];
