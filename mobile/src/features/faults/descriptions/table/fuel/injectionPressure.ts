import type { FaultTableEntry } from '../../faultDescription';
import {
  FUEL_LEAK_RISK,
  FUEL_SPRAY_WARNING,
  IF_FIRE,
  POWER_LOSS,
  RESTART_RISK,
  STALL_RISK,
  STOP_BEFORE_STALL,
  STOP_ENGINE,
  STOP_ENGINE_CLEAR_OF_GRASS,
} from '../advice';

export const INJECTION_PRESSURE_FAULTS: readonly FaultTableEntry[] = [
  {
    spns: [157, 164, 1349],
    fmis: null,
    severity: 'warning',
    title: 'Fuel injection pressure problem',
    explanation: 'The engine cannot measure or hold the pressure that feeds its injectors.',
    advice: `${STALL_RISK} ${POWER_LOSS}`,
  },
  {
    spns: [156, 157, 164, 1349],
    fmis: [0],
    severity: 'critical',
    title: 'Fuel injection pressure is very high',
    explanation:
      'The pressure feeding the injectors is past its safe limit and could cause a leak.',
    advice: `${STOP_ENGINE} ${FUEL_SPRAY_WARNING} Call your fleet.`,
  },
  {
    spns: [157, 164, 1349],
    fmis: [15, 16],
    severity: 'warning',
    title: 'Fuel injection pressure is high',
    explanation: 'The pressure feeding the injectors is higher than the engine asked for.',
    advice: `Have it checked today. ${FUEL_LEAK_RISK} ${POWER_LOSS}`,
  },
  {
    spns: [157, 164, 1349],
    fmis: [1, 17, 18],
    severity: 'warning',
    title: 'Fuel injection pressure is low',
    explanation:
      'The injectors are short of pressure, often from a clogged filter, air in the fuel or a leak. The engine could stall.',
    advice: `Check your fuel level, and have it looked at today. ${FUEL_LEAK_RISK} ${POWER_LOSS}`,
  },
  {
    spns: [157],
    fmis: [4],
    severity: 'critical',
    title: 'Fuel pressure sensor has failed',
    explanation:
      'The engine cannot measure the pressure feeding its injectors. It may lose power or stall.',
    advice: STOP_BEFORE_STALL,
  },
  {
    spns: [156],
    fmis: null,
    severity: 'warning',
    title: 'Fuel timing pressure problem',
    explanation:
      'The engine cannot measure or hold the fuel pressure that sets its injection timing.',
    advice: `${STALL_RISK} ${POWER_LOSS}`,
  },
  {
    spns: [156],
    fmis: [3, 4],
    severity: 'critical',
    title: 'Fuel timing sensor has failed',
    explanation:
      'The engine cannot measure the pressure that sets its injection timing. It may lose power or stall.',
    advice: STOP_BEFORE_STALL,
  },
  {
    spns: [5585],
    fmis: null,
    severity: 'warning',
    title: 'Fuel pressure problem when starting',
    explanation:
      'Fuel pressure is not building properly while the engine cranks, so it may be slow to start.',
    advice: RESTART_RISK,
  },
  {
    spns: [5571],
    fmis: null,
    severity: 'warning',
    title: 'Fuel pressure relief valve problem',
    explanation: 'The safety valve that releases excess fuel pressure has opened or is faulty.',
    advice: `Have it checked today. ${FUEL_LEAK_RISK} ${POWER_LOSS}`,
  },
  {
    spns: [633, 1076, 1347],
    fmis: null,
    severity: 'warning',
    title: 'Fuel pump control valve fault',
    explanation: 'The valve that meters fuel into the high-pressure pump is not working properly.',
    advice: `${STALL_RISK} ${POWER_LOSS}`,
  },
  {
    spns: [1077],
    fmis: null,
    severity: 'warning',
    title: 'Fuel pump control problem',
    explanation: 'The engine is having trouble controlling its high-pressure fuel pump.',
    advice: `Have it checked today. ${FUEL_LEAK_RISK} ${POWER_LOSS}`,
  },
  {
    spns: [1078],
    fmis: null,
    severity: 'warning',
    title: 'Fuel pump speed sensor fault',
    explanation: 'The engine is not getting a good signal from the sensor on its injection pump.',
    advice: `${STALL_RISK} ${POWER_LOSS}`,
  },
  {
    spns: [1239],
    fmis: null,
    severity: 'warning',
    title: 'Fuel leak detector fault',
    explanation: 'The engine may not be able to warn you of a fuel leak.',
    advice: `Have it checked today. ${FUEL_LEAK_RISK}`,
  },
  {
    spns: [1239],
    fmis: [0, 1, 14, 15, 16, 17, 18, 31],
    severity: 'critical',
    title: 'Possible fuel leak',
    explanation:
      'The engine seems to be losing fuel from its high-pressure system. Fuel on a hot engine can catch fire.',
    advice: `${STOP_ENGINE_CLEAR_OF_GRASS} ${IF_FIRE} ${FUEL_SPRAY_WARNING} Do not smoke. Call your fleet.`,
  },
];
