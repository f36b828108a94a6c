import type { FaultTableEntry } from '../../faultDescription';
import { MENTION_IN_REPORT, PEDAL_RISK, STOP_BEFORE_IDLE } from '../advice';

export const ACCELERATOR_FAULTS: readonly FaultTableEntry[] = [
  {
    spns: [91],
    fmis: null,
    severity: 'warning',
    title: 'Accelerator pedal signal problem',
    explanation: 'The truck is not getting a clean signal from the accelerator pedal.',
    advice: PEDAL_RISK,
  },
  {
    spns: [91],
    fmis: [0, 1, 2, 3, 4],
    severity: 'critical',
    title: 'Accelerator pedal has failed',
    explanation:
      'The pedal’s sensor or wiring is faulty. The engine may drop to idle and ignore the pedal.',
    advice: STOP_BEFORE_IDLE,
  },
  {
    spns: [91],
    fmis: [9, 19],
    severity: 'critical',
    title: 'Accelerator pedal signal is lost',
    explanation:
      'The pedal’s position is not getting through. The engine may drop to idle and ignore the pedal.',
    advice: STOP_BEFORE_IDLE,
  },
  {
    spns: [29, 2623],
    fmis: null,
    severity: 'warning',
    title: 'Accelerator backup sensor fault',
    explanation: 'The second of the accelerator’s two signals has a problem.',
    advice: PEDAL_RISK,
  },
  {
    spns: [2623],
    fmis: [4],
    severity: 'critical',
    title: 'Accelerator pedal wiring has failed',
    explanation:
      'One of the pedal’s two signals is gone. The engine may lose power or drop to idle.',
    advice: STOP_BEFORE_IDLE,
  },
  {
    spns: [558],
    fmis: null,
    severity: 'warning',
    title: 'Accelerator idle switch fault',
    explanation: 'The engine cannot be sure whether your foot is on the pedal.',
    advice: PEDAL_RISK,
  },
  {
    spns: [558],
    fmis: [9, 19],
    severity: 'critical',
    title: 'Accelerator idle signal is lost',
    explanation:
      'The engine is not being told whether your foot is on the pedal, and may drop to idle.',
    advice: STOP_BEFORE_IDLE,
  },
  {
    spns: [559],
    fmis: null,
    severity: 'info',
    title: 'Kickdown switch fault',
    explanation: 'Flooring the accelerator may not trigger a downshift.',
    advice: `Allow more room to pass or merge. ${MENTION_IN_REPORT}`,
  },
  {
    spns: [974],
    fmis: null,
    severity: 'warning',
    title: 'Remote throttle fault',
    explanation: 'There is a problem with the throttle control that is used from outside the cab.',
    advice: 'Do not use the remote throttle, and have it checked today.',
  },
  {
    spns: [974],
    fmis: [2, 3, 4, 19],
    severity: 'critical',
    title: 'Remote throttle has failed',
    explanation:
      'The throttle control outside the cab has a wiring or signal fault. The engine may drop to idle.',
    advice: `${STOP_BEFORE_IDLE} Turn off the remote throttle and any equipment that it runs.`,
  },
];
