import type { FaultTableEntry } from '../../faultDescription';
import { CONTROLLER_CAUTION, MENTION_IN_REPORT, STALL_RISK, STOP_BEFORE_STALL } from '../advice';

export const CONTROLLERS_FAULTS: readonly FaultTableEntry[] = [
  {
    spns: [629],
    fmis: null,
    severity: 'warning',
    title: 'Fault inside a truck computer',
    explanation: 'The computer that reported this code has found a problem in itself.',
    advice: CONTROLLER_CAUTION,
  },
  {
    spns: [629],
    fmis: [9],
    severity: 'critical',
    title: 'A main computer is not responding',
    explanation:
      'A computer that the truck depends on has stopped answering. The engine may lose power or stall.',
    advice: STOP_BEFORE_STALL,
  },
  {
    spns: [609, 5109, 5110, 5111, 5112, 5113, 5114, 5115, 5116, 5117],
    fmis: null,
    severity: 'warning',
    title: 'Fault in a secondary computer',
    explanation: 'One of the truck’s supporting computers has a problem.',
    advice: CONTROLLER_CAUTION,
  },
  {
    spns: [609],
    fmis: [2],
    severity: 'critical',
    title: 'Truck computers disagree',
    explanation:
      'Two computers that must work together are exchanging bad data. The engine may lose power or stall.',
    advice: STOP_BEFORE_STALL,
  },
  {
    spns: [628],
    fmis: null,
    severity: 'warning',
    title: 'Truck computer software fault',
    explanation: 'One of the truck’s computers has found a problem in its software.',
    advice: CONTROLLER_CAUTION,
  },
  {
    spns: [630, 1634, 1635],
    fmis: null,
    severity: 'warning',
    title: 'Truck computer settings fault',
    explanation:
      'The settings stored in one of the truck’s computers are missing, damaged or wrong for this truck.',
    advice: CONTROLLER_CAUTION,
  },
  {
    spns: [1136],
    fmis: null,
    severity: 'warning',
    title: 'Engine computer temperature problem',
    explanation: 'The engine’s computer is too hot, or the sensor inside it is faulty.',
    advice: STALL_RISK,
  },
  // J1939 assigns these SPNs but leaves their meaning to each manufacturer.
  {
    spns: [611, 612, 613, 614, 615],
    fmis: null,
    severity: 'warning',
    title: 'Fault that needs a shop’s scan tool',
    explanation:
      'Each maker gives this code its own meaning, so go by the system that reported it and the lamps on your dash.',
    advice: CONTROLLER_CAUTION,
  },
  {
    spns: [612],
    fmis: [2],
    severity: 'critical',
    title: 'Engine may have lost its RPM signals',
    explanation:
      'On Cummins engines this code means that both engine speed signals are bad, and the engine may stall. Other makers use it differently.',
    advice: STOP_BEFORE_STALL,
  },
  {
    spns: [1484],
    fmis: null,
    severity: 'info',
    title: 'Another computer has a fault',
    explanation: 'The engine has noticed a fault in one of the truck’s other computers.',
    advice: `Follow the advice for any other active fault. ${MENTION_IN_REPORT}`,
  },
  {
    spns: [237],
    fmis: null,
    severity: 'info',
    title: 'Stored VIN problem',
    explanation: 'A computer on the truck is missing the VIN or has a different one.',
    advice: `Keep driving. ${MENTION_IN_REPORT}`,
  },
  {
    spns: [251, 252, 961],
    fmis: null,
    severity: 'info',
    title: 'Truck’s clock may be wrong',
    explanation: 'One of the truck’s computers has lost the time or date.',
    advice: `Keep driving, and check that the times in your log are right. ${MENTION_IN_REPORT}`,
  },
  {
    spns: [701, 702, 703, 704, 705, 706, 707, 708, 709, 926],
    fmis: null,
    severity: 'info',
    title: 'Accessory circuit fault',
    explanation: 'A spare circuit has a problem. What it runs depends on how the truck was built.',
    advice: `Check your lights, dash lamps and equipment at your next stop. ${MENTION_IN_REPORT}`,
  },
  {
    spns: [441, 442, 1387, 1388],
    fmis: null,
    severity: 'warning',
    title: 'Add-on sensor problem',
    explanation:
      'An extra temperature or pressure sensor is faulty or out of range. What it measures depends on the truck.',
    advice:
      'Check your extra gauges, stop using any equipment that reads out of range, and have it checked today.',
  },
  {
    spns: [862],
    fmis: null,
    severity: 'info',
    title: 'Heater circuit fault',
    explanation:
      'One of the truck’s small electric heaters has a problem. It matters most in freezing weather.',
    advice: `Keep driving. ${MENTION_IN_REPORT}`,
  },
];
