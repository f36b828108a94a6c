import type { FaultTableEntry } from '../../faultDescription';
import { DRIVER_ASSIST_CAUTION, MENTION_IN_REPORT, STABILITY_CAUTION } from '../advice';

export const STABILITY_FAULTS: readonly FaultTableEntry[] = [
  {
    spns: [806],
    fmis: null,
    severity: 'warning',
    title: 'Drive axle traction valve fault',
    explanation:
      'The valve that brakes a spinning drive wheel has a problem, so traction and stability control may be off.',
    advice: STABILITY_CAUTION,
  },
  {
    spns: [807],
    fmis: null,
    severity: 'warning',
    title: 'Stability control valve fault',
    explanation:
      'A valve that lets the truck apply its own brakes has a problem, so traction and stability control may be off.',
    advice: STABILITY_CAUTION,
  },
  {
    spns: [1067, 1068],
    fmis: null,
    severity: 'warning',
    title: 'Brake pedal pressure sensor fault',
    explanation:
      'The brake computer cannot tell how firmly you are braking, so stability control may be off. Normal braking should still work.',
    advice: STABILITY_CAUTION,
  },
  {
    spns: [1059],
    fmis: null,
    severity: 'warning',
    title: 'Axle weight sensor fault',
    explanation:
      'The brake computer cannot tell how heavy the load is, so rollover protection may be off.',
    advice: STABILITY_CAUTION,
  },
  {
    spns: [1807],
    fmis: null,
    severity: 'warning',
    title: 'Steering position sensor fault',
    explanation:
      'Stability control cannot tell where you are steering and may be off. This often follows an alignment.',
    advice: STABILITY_CAUTION,
  },
  {
    spns: [1808],
    fmis: null,
    severity: 'warning',
    title: 'Skid sensor fault',
    explanation: 'Stability control cannot tell when the truck starts to spin, and may be off.',
    advice: STABILITY_CAUTION,
  },
  {
    spns: [1809, 1810],
    fmis: null,
    severity: 'warning',
    title: 'Stability motion sensor fault',
    explanation:
      'Stability control cannot feel the forces on the truck, so rollover protection may be off.',
    advice: STABILITY_CAUTION,
  },
  {
    spns: [576, 805, 1238],
    fmis: null,
    severity: 'info',
    title: 'Traction control switch is on or faulty',
    explanation:
      'Traction control is switched off or in its mud and snow mode, or the switch has a problem.',
    advice:
      'Put the switch back to normal for road driving. If this stays on, go gently on slick roads and tell your fleet.',
  },
  {
    spns: [577, 2622, 2912],
    fmis: null,
    severity: 'warning',
    title: 'Hill start assist may not work',
    explanation: 'The truck may not hold itself on a slope when you come off the brake.',
    advice:
      'Expect the truck to roll back on hills, and hold it with the brakes. Have it checked today.',
  },
  {
    spns: [1815],
    fmis: null,
    severity: 'info',
    title: 'Stability brake light signal problem',
    explanation: 'The brake lights may not come on when stability control brakes by itself.',
    advice: `Check at your next stop that the brake lights work with the pedal. ${MENTION_IN_REPORT}`,
  },
  {
    spns: [2917],
    fmis: null,
    severity: 'warning',
    title: 'Automatic braking may be off',
    explanation: 'The brakes may not respond to collision warning or adaptive cruise control.',
    advice: DRIVER_ASSIST_CAUTION,
  },
];
