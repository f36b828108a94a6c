import type { FaultTableEntry } from '../../faultDescription';
import {
  ABS_CAUTION,
  CHECK_TIRES_DAILY,
  CONTROLLER_CAUTION,
  DRIVER_ASSIST_CAUTION,
  EMISSIONS_REPAIR,
  ENGINE_BRAKE_CAUTION,
  MENTION_IN_REPORT,
  PEDAL_RISK,
  POWER_LOSS,
  RESTART_RISK,
  SHIFTING_CAUTION,
} from '../advice';

export const NETWORK_FAULTS: readonly FaultTableEntry[] = [
  {
    spns: [639],
    fmis: null,
    severity: 'warning',
    title: 'Truck computers are losing contact',
    explanation:
      'Messages are getting lost on the truck’s main network. Gauges, cruise control, traction control or shifting may act up.',
    advice: CONTROLLER_CAUTION,
  },
  {
    spns: [625, 1231, 1235, 1668, 1669, 5588],
    fmis: null,
    severity: 'warning',
    title: 'Problem on a secondary network',
    explanation: 'Some of the truck’s computers or sensors are having trouble reaching each other.',
    advice: `Have it checked today, and tell your fleet which gauges or switches act up. ${POWER_LOSS}`,
  },
  {
    spns: [1483, 2000],
    fmis: null,
    severity: 'warning',
    title: 'Lost contact with the engine computer',
    explanation:
      'Another computer is not hearing properly from the engine. Gauges, cruise control or shifting may be affected.',
    advice:
      'Have it checked today. Pull over if the engine gauges go dead or the truck stops shifting.',
  },
  {
    spns: [1482, 2003],
    fmis: null,
    severity: 'warning',
    title: 'Lost contact with the transmission',
    explanation: 'Another computer is not hearing properly from the transmission.',
    advice: SHIFTING_CAUTION,
  },
  {
    spns: [1481, 2011],
    fmis: null,
    severity: 'warning',
    title: 'Lost contact with the brake computer',
    explanation:
      'Another computer is not hearing properly from the brakes. ABS and stability control may be off.',
    advice: ABS_CAUTION,
  },
  {
    spns: [2005],
    fmis: null,
    severity: 'warning',
    title: 'Lost contact with the gear selector',
    explanation: 'The transmission may not respond when you select a gear.',
    advice: SHIFTING_CAUTION,
  },
  {
    spns: [2015],
    fmis: null,
    severity: 'warning',
    title: 'Lost contact with the engine brake',
    explanation: 'The engine brake may not come on when you ask for it.',
    advice: ENGINE_BRAKE_CAUTION,
  },
  {
    spns: [2017],
    fmis: null,
    severity: 'warning',
    title: 'Lost contact with cruise control',
    explanation:
      'The computer that runs cruise control is not answering. On some trucks it also reads the pedals.',
    advice: `Do not use cruise control. ${PEDAL_RISK}`,
  },
  {
    spns: [2019],
    fmis: null,
    severity: 'warning',
    title: 'Lost contact with steering assist',
    explanation: 'Electronic steering help may be off, so the wheel can feel different.',
    advice:
      'Keep both hands on the wheel, and have it checked today. Pull over if the steering turns heavy.',
  },
  {
    spns: [2023],
    fmis: null,
    severity: 'warning',
    title: 'Lost contact with the dash',
    explanation: 'The gauges and warning lamps may be frozen or wrong.',
    advice: 'Have it checked today. Pull over if you cannot read your speed or air pressure.',
  },
  {
    spns: [2025],
    fmis: null,
    severity: 'info',
    title: 'Lost contact with the climate controls',
    explanation: 'The heater, defroster or air conditioning may not respond.',
    advice: `Keep driving as long as the windshield stays clear. ${MENTION_IN_REPORT}`,
  },
  {
    spns: [2029],
    fmis: null,
    severity: 'warning',
    title: 'Lost contact with the anti-theft system',
    explanation: 'The truck may not recognize its key at the next start.',
    advice: RESTART_RISK,
  },
  {
    spns: [2033, 2049, 2071],
    fmis: null,
    severity: 'warning',
    title: 'Lost contact with a cab or body computer',
    explanation: 'A computer that runs lights, wipers and switches is not answering properly.',
    advice:
      'Test your lights and wipers at the next safe stop, and drive on only if they work. Have it checked today.',
  },
  {
    spns: [2042],
    fmis: null,
    severity: 'warning',
    title: 'Lost contact with collision warning',
    explanation: 'Collision warning, automatic braking and adaptive cruise control may be off.',
    advice: DRIVER_ASSIST_CAUTION,
  },
  {
    spns: [2051],
    fmis: null,
    severity: 'info',
    title: 'Lost contact with the tire monitor',
    explanation: 'The truck may not warn you of a low tire.',
    advice: CHECK_TIRES_DAILY,
  },
  {
    spns: [2061],
    fmis: null,
    severity: 'warning',
    title: 'Lost contact with the exhaust computer',
    explanation:
      'The engine is not hearing properly from the computer that runs the exhaust filter and DEF.',
    advice: EMISSIONS_REPAIR,
  },
];
