import type { FaultTableEntry } from '../../faultDescription';
import { ABS_CAUTION, STABILITY_CAUTION } from '../advice';

export const VALVES_FAULTS: readonly FaultTableEntry[] = [
  {
    spns: [795, 932, 938],
    fmis: null,
    severity: 'warning',
    title: 'Left front ABS valve fault',
    explanation:
      'The valve that keeps the left front wheel from locking has a problem, so ABS may not work there.',
    advice: `${ABS_CAUTION} Pull over if the truck pulls to one side when you brake.`,
  },
  {
    spns: [796, 933, 939],
    fmis: null,
    severity: 'warning',
    title: 'Right front ABS valve fault',
    explanation:
      'The valve that keeps the right front wheel from locking has a problem, so ABS may not work there.',
    advice: `${ABS_CAUTION} Pull over if the truck pulls to one side when you brake.`,
  },
  {
    spns: [797, 934, 940],
    fmis: null,
    severity: 'warning',
    title: 'Left drive axle ABS valve fault',
    explanation:
      'The valve that keeps the left drive wheel from locking has a problem, so ABS may not work there.',
    advice: `${ABS_CAUTION} Pull over if the truck pulls to one side when you brake.`,
  },
  {
    spns: [798, 935, 941],
    fmis: null,
    severity: 'warning',
    title: 'Right drive axle ABS valve fault',
    explanation:
      'The valve that keeps the right drive wheel from locking has a problem, so ABS may not work there.',
    advice: `${ABS_CAUTION} Pull over if the truck pulls to one side when you brake.`,
  },
  {
    spns: [799, 936, 942],
    fmis: null,
    severity: 'warning',
    title: 'Left third axle ABS valve fault',
    explanation:
      'The valve that keeps the third axle’s left wheel from locking has a problem, so ABS may not work there.',
    advice: `${ABS_CAUTION} Pull over if the truck pulls to one side when you brake.`,
  },
  {
    spns: [800, 937, 943],
    fmis: null,
    severity: 'warning',
    title: 'Right third axle ABS valve fault',
    explanation:
      'The valve that keeps the third axle’s right wheel from locking has a problem, so ABS may not work there.',
    advice: `${ABS_CAUTION} Pull over if the truck pulls to one side when you brake.`,
  },
  {
    spns: [802, 803],
    fmis: null,
    severity: 'warning',
    title: 'ABS valves have a power fault',
    explanation:
      'A circuit that several ABS valves share has a problem, so ABS may be off. Normal braking should still work.',
    advice: ABS_CAUTION,
  },
  {
    spns: [563],
    fmis: null,
    severity: 'warning',
    title: 'ABS status is unknown',
    explanation: 'The engine or transmission cannot tell whether ABS is working.',
    advice: ABS_CAUTION,
  },
  {
    spns: [811],
    fmis: null,
    severity: 'warning',
    title: 'ABS warning lamp may not work',
    explanation: 'The dash may not tell you when ABS is off.',
    advice: ABS_CAUTION,
  },
  {
    spns: [1056],
    fmis: null,
    severity: 'warning',
    title: 'Trailer brake control valve fault',
    explanation:
      'The valve that lets the truck brake the trailer electronically has a problem, so stability control may be off.',
    advice: `At the next safe place, try the trailer brakes gently at walking speed. Do not drive on if they feel weak or drag. ${STABILITY_CAUTION}`,
  },
  {
    spns: [1042, 1792],
    fmis: null,
    severity: 'warning',
    title: 'Trailer ABS problem',
    explanation: 'The trailer’s ABS has a fault or is not in contact with the truck.',
    advice: `Check the trailer’s electrical cord at your next stop. ${ABS_CAUTION}`,
  },
  {
    spns: [1047, 1050, 1053],
    fmis: null,
    severity: 'warning',
    title: 'Electronic brake control fault',
    explanation:
      'The brakes on one axle are not under full electronic control, so the pedal may feel different.',
    advice: `${ABS_CAUTION} Pull over if the brakes feel weak or uneven.`,
  },
];
