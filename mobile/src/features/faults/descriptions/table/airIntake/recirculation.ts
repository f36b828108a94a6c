import type { FaultTableEntry } from '../../faultDescription';
import { EMISSIONS_REPAIR, POWER_LOSS, WATCH_TEMPERATURE } from '../advice';

export const RECIRCULATION_FAULTS: readonly FaultTableEntry[] = [
  {
    spns: [27, 2791, 3821],
    fmis: null,
    severity: 'warning',
    title: 'EGR valve fault',
    explanation:
      'The EGR valve, which feeds some exhaust back into the engine, is not working properly. The engine may smoke or hesitate.',
    advice: EMISSIONS_REPAIR,
  },
  {
    spns: [411, 2659, 5019],
    fmis: null,
    severity: 'warning',
    title: 'EGR flow problem',
    explanation:
      'The wrong amount of exhaust is being fed back into the engine, or soot has blocked the sensor that measures it.',
    advice: EMISSIONS_REPAIR,
  },
  {
    spns: [3058],
    fmis: null,
    severity: 'warning',
    title: 'EGR system failed a self-test',
    explanation:
      'The system that feeds some exhaust back into the engine is not working as it should.',
    advice: EMISSIONS_REPAIR,
  },
  {
    spns: [5838],
    fmis: null,
    severity: 'warning',
    title: 'EGR fault may limit your speed',
    explanation:
      'The engine counts a problem with its EGR valve as an emissions fault that must be repaired.',
    advice: EMISSIONS_REPAIR,
  },
  {
    spns: [412, 5020],
    fmis: null,
    severity: 'warning',
    title: 'EGR temperature problem',
    explanation:
      'The exhaust being fed back into the engine is not at the expected temperature, or its sensor is faulty.',
    advice: EMISSIONS_REPAIR,
  },
  {
    spns: [412],
    fmis: [0, 15, 16],
    severity: 'warning',
    title: 'EGR gas is running hot',
    explanation:
      'The exhaust being fed back into the engine is not being cooled enough. Its cooler may be clogged or short of coolant.',
    advice: `Ease off on climbs. ${WATCH_TEMPERATURE} ${POWER_LOSS}`,
  },
  {
    spns: [4752],
    fmis: null,
    severity: 'warning',
    title: 'EGR cooler is not cooling well',
    explanation:
      'The cooler for the exhaust that is fed back into the engine may be clogged or leaking.',
    advice: `Have it checked today. Pull over if you see thick white smoke or the coolant warning comes on. ${POWER_LOSS}`,
  },
];
