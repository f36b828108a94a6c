import type { FaultTableEntry } from '../../faultDescription';
import { MENTION_IN_REPORT, POWER_LOSS } from '../advice';

export const INSTRUMENTS_FAULTS: readonly FaultTableEntry[] = [
  {
    spns: [84, 228, 1623, 1624],
    fmis: null,
    severity: 'warning',
    title: 'Speedometer may be wrong',
    explanation:
      'The truck is not getting a good road speed signal. Cruise control and shifting may be affected.',
    advice: `Drive without cruise control, keep your speed down and have it checked today. ${POWER_LOSS}`,
  },
  {
    spns: [84],
    fmis: [0, 15, 16],
    severity: 'info',
    title: 'Truck went over its set speed',
    explanation: 'The truck recorded a speed above a limit set in its computer.',
    advice: 'Slow down gradually, and choose a lower gear before downgrades.',
  },
  {
    spns: [245, 917],
    fmis: null,
    severity: 'info',
    title: 'Odometer signal problem',
    explanation: 'The mileage is not reaching the dash, or two computers disagree about it.',
    advice: `Keep driving, and check that the miles in your log are right. ${MENTION_IN_REPORT}`,
  },
  {
    spns: [235, 247, 1033],
    fmis: null,
    severity: 'info',
    title: 'Engine hours signal problem',
    explanation: 'The engine’s running or idle hours are not being reported properly.',
    advice: `Keep driving, and check that the engine hours in your log are right. ${MENTION_IN_REPORT}`,
  },
  {
    spns: [248, 1028],
    fmis: null,
    severity: 'info',
    title: 'PTO totals are not being reported',
    explanation:
      'The dash is not getting the hours or fuel used by the power take-off. Driving is not affected.',
    advice: `Keep driving. ${MENTION_IN_REPORT}`,
  },
  {
    spns: [184, 236],
    fmis: null,
    severity: 'info',
    title: 'Fuel economy display may be wrong',
    explanation: 'The dash is not getting good fuel use figures from the engine.',
    advice: `Do not rely on the miles-to-empty figure. ${MENTION_IN_REPORT}`,
  },
  {
    spns: [92, 512, 513],
    fmis: null,
    severity: 'info',
    title: 'Engine load signal problem',
    explanation:
      'Another computer is not getting a good reading of how hard the engine is working.',
    advice: `Keep driving if the truck pulls and shifts normally. ${MENTION_IN_REPORT}`,
  },
  {
    spns: [623],
    fmis: null,
    severity: 'warning',
    title: 'Red stop lamp may not work',
    explanation: 'The dash may not be able to tell you when to stop the engine.',
    advice: 'Watch the oil pressure and coolant temperature closely, and have it checked today.',
  },
  {
    spns: [624, 1213],
    fmis: null,
    severity: 'warning',
    title: 'Check engine lamp may not work',
    explanation: 'The dash may not be able to show you a new engine or exhaust fault.',
    advice: 'Watch your gauges, and have it checked today.',
  },
  {
    spns: [1081],
    fmis: null,
    severity: 'info',
    title: 'Wait-to-start lamp may not work',
    explanation: 'The dash may not show when a cold engine is ready to crank.',
    advice: `In the cold, pause with the key on before you crank. ${MENTION_IN_REPORT}`,
  },
  {
    spns: [1487],
    fmis: null,
    severity: 'info',
    title: 'Dash dimmer fault',
    explanation: 'The dash lights may be stuck bright or dim.',
    advice: `Keep driving as long as you can read the gauges. ${MENTION_IN_REPORT}`,
  },
];
