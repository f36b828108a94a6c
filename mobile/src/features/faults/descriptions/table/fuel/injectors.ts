import type { FaultTableEntry } from '../../faultDescription';
import { MISFIRE_CAUTION, POWER_LOSS, STALL_RISK } from '../advice';

export const INJECTORS_FAULTS: readonly FaultTableEntry[] = [
  {
    spns: [651, 3659],
    fmis: null,
    severity: 'warning',
    title: 'Fuel injector 1 fault',
    explanation:
      'The injector for cylinder 1 is not working properly, so the engine may run roughly or smoke.',
    advice: MISFIRE_CAUTION,
  },
  {
    spns: [652, 3660],
    fmis: null,
    severity: 'warning',
    title: 'Fuel injector 2 fault',
    explanation:
      'The injector for cylinder 2 is not working properly, so the engine may run roughly or smoke.',
    advice: MISFIRE_CAUTION,
  },
  {
    spns: [653, 3661],
    fmis: null,
    severity: 'warning',
    title: 'Fuel injector 3 fault',
    explanation:
      'The injector for cylinder 3 is not working properly, so the engine may run roughly or smoke.',
    advice: MISFIRE_CAUTION,
  },
  {
    spns: [654, 3662],
    fmis: null,
    severity: 'warning',
    title: 'Fuel injector 4 fault',
    explanation:
      'The injector for cylinder 4 is not working properly, so the engine may run roughly or smoke.',
    advice: MISFIRE_CAUTION,
  },
  {
    spns: [655, 3663],
    fmis: null,
    severity: 'warning',
    title: 'Fuel injector 5 fault',
    explanation:
      'The injector for cylinder 5 is not working properly, so the engine may run roughly or smoke.',
    advice: MISFIRE_CAUTION,
  },
  {
    spns: [656, 3664],
    fmis: null,
    severity: 'warning',
    title: 'Fuel injector 6 fault',
    explanation:
      'The injector for cylinder 6 is not working properly, so the engine may run roughly or smoke.',
    advice: MISFIRE_CAUTION,
  },
  {
    spns: [2797, 2798],
    fmis: null,
    severity: 'warning',
    title: 'Fault in a group of fuel injectors',
    explanation:
      'A circuit that several injectors share has a problem. The engine may run very roughly or stall.',
    advice: MISFIRE_CAUTION,
  },
  {
    spns: [5357],
    fmis: null,
    severity: 'warning',
    title: 'Injectors deliver the wrong amount',
    explanation: 'Several cylinders are getting more or less fuel than the engine asked for.',
    advice: MISFIRE_CAUTION,
  },
  {
    spns: [5441],
    fmis: null,
    severity: 'warning',
    title: 'Injectors are firing out of time',
    explanation: 'Several cylinders are getting their fuel early or late.',
    advice: MISFIRE_CAUTION,
  },
  {
    spns: [5442],
    fmis: null,
    severity: 'warning',
    title: 'Injectors have the wrong pressure',
    explanation: 'Several cylinders are getting their fuel at the wrong pressure.',
    advice: MISFIRE_CAUTION,
  },
  {
    spns: [5395],
    fmis: null,
    severity: 'warning',
    title: 'Fuel use at idle is off',
    explanation:
      'The engine needs an unusual amount of fuel to hold its idle, which can point to a worn injector.',
    advice: 'Have it checked today, sooner if the engine smokes or runs roughly.',
  },
  {
    spns: [3055],
    fmis: null,
    severity: 'warning',
    title: 'Fuel system failed a self-test',
    explanation: 'The engine is not getting the fuel delivery that it expects.',
    advice: `${STALL_RISK} ${POWER_LOSS}`,
  },
];
