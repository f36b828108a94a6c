import type { FaultTableEntry } from '../../faultDescription';
import { DRIVER_ASSIST_CAUTION, MENTION_IN_REPORT } from '../advice';

export const DRIVER_ASSISTANCE_FAULTS: readonly FaultTableEntry[] = [
  {
    spns: [886],
    fmis: null,
    severity: 'warning',
    title: 'Collision radar is not working',
    explanation: 'Collision warning, automatic braking and adaptive cruise control may be off.',
    advice: `Clear any snow or mud from the radar on the bumper at your next stop. ${DRIVER_ASSIST_CAUTION}`,
  },
  {
    spns: [1590, 5606],
    fmis: null,
    severity: 'warning',
    title: 'Adaptive cruise control fault',
    explanation: 'Cruise control may not slow down for the vehicle ahead.',
    advice: DRIVER_ASSIST_CAUTION,
  },
  {
    spns: [1702, 1705],
    fmis: null,
    severity: 'warning',
    title: 'Lane camera is not working',
    explanation: 'Lane warnings may be off, and collision warning may be limited.',
    advice: `Clean the windshield in front of the camera at your next stop. ${DRIVER_ASSIST_CAUTION}`,
  },
  {
    spns: [596],
    fmis: null,
    severity: 'info',
    title: 'Cruise control on/off switch fault',
    explanation: 'The truck is not getting a clear signal from the cruise control switch.',
    advice: `Drive without cruise control. ${MENTION_IN_REPORT}`,
  },
  {
    spns: [599, 600, 601, 602],
    fmis: null,
    severity: 'info',
    title: 'Cruise control button fault',
    explanation: 'The set or resume button is stuck or is not sending a clear signal.',
    advice: `Drive without cruise control. ${MENTION_IN_REPORT}`,
  },
  {
    spns: [86, 527],
    fmis: null,
    severity: 'info',
    title: 'Cruise control problem',
    explanation: 'Cruise control may not switch on or hold its speed.',
    advice: `Drive without cruise control. ${MENTION_IN_REPORT}`,
  },
  {
    spns: [74],
    fmis: null,
    severity: 'info',
    title: 'Speed limiter notice',
    explanation: 'The truck has flagged its top speed setting, or went faster than it.',
    advice: `Watch your speed, especially downhill. ${MENTION_IN_REPORT}`,
  },
];
