import type { FaultTableEntry } from '../../faultDescription';
import { MENTION_IN_REPORT, PEDAL_RISK, RESTART_RISK, SHIFTING_CAUTION } from '../advice';

export const SHIFTING_FAULTS: readonly FaultTableEntry[] = [
  {
    spns: [162, 751],
    fmis: null,
    severity: 'warning',
    title: 'Gear selector fault',
    explanation: 'The transmission is not getting a good signal from the gear selector.',
    advice: `Check the gear display before you move off. ${SHIFTING_CAUTION}`,
  },
  {
    spns: [752],
    fmis: null,
    severity: 'warning',
    title: 'Second gear selector fault',
    explanation: 'The transmission is not getting a good signal from its second shift control.',
    advice: `Check the gear display before you move off. ${SHIFTING_CAUTION}`,
  },
  {
    spns: [163, 523, 524, 525],
    fmis: null,
    severity: 'warning',
    title: 'Transmission may be in the wrong gear',
    explanation: 'The gear that the transmission reports is missing or is not the one asked for.',
    advice: `Check the gear display before you move off. ${SHIFTING_CAUTION}`,
  },
  {
    spns: [59, 60, 781, 4218, 4219, 4220, 5941, 5942],
    fmis: null,
    severity: 'warning',
    title: 'Gear position sensor fault',
    explanation:
      'The transmission cannot tell exactly where its shift parts are, and may skip some gears.',
    advice: SHIFTING_CAUTION,
  },
  {
    spns: [772, 773, 5953, 6144, 6145, 6146, 6147, 6148, 6149],
    fmis: null,
    severity: 'warning',
    title: 'Transmission has trouble changing gear',
    explanation: 'One of the parts that move the gears is sticking or not responding.',
    advice: SHIFTING_CAUTION,
  },
  {
    spns: [768, 769],
    fmis: null,
    severity: 'warning',
    title: 'High and low range shift fault',
    explanation: 'The transmission may be stuck in its high or low gears.',
    advice: SHIFTING_CAUTION,
  },
  {
    spns: [770, 771],
    fmis: null,
    severity: 'warning',
    title: 'Splitter shift fault',
    explanation: 'The transmission may skip every other gear.',
    advice: SHIFTING_CAUTION,
  },
  {
    spns: [4216, 4217, 5900, 5901, 5902, 5903, 5908, 5909, 5910],
    fmis: null,
    severity: 'warning',
    title: 'Transmission shift valve fault',
    explanation:
      'One of the valves that change gear has a problem. Shifts may be harsh, or some gears missing.',
    advice: SHIFTING_CAUTION,
  },
  {
    spns: [787],
    fmis: null,
    severity: 'warning',
    title: 'Transmission shift brake fault',
    explanation:
      'The small brake that matches gear speeds has a problem, so shifts may be slow or grind.',
    advice: SHIFTING_CAUTION,
  },
  {
    spns: [160, 161, 191, 5052],
    fmis: null,
    severity: 'warning',
    title: 'Transmission speed signal problem',
    explanation:
      'A speed reading that the transmission uses to time its shifts is missing or out of range.',
    advice: SHIFTING_CAUTION,
  },
  {
    spns: [583],
    fmis: null,
    severity: 'warning',
    title: 'Hill sensor fault',
    explanation:
      'The transmission cannot tell how steep the road is, so it may start in the wrong gear.',
    advice:
      'Expect the truck to roll back on hills, and hold it with the brakes. Have it checked today.',
  },
  {
    spns: [604],
    fmis: null,
    severity: 'warning',
    title: 'Neutral switch fault',
    explanation: 'The truck cannot be sure when it is in neutral.',
    advice: `Start only with the parking brake set and your foot on the brake. ${RESTART_RISK}`,
  },
  {
    spns: [767],
    fmis: null,
    severity: 'warning',
    title: 'Reverse switch fault',
    explanation:
      'The truck cannot be sure when it is in reverse, so the backup lights and alarm may not work.',
    advice: 'Get out and look, or use a spotter, before you back up. Have it checked today.',
  },
  {
    spns: [7827],
    fmis: null,
    severity: 'warning',
    title: 'Transmission fault is limiting power',
    explanation: 'The engine has lost contact with the transmission and may hold itself to idle.',
    advice: PEDAL_RISK,
  },
  {
    spns: [898],
    fmis: null,
    severity: 'warning',
    title: 'Engine speed request problem',
    explanation:
      'The engine is getting a bad speed request from another system, such as the transmission.',
    advice: SHIFTING_CAUTION,
  },
  {
    spns: [976, 980],
    fmis: null,
    severity: 'info',
    title: 'PTO control problem',
    explanation: 'The power take-off or its fast idle may not switch on or off properly.',
    advice: `Make sure that the PTO is off before you drive. ${MENTION_IN_REPORT}`,
  },
  {
    spns: [90],
    fmis: null,
    severity: 'warning',
    title: 'PTO temperature problem',
    explanation: 'The oil in the power take-off is too hot, or its sensor is faulty.',
    advice: 'Stop using the PTO, and have it checked today.',
  },
];
