import type { FaultTableEntry } from '../../faultDescription';
import { CHECK_BRAKE_LIGHTS, ENGINE_BRAKE_CAUTION } from '../advice';

export const CONTROLS_FAULTS: readonly FaultTableEntry[] = [
  {
    spns: [521, 597, 603],
    fmis: null,
    severity: 'warning',
    title: 'Brake pedal switch fault',
    explanation:
      'The truck cannot be sure when you press the brake. Cruise control may not cancel, and the brake lights may not work.',
    advice: CHECK_BRAKE_LIGHTS,
  },
  {
    spns: [1045, 1046],
    fmis: null,
    severity: 'warning',
    title: 'Brake light switch problem',
    explanation:
      'The brake computer has not seen a good signal from the pedal. On some trucks this clears at the first press of the brake.',
    advice: CHECK_BRAKE_LIGHTS,
  },
  {
    spns: [70],
    fmis: null,
    severity: 'warning',
    title: 'Parking brake signal problem',
    explanation:
      'The truck cannot be sure whether the parking brake is set. It may refuse a gear or a parked regen.',
    advice:
      'Select neutral and make sure that the parking brake holds before you leave the seat. Have it checked today.',
  },
  {
    spns: [619],
    fmis: null,
    severity: 'warning',
    title: 'Parking brake may not work properly',
    explanation: 'The part that sets and releases the parking brake has a problem.',
    advice:
      'Stop on level ground at the next safe place and test the parking brake. If it slips, stay in the seat with your foot on the brake until someone chocks the wheels. If it slips or drags, call your fleet before you drive on.',
  },
  {
    spns: [1072, 1073, 1112],
    fmis: null,
    severity: 'warning',
    title: 'Engine brake fault',
    explanation:
      'Part of the engine brake is not working, so it may be weak or missing on a downgrade.',
    advice: ENGINE_BRAKE_CAUTION,
  },
  {
    spns: [1074, 5543],
    fmis: null,
    severity: 'warning',
    title: 'Exhaust brake fault',
    explanation: 'The exhaust brake may be weak or missing on a downgrade.',
    advice: ENGINE_BRAKE_CAUTION,
  },
  {
    spns: [520, 571, 973, 1716],
    fmis: null,
    severity: 'warning',
    title: 'Engine brake control problem',
    explanation: 'The engine brake or retarder may not follow its switch.',
    advice: ENGINE_BRAKE_CAUTION,
  },
  {
    spns: [801],
    fmis: null,
    severity: 'warning',
    title: 'ABS cannot cancel the engine brake',
    explanation:
      'ABS may not be able to release the engine brake if the drive wheels start to slide.',
    advice:
      'Keep the engine brake off on wet or icy roads, and slow down before downgrades. Have it checked today.',
  },
  {
    spns: [1060, 1061, 1062, 1063, 1064, 1065, 1099, 1100, 1101, 1102, 1103, 1104],
    fmis: null,
    severity: 'warning',
    title: 'Brake linings may be worn',
    explanation: 'A brake’s lining is wearing thin, or the sensor that measures it is faulty.',
    advice:
      'Leave extra room, and have the brakes checked today. Do not drive on if they grind, pull or feel weak.',
  },
  {
    spns: [1099, 1100, 1101, 1102, 1103, 1104],
    fmis: [1],
    severity: 'warning',
    title: 'A brake lining is worn out',
    explanation:
      'One brake has almost no lining left, so the truck may pull or take longer to stop.',
    advice:
      'Leave extra room and stop at the next safe place, before any long downgrade. Call your fleet before you drive on.',
  },
  {
    spns: [3785, 3786, 3787, 3788, 3789, 3790, 3805, 3806],
    fmis: null,
    severity: 'warning',
    title: 'A brake may be out of adjustment',
    explanation: 'A brake is moving too far, not moving or dragging, or its sensor is faulty.',
    advice:
      'Leave extra room and stop at the next safe place. Look for smoke at the wheels without touching them, and call your fleet before you drive on.',
  },
];
