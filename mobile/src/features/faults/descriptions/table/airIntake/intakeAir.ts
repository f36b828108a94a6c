import type { FaultTableEntry } from '../../faultDescription';
import {
  LOW_POWER_CAUTION,
  MENTION_IN_REPORT,
  POWER_LOSS,
  SHUTDOWN_RISK,
  STALL_RISK,
  STOP_ENGINE,
} from '../advice';

export const INTAKE_AIR_FAULTS: readonly FaultTableEntry[] = [
  {
    spns: [105, 1131, 1636],
    fmis: null,
    severity: 'warning',
    title: 'Intake air temperature may read wrong',
    explanation: 'The engine cannot tell how hot the air going into it is.',
    advice: LOW_POWER_CAUTION,
  },
  {
    spns: [105, 1131, 1636],
    fmis: [0, 14],
    severity: 'critical',
    title: 'Intake air is far too hot',
    explanation:
      'The air going into the engine is hot enough to damage it. The fan may have failed, or the grille may be blocked.',
    advice: `${STOP_ENGINE} Look for anything covering the grille, and call your fleet.`,
  },
  {
    spns: [105, 1131, 1636],
    fmis: [15, 16, 31],
    severity: 'warning',
    title: 'Intake air is running hot',
    explanation: 'The air going into the engine is not being cooled enough.',
    advice: `Ease off, and open the winter front or clear the grille at the next safe stop. Have it checked today. ${SHUTDOWN_RISK}`,
  },
  {
    spns: [105, 1131, 1636],
    fmis: [1, 17, 18],
    severity: 'info',
    title: 'Intake air is very cold',
    explanation:
      'The air going into the engine is colder than expected, and ice can form in the intake.',
    advice: `Avoid long idling in freezing weather. ${MENTION_IN_REPORT}`,
  },
  {
    spns: [52, 2630, 5285],
    fmis: null,
    severity: 'warning',
    title: 'Intake air cooler problem',
    explanation:
      'The cooler in front of the radiator is not cooling the turbo’s air as expected, or its sensor is faulty.',
    advice: `Ease off on climbs, clear the grille at your next stop and have it checked today. ${POWER_LOSS}`,
  },
  {
    spns: [52, 2630],
    fmis: [0],
    severity: 'critical',
    title: 'Intake air cooler is far too hot',
    explanation:
      'The air leaving the cooler is hot enough to damage the engine. The fan may have failed, or the grille may be blocked.',
    advice: `${STOP_ENGINE} Look for anything covering the grille, and call your fleet.`,
  },
  {
    spns: [2631],
    fmis: null,
    severity: 'warning',
    title: 'Intake air cooler pressure problem',
    explanation: 'The cooler in front of the radiator may be leaking air, or its sensor is faulty.',
    advice: `Listen for hissing under load. ${LOW_POWER_CAUTION}`,
  },
  {
    spns: [107],
    fmis: null,
    severity: 'info',
    title: 'Air filter sensor fault',
    explanation: 'The engine cannot tell whether its air filter is clogged.',
    advice: `Check the filter’s own gauge, if it has one, at your next stop. ${MENTION_IN_REPORT}`,
  },
  {
    spns: [107],
    fmis: [0, 14, 15, 16, 31],
    severity: 'warning',
    title: 'Air filter is clogged',
    explanation: 'Dust, snow or ice is choking the engine’s air supply.',
    advice: `Clear the outside of the air intake at your next stop, and have the filter changed today. Never run without it. ${POWER_LOSS}`,
  },
  {
    spns: [132],
    fmis: null,
    severity: 'warning',
    title: 'Engine airflow problem',
    explanation:
      'The engine is not getting the amount of air that it expects, or cannot measure it.',
    advice: LOW_POWER_CAUTION,
  },
  {
    spns: [51, 3464],
    fmis: null,
    severity: 'warning',
    title: 'Intake air valve fault',
    explanation:
      'The valve that controls airflow into the engine is not working properly. The exhaust filter may not clean itself.',
    advice: `${STALL_RISK} ${POWER_LOSS}`,
  },
  {
    spns: [108],
    fmis: null,
    severity: 'warning',
    title: 'Altitude sensor fault',
    explanation:
      'The engine cannot measure the outside air pressure, which it uses to adjust for altitude.',
    advice: LOW_POWER_CAUTION,
  },
  {
    spns: [171],
    fmis: null,
    severity: 'warning',
    title: 'Outside temperature may read wrong',
    explanation:
      'The truck is not getting a good outside temperature. Idle shutdown and the DEF heaters can depend on it.',
    advice: 'Do not rely on the dash temperature to judge ice on the road. Have it checked today.',
  },
  {
    spns: [4490],
    fmis: null,
    severity: 'info',
    title: 'Humidity sensor fault',
    explanation:
      'The engine cannot measure the moisture in the air, which it uses to fine-tune emissions.',
    advice: `Keep driving. ${MENTION_IN_REPORT}`,
  },
];
