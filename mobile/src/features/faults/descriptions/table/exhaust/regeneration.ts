import type { FaultTableEntry } from '../../faultDescription';
import {
  FILTER_CHECK,
  FUEL_LEAK_RISK,
  MENTION_IN_REPORT,
  PARKED_REGEN,
  POWER_LOSS,
  REGEN_SAFETY,
} from '../advice';

export const REGENERATION_FAULTS: readonly FaultTableEntry[] = [
  {
    spns: [5319],
    fmis: null,
    severity: 'warning',
    title: 'Regen did not finish',
    explanation: 'The exhaust filter’s cleaning cycle ended before the soot was gone.',
    advice: `${PARKED_REGEN} If it fails again, it needs a shop today. ${POWER_LOSS}`,
  },
  {
    spns: [5397],
    fmis: null,
    severity: 'warning',
    title: 'Regens are happening too often',
    explanation:
      'The exhaust filter keeps filling with soot, which points to a problem in the engine or the filter.',
    advice: FILTER_CHECK,
  },
  {
    spns: [3703, 6918],
    fmis: [14, 31],
    severity: 'warning',
    title: 'Regen is blocked by the dash switch',
    explanation:
      'The exhaust needs to clean itself, but the truck sees the switch that blocks regens as on.',
    advice:
      'Release the switch once you are outdoors and clear of people, fuel and dry grass. If regens stay blocked, the engine may lose power.',
  },
  {
    spns: [3695, 3703, 6918],
    fmis: null,
    severity: 'warning',
    title: 'Regen block switch fault',
    explanation:
      'The truck cannot read the switch that blocks regens. One may start when you do not want it, or not at all.',
    advice:
      'Keep the exhaust clear of people, fuel and dry grass, and have it checked today. If regens stay blocked, the engine may lose power.',
  },
  {
    spns: [3696],
    fmis: null,
    severity: 'warning',
    title: 'Regen start switch fault',
    explanation: 'The truck cannot read the switch that starts a parked regen.',
    advice: FILTER_CHECK,
  },
  {
    spns: [3711, 3750],
    fmis: null,
    severity: 'warning',
    title: 'Regen cannot get started',
    explanation:
      'The exhaust filter needs cleaning, but the exhaust is too cool or another condition is not met.',
    advice: `Avoid idling. If the filter lamp stays on, do a parked regen today. ${REGEN_SAFETY} ${POWER_LOSS}`,
  },
  {
    spns: [3712, 3713, 3714, 3715, 6928],
    fmis: null,
    severity: 'warning',
    title: 'Regen is locked out',
    explanation:
      'The engine has stopped cleaning its exhaust because of another fault or a regen that ran too long.',
    advice: FILTER_CHECK,
  },
  {
    spns: [3556, 5443],
    fmis: null,
    severity: 'warning',
    title: 'Regen fuel injector fault',
    explanation:
      'The injector that adds fuel to the exhaust to clean the filter is not working properly.',
    advice: `${FILTER_CHECK} ${FUEL_LEAK_RISK}`,
  },
  {
    spns: [3471, 3479, 3482],
    fmis: null,
    severity: 'warning',
    title: 'Regen fuel valve fault',
    explanation:
      'The valve that supplies fuel for cleaning the exhaust filter is not working properly.',
    advice: `${FILTER_CHECK} ${FUEL_LEAK_RISK}`,
  },
  {
    spns: [3480],
    fmis: null,
    severity: 'warning',
    title: 'Regen fuel pressure problem',
    explanation:
      'The fuel used to clean the exhaust filter is at the wrong pressure, or its sensor is faulty.',
    advice: `${FILTER_CHECK} ${FUEL_LEAK_RISK}`,
  },
  {
    spns: [3485, 3490],
    fmis: null,
    severity: 'warning',
    title: 'Regen air supply fault',
    explanation: 'The air that keeps the exhaust’s fuel injector clear is not flowing properly.',
    advice: `Watch your air gauges in case it is leaking. ${FILTER_CHECK}`,
  },
  {
    spns: [3697],
    fmis: null,
    severity: 'warning',
    title: 'Exhaust filter lamp may not work',
    explanation: 'The dash may not tell you when the exhaust filter needs a regen.',
    advice: 'Avoid long idling, and have it checked today.',
  },
  {
    spns: [3698],
    fmis: null,
    severity: 'info',
    title: 'Hot exhaust lamp may not work',
    explanation: 'The dash may not warn you when the exhaust is very hot.',
    advice: `Always park with the exhaust clear of people, fuel and dry grass. ${MENTION_IN_REPORT}`,
  },
];
