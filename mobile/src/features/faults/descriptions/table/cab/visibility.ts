import type { FaultTableEntry } from '../../faultDescription';
import { MENTION_IN_REPORT } from '../advice';

export const VISIBILITY_FAULTS: readonly FaultTableEntry[] = [
  {
    spns: [2863],
    fmis: null,
    severity: 'warning',
    title: 'Wiper switch fault',
    explanation:
      'The wipers may not follow the switch. They may run by themselves or miss some speeds.',
    advice:
      'Try the wipers before you need them, and do not drive in rain or snow without them. Have it checked today.',
  },
  {
    spns: [2866],
    fmis: null,
    severity: 'info',
    title: 'Windshield washer switch fault',
    explanation: 'The washer may not spray when you ask for it.',
    advice: `Clean the windshield by hand at your stops. ${MENTION_IN_REPORT}`,
  },
  {
    spns: [2348, 2350, 2653, 2655],
    fmis: null,
    severity: 'warning',
    title: 'Headlight fault',
    explanation: 'A headlight or its wiring has a problem.',
    advice:
      'Check the headlights at the next safe stop, and do not drive in the dark or bad weather without them. Have it fixed today.',
  },
  {
    spns: [880, 2372, 2374],
    fmis: null,
    severity: 'warning',
    title: 'Brake light fault',
    explanation:
      'A brake light or its wiring has a problem, so drivers behind may not see you slow down.',
    advice:
      'Slow down early, and check the brake lights and trailer cord at the next safe stop. Call your fleet before you drive on if they are out.',
  },
  {
    spns: [879, 881, 2368, 2370],
    fmis: null,
    severity: 'warning',
    title: 'Turn signal fault',
    explanation: 'A turn signal or its wiring has a problem.',
    advice:
      'Change lanes with extra care, and check the signals and trailer cord at the next safe stop. Have it fixed today.',
  },
  {
    spns: [882, 2378],
    fmis: null,
    severity: 'warning',
    title: 'Tail or marker light fault',
    explanation: 'A tail light, a marker light or their wiring has a problem.',
    advice:
      'Check the lights and trailer cord at the next safe stop, and have it fixed before you drive in the dark.',
  },
];
