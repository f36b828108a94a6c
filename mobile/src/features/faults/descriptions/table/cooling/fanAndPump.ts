import type { FaultTableEntry } from '../../faultDescription';
import { WATCH_TEMPERATURE } from '../advice';

export const FAN_AND_PUMP_FAULTS: readonly FaultTableEntry[] = [
  {
    spns: [647, 975, 977, 986, 1071],
    fmis: null,
    severity: 'warning',
    title: 'Cooling fan control fault',
    explanation: 'The engine cannot control its fan, which may run all the time or not at all.',
    advice: `${WATCH_TEMPERATURE} Keep clear of the fan, which can start without warning.`,
  },
  {
    spns: [1639],
    fmis: null,
    severity: 'warning',
    title: 'Cooling fan speed problem',
    explanation:
      'The fan is not turning at the speed that the engine expects, or its sensor is faulty.',
    advice: `${WATCH_TEMPERATURE} Keep clear of the fan, which can start without warning.`,
  },
  {
    spns: [1659],
    fmis: null,
    severity: 'warning',
    title: 'Thermostat fault',
    explanation: 'The thermostat is not holding the engine at its normal temperature.',
    advice: WATCH_TEMPERATURE,
  },
  {
    spns: [3060],
    fmis: null,
    severity: 'warning',
    title: 'Cooling system failed a self-test',
    explanation:
      'The engine is not warming up or cooling down as expected, often because of the thermostat.',
    advice: WATCH_TEMPERATURE,
  },
  {
    spns: [3605, 4814, 5927],
    fmis: null,
    severity: 'warning',
    title: 'Water pump fault',
    explanation: 'There is a problem with the pump that moves coolant through the engine.',
    advice: WATCH_TEMPERATURE,
  },
];
