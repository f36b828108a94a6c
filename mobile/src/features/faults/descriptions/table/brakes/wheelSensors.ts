import type { FaultTableEntry } from '../../faultDescription';
import { ABS_CAUTION, WHEEL_BEARING_RISK } from '../advice';

export const WHEEL_SENSORS_FAULTS: readonly FaultTableEntry[] = [
  {
    spns: [789],
    fmis: null,
    severity: 'warning',
    title: 'Left front ABS sensor fault',
    explanation:
      'The brakes are not getting a good speed signal from the left front wheel, so it can lock in a sudden stop. Normal braking should still work.',
    advice: ABS_CAUTION,
  },
  {
    spns: [790],
    fmis: null,
    severity: 'warning',
    title: 'Right front ABS sensor fault',
    explanation:
      'The brakes are not getting a good speed signal from the right front wheel, so it can lock in a sudden stop. Normal braking should still work.',
    advice: ABS_CAUTION,
  },
  {
    spns: [791],
    fmis: null,
    severity: 'warning',
    title: 'Left drive axle ABS sensor fault',
    explanation:
      'The brakes are not getting a good speed signal from the left drive wheel, so it can lock in a sudden stop. Normal braking should still work.',
    advice: ABS_CAUTION,
  },
  {
    spns: [792],
    fmis: null,
    severity: 'warning',
    title: 'Right drive axle ABS sensor fault',
    explanation:
      'The brakes are not getting a good speed signal from the right drive wheel, so it can lock in a sudden stop. Normal braking should still work.',
    advice: ABS_CAUTION,
  },
  {
    spns: [793],
    fmis: null,
    severity: 'warning',
    title: 'Left third axle ABS sensor fault',
    explanation:
      'The brakes are not getting a good speed signal from the third axle’s left wheel, so it can lock in a sudden stop. Normal braking should still work.',
    advice: ABS_CAUTION,
  },
  {
    spns: [794],
    fmis: null,
    severity: 'warning',
    title: 'Right third axle ABS sensor fault',
    explanation:
      'The brakes are not getting a good speed signal from the third axle’s right wheel, so it can lock in a sudden stop. Normal braking should still work.',
    advice: ABS_CAUTION,
  },
  {
    spns: [789],
    fmis: [1, 7],
    severity: 'warning',
    title: 'Left front ABS signal is weak',
    explanation:
      'The sensor at the left front wheel is out of position or its ring is damaged. A loose wheel bearing can cause this. Normal braking should still work.',
    advice: `${ABS_CAUTION} ${WHEEL_BEARING_RISK}`,
  },
  {
    spns: [790],
    fmis: [1, 7],
    severity: 'warning',
    title: 'Right front ABS signal is weak',
    explanation:
      'The sensor at the right front wheel is out of position or its ring is damaged. A loose wheel bearing can cause this. Normal braking should still work.',
    advice: `${ABS_CAUTION} ${WHEEL_BEARING_RISK}`,
  },
  {
    spns: [791],
    fmis: [1, 7],
    severity: 'warning',
    title: 'Left drive axle ABS signal is weak',
    explanation:
      'The sensor at the left drive wheel is out of position or its ring is damaged. A loose wheel bearing can cause this. Normal braking should still work.',
    advice: `${ABS_CAUTION} ${WHEEL_BEARING_RISK}`,
  },
  {
    spns: [792],
    fmis: [1, 7],
    severity: 'warning',
    title: 'Right drive axle ABS signal is weak',
    explanation:
      'The sensor at the right drive wheel is out of position or its ring is damaged. A loose wheel bearing can cause this. Normal braking should still work.',
    advice: `${ABS_CAUTION} ${WHEEL_BEARING_RISK}`,
  },
  {
    spns: [793],
    fmis: [1, 7],
    severity: 'warning',
    title: 'Left third axle ABS signal is weak',
    explanation:
      'The sensor at the third axle’s left wheel is out of position or its ring is damaged. A loose wheel bearing can cause this. Normal braking should still work.',
    advice: `${ABS_CAUTION} ${WHEEL_BEARING_RISK}`,
  },
  {
    spns: [794],
    fmis: [1, 7],
    severity: 'warning',
    title: 'Right third axle ABS signal is weak',
    explanation:
      'The sensor at the third axle’s right wheel is out of position or its ring is damaged. A loose wheel bearing can cause this. Normal braking should still work.',
    advice: `${ABS_CAUTION} ${WHEEL_BEARING_RISK}`,
  },
  {
    spns: [904, 905, 906, 907, 908],
    fmis: null,
    severity: 'warning',
    title: 'Wheel speed data problem',
    explanation:
      'The engine or transmission is not getting good wheel speeds from the brakes. ABS, cruise control or shifting may be affected.',
    advice: ABS_CAUTION,
  },
  {
    spns: [810, 815],
    fmis: null,
    severity: 'warning',
    title: 'ABS speed signal problem',
    explanation: 'The brake computer is not getting a speed signal that it can trust.',
    advice: ABS_CAUTION,
  },
  {
    spns: [1069],
    fmis: null,
    severity: 'warning',
    title: 'Tire sizes do not match for ABS',
    explanation:
      'The wheels are turning at different speeds, from a low tire or tires of different sizes.',
    advice: `Check your tires at the next safe stop. ${ABS_CAUTION}`,
  },
];
