import type { FaultTableEntry } from '../../faultDescription';
import {
  DERATE_CAUTION,
  LOW_POWER_CAUTION,
  MENTION_IN_REPORT,
  NO_RESTART,
  STALL_RISK,
  STOP_BEFORE_STALL,
} from '../advice';

export const PROTECTION_FAULTS: readonly FaultTableEntry[] = [
  {
    spns: [1569],
    fmis: null,
    severity: 'warning',
    title: 'Engine power may be reduced',
    explanation:
      'The engine reports a problem with the power limit that it applies when another fault is active.',
    advice: DERATE_CAUTION,
  },
  {
    spns: [1569],
    fmis: [31],
    severity: 'warning',
    title: 'Engine power is reduced',
    explanation:
      'The engine has cut its pulling power, often by a quarter, because of another fault. That is usually a DEF or exhaust fault.',
    advice: DERATE_CAUTION,
  },
  {
    spns: [1107, 1109, 1110],
    fmis: null,
    severity: 'warning',
    title: 'Engine self-shutdown problem',
    explanation:
      'There is a problem with the feature that stops the engine to protect it from damage.',
    advice: `Watch the oil pressure and coolant temperature. ${STALL_RISK}`,
  },
  {
    spns: [1107, 1109],
    fmis: [0, 1, 11, 14, 15, 16, 17, 18, 31],
    severity: 'critical',
    title: 'Engine is about to shut itself down',
    explanation: 'A serious fault has started the engine’s shutdown countdown.',
    advice: STOP_BEFORE_STALL,
  },
  {
    spns: [1110],
    fmis: [0, 1, 11, 14, 15, 16, 17, 18, 31],
    severity: 'critical',
    title: 'Engine shut itself down',
    explanation: 'The engine stopped to protect itself from a serious fault.',
    advice: `If you are moving, turn on your hazard lights and steer to a safe place, braking steadily. The steering will be heavy. ${NO_RESTART}`,
  },
  {
    spns: [1632, 1787],
    fmis: null,
    severity: 'warning',
    title: 'Engine power limit problem',
    explanation:
      'A limit on the engine’s pulling power is in force, or the request for one is faulty.',
    advice: LOW_POWER_CAUTION,
  },
  {
    spns: [1383],
    fmis: null,
    severity: 'info',
    title: 'Engine was shut off while hot',
    explanation: 'The engine was stopped straight after hard work, which wears the turbo.',
    advice: `After a hard pull, let the engine idle for a few minutes before you shut it off. ${MENTION_IN_REPORT}`,
  },
  {
    spns: [1384],
    fmis: null,
    severity: 'warning',
    title: 'Another system stopped the engine',
    explanation: 'One of the truck’s other computers told the engine to shut down.',
    advice: 'If you did not expect it, call your fleet before you drive on.',
  },
  {
    spns: [970],
    fmis: null,
    severity: 'warning',
    title: 'Extra engine stop switch fault',
    explanation: 'There is a problem with the extra switch that can stop the engine.',
    advice: STALL_RISK,
  },
  {
    spns: [3584],
    fmis: null,
    severity: 'critical',
    title: 'Possible engine fire',
    explanation: 'The engine’s fire detector has raised an alarm or failed.',
    advice:
      'Pull over as soon as it is safe, clear of dry grass, buildings and fuel pumps, then shut the engine off and get well clear. If there is smoke or flame, leave the hood closed and call emergency services. Then call your fleet.',
  },
];
