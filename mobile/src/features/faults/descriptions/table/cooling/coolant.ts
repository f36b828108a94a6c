import type { FaultTableEntry } from '../../faultDescription';
import {
  HOT_COOLANT_WARNING,
  MENTION_IN_REPORT,
  REDUCE_HEAT,
  SHUTDOWN_RISK,
  STOP_ENGINE,
  WATCH_TEMPERATURE,
} from '../advice';

export const COOLANT_FAULTS: readonly FaultTableEntry[] = [
  {
    spns: [110],
    fmis: null,
    severity: 'warning',
    title: 'Coolant temperature may read wrong',
    explanation:
      'The engine cannot tell how hot it is, so it could miss overheating. The fan may run all the time.',
    advice: `Have it checked today. Watch the oil temperature, and pull over if you see steam or smell coolant. ${HOT_COOLANT_WARNING}`,
  },
  {
    spns: [110],
    fmis: [0, 14],
    severity: 'critical',
    title: 'Engine is overheating',
    explanation: 'The coolant is far too hot. Driving on can crack or seize the engine.',
    advice: `${STOP_ENGINE} ${HOT_COOLANT_WARNING} Stay clear of steam and call your fleet.`,
  },
  {
    spns: [110],
    fmis: [16],
    severity: 'warning',
    title: 'Engine is running hot',
    explanation: 'The coolant is well above its normal temperature and close to overheating.',
    advice: REDUCE_HEAT,
  },
  {
    spns: [110],
    fmis: [15, 31],
    severity: 'warning',
    title: 'Engine is starting to run hot',
    explanation:
      'The coolant is above its normal temperature, often on a long climb or with a blocked grille.',
    advice: REDUCE_HEAT,
  },
  {
    spns: [110],
    fmis: [1, 17, 18],
    severity: 'info',
    title: 'Engine is running cold',
    explanation:
      'The engine is not reaching its normal temperature. The thermostat may be stuck open.',
    advice: `Avoid long idling, and expect weak cab heat and defrosting. ${MENTION_IN_REPORT}`,
  },
  {
    spns: [111, 6303],
    fmis: null,
    severity: 'warning',
    title: 'Coolant level reading is unreliable',
    explanation: 'The truck cannot tell how much coolant it has, so it may not warn you of a leak.',
    advice: `Look at the level through the side of the tank at your next stop, and have it checked today. ${HOT_COOLANT_WARNING}`,
  },
  {
    spns: [111, 6303],
    fmis: [1],
    severity: 'critical',
    title: 'Coolant is very low',
    explanation:
      'There is too little coolant to cool the engine, and the temperature gauge may not show it. There may be a leak.',
    advice: `${STOP_ENGINE} ${HOT_COOLANT_WARNING} Call your fleet.`,
  },
  {
    spns: [111, 6303],
    fmis: [18],
    severity: 'warning',
    title: 'Coolant is low',
    explanation:
      'The coolant is well below its normal level. If it drops further, the engine can overheat or shut itself down.',
    advice: `Stop at the next safe place, and call your fleet before you drive on if you see a leak or steam. ${HOT_COOLANT_WARNING} Top it up once it is cold. ${SHUTDOWN_RISK}`,
  },
  {
    spns: [111, 6303],
    fmis: [17],
    severity: 'warning',
    title: 'Coolant is a little low',
    explanation:
      'The coolant has dipped below its sensor. This can come and go on hills and curves.',
    advice: `Watch the temperature, and top it up today once the engine is cold. ${HOT_COOLANT_WARNING}`,
  },
  {
    spns: [111, 6303],
    fmis: [0, 14, 15, 16, 31],
    severity: 'warning',
    title: 'Coolant level needs checking',
    explanation: 'The engine has raised a warning about its coolant level.',
    advice: `Stop at the next safe place and look at the level through the side of the tank. ${HOT_COOLANT_WARNING} Call your fleet if it is outside the marks.`,
  },
  {
    spns: [109],
    fmis: null,
    severity: 'warning',
    title: 'Coolant pressure reading is unreliable',
    explanation: 'The engine cannot tell whether its coolant is under the right pressure.',
    advice: WATCH_TEMPERATURE,
  },
  {
    spns: [109],
    fmis: [1, 14],
    severity: 'critical',
    title: 'Coolant pressure is very low',
    explanation:
      'Coolant is not circulating properly. A hose, the water pump or its belt may have failed.',
    advice: `${STOP_ENGINE} ${HOT_COOLANT_WARNING} Call your fleet.`,
  },
  {
    spns: [109],
    fmis: [0],
    severity: 'critical',
    title: 'Coolant pressure is very high',
    explanation: 'The cooling system is under enough pressure to burst a hose.',
    advice: `${STOP_ENGINE} ${HOT_COOLANT_WARNING} Stay clear of the hoses and call your fleet.`,
  },
  {
    spns: [109],
    fmis: [15, 16, 17, 18, 31],
    severity: 'warning',
    title: 'Coolant pressure is not normal',
    explanation: 'The cooling system may have a leak, a blockage or a bad cap.',
    advice: `${WATCH_TEMPERATURE} ${SHUTDOWN_RISK}`,
  },
];
