import type { FaultTableEntry } from '../../faultDescription';
import {
  CHECK_OIL,
  HOT_COOLANT_WARNING,
  MENTION_IN_REPORT,
  NO_RESTART,
  REDUCE_HEAT,
  STOP_ENGINE,
} from '../advice';

export const OIL_CONDITION_FAULTS: readonly FaultTableEntry[] = [
  {
    spns: [98],
    fmis: null,
    severity: 'warning',
    title: 'Oil level reading is unreliable',
    explanation:
      'The engine cannot tell how much oil it has, so it may not warn you when the oil is low.',
    advice: `${CHECK_OIL} Go by the dipstick, and have the sensor checked today.`,
  },
  {
    spns: [98],
    fmis: [1],
    severity: 'critical',
    title: 'Oil level is very low',
    explanation: 'There is too little oil to protect the engine. It may be leaking.',
    advice: `${STOP_ENGINE} ${NO_RESTART}`,
  },
  {
    spns: [98],
    fmis: [17, 18],
    severity: 'warning',
    title: 'Oil level is low',
    explanation: 'The engine needs oil. Left alone, this leads to low oil pressure.',
    advice: `${CHECK_OIL} Top it up before you drive on, and call your fleet if you see a leak.`,
  },
  {
    spns: [98],
    fmis: [0],
    severity: 'critical',
    title: 'Oil level is far too high',
    explanation:
      'The engine is badly overfilled, or fuel or coolant is getting into the oil. That can ruin it or make it race out of control.',
    advice: `${STOP_ENGINE} ${NO_RESTART}`,
  },
  {
    spns: [98],
    fmis: [15, 16],
    severity: 'warning',
    title: 'Oil level is too high',
    explanation: 'The engine was overfilled, or fuel or coolant is getting into the oil.',
    advice: `${CHECK_OIL} If it is over the mark, milky or smells of fuel, call your fleet before you restart.`,
  },
  {
    spns: [98],
    fmis: [14, 31],
    severity: 'warning',
    title: 'Oil level needs checking',
    explanation: 'The engine has raised a warning about its oil level.',
    advice: `${CHECK_OIL} Call your fleet before you drive on if it is outside the marks.`,
  },
  {
    spns: [175],
    fmis: null,
    severity: 'warning',
    title: 'Oil temperature reading is unreliable',
    explanation: 'The engine cannot tell how hot its oil is, so it could miss overheating.',
    advice: 'Watch the coolant temperature and oil pressure instead, and have it checked today.',
  },
  {
    spns: [175],
    fmis: [0, 14],
    severity: 'critical',
    title: 'Engine oil is overheating',
    explanation: 'The oil is too hot to protect the engine’s bearings.',
    advice: `${STOP_ENGINE} ${HOT_COOLANT_WARNING} Call your fleet.`,
  },
  {
    spns: [175],
    fmis: [15, 16, 31],
    severity: 'warning',
    title: 'Engine oil is running hot',
    explanation:
      'The oil is hotter than it should be, often on a long climb or when the level is low.',
    advice: REDUCE_HEAT,
  },
  {
    spns: [175],
    fmis: [1, 17, 18],
    severity: 'info',
    title: 'Engine oil is running cold',
    explanation:
      'The oil is not warming up as expected. Cold weather, a thermostat or the sensor can cause this.',
    advice: `Go easy on the engine until it is warm. ${MENTION_IN_REPORT}`,
  },
  {
    spns: [4813],
    fmis: null,
    severity: 'warning',
    title: 'Oil thermostat fault',
    explanation:
      'The valve that sends oil through its cooler is not working properly, so the oil may run hot or cold.',
    advice:
      'Watch the oil temperature, pull over if it climbs past normal, and have it checked today.',
  },
  {
    spns: [1378],
    fmis: null,
    severity: 'info',
    title: 'Oil change is due',
    explanation: 'The engine’s service counter says that it is time for new oil.',
    advice: 'Keep driving, and tell your fleet so they can book it.',
  },
];
