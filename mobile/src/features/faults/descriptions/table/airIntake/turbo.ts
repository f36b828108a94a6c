import type { FaultTableEntry } from '../../faultDescription';
import {
  LOW_POWER_CAUTION,
  POWER_AND_BRAKING_LOSS,
  POWER_LOSS,
  STOP_FOR_TURBO,
  TURBO_FAILURE_RISK,
} from '../advice';

export const TURBO_FAULTS: readonly FaultTableEntry[] = [
  {
    spns: [102, 106, 1127, 1129, 3563, 5321],
    fmis: null,
    severity: 'warning',
    title: 'Boost pressure problem',
    explanation:
      'There is a problem with the air pressure that the turbo delivers, or with its sensor.',
    advice: LOW_POWER_CAUTION,
  },
  {
    spns: [102, 1127, 1129, 3563],
    fmis: [1, 17, 18],
    severity: 'warning',
    title: 'Turbo boost is low',
    explanation:
      'The engine is getting less air than it needs, often from a split hose or a loose clamp.',
    advice: `Listen for hissing under load. ${LOW_POWER_CAUTION}`,
  },
  {
    spns: [102, 1127, 1129, 3563],
    fmis: [0, 15, 16],
    severity: 'warning',
    title: 'Turbo boost is too high',
    explanation: 'The turbo is pushing in more air than the engine asked for, which strains both.',
    advice: `Ease off the accelerator and avoid hard pulls. ${TURBO_FAILURE_RISK} ${POWER_LOSS}`,
  },
  {
    spns: [103],
    fmis: null,
    severity: 'warning',
    title: 'Turbo speed problem',
    explanation: 'The turbo is not spinning as expected, or its speed sensor is faulty.',
    advice: `${TURBO_FAILURE_RISK} ${POWER_LOSS}`,
  },
  {
    spns: [103],
    fmis: [0, 15, 16],
    severity: 'warning',
    title: 'Turbo is spinning too fast',
    explanation: 'An air leak or thin mountain air is making the turbo work past its limit.',
    advice: `Ease off the accelerator and avoid hard pulls. ${TURBO_FAILURE_RISK} ${POWER_LOSS}`,
  },
  {
    spns: [641, 2795],
    fmis: null,
    severity: 'warning',
    title: 'Turbo control fault',
    explanation:
      'The part that adjusts the turbo is not working properly. Pulling power and the engine brake can both be weak.',
    advice: POWER_AND_BRAKING_LOSS,
  },
  {
    spns: [641],
    fmis: [9, 12],
    severity: 'critical',
    title: 'Engine has lost control of the turbo',
    explanation: 'The unit that adjusts the turbo has failed or stopped answering.',
    advice: STOP_FOR_TURBO,
  },
  {
    spns: [641, 2795],
    fmis: [7],
    severity: 'warning',
    title: 'Turbo is sticking',
    explanation:
      'The turbo’s moving parts are not going where they are told. Pulling power and the engine brake can both be weak.',
    advice: POWER_AND_BRAKING_LOSS,
  },
  {
    spns: [6713],
    fmis: null,
    severity: 'warning',
    title: 'Turbo software problem',
    explanation: 'The engine cannot confirm that the turbo’s control unit has the right software.',
    advice: POWER_AND_BRAKING_LOSS,
  },
  {
    spns: [6713],
    fmis: [13],
    severity: 'critical',
    title: 'Turbo software does not match',
    explanation:
      'The turbo’s control unit is not set up for this engine, so the engine cannot control it properly.',
    advice: STOP_FOR_TURBO,
  },
  {
    spns: [1188],
    fmis: null,
    severity: 'warning',
    title: 'Turbo wastegate fault',
    explanation: 'The valve that limits turbo boost is not working properly.',
    advice: LOW_POWER_CAUTION,
  },
  {
    spns: [2629],
    fmis: null,
    severity: 'warning',
    title: 'Turbo outlet temperature problem',
    explanation:
      'The air leaving the turbo is not at the expected temperature, or its sensor is faulty.',
    advice: `Ease off on climbs, and have it checked today. ${POWER_LOSS}`,
  },
  {
    spns: [1172],
    fmis: null,
    severity: 'warning',
    title: 'Turbo inlet temperature problem',
    explanation:
      'The air entering the turbo is not at the expected temperature, or its sensor is faulty.',
    advice: LOW_POWER_CAUTION,
  },
  {
    spns: [1176],
    fmis: null,
    severity: 'warning',
    title: 'Airflow into the turbo is not right',
    explanation: 'The air filter or its ducts may be blocked, or the sensor is faulty.',
    advice: `Clear any snow or debris from the air intake at your next stop, and have it checked today. ${POWER_LOSS}`,
  },
];
