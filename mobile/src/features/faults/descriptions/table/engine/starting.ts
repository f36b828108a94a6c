import type { FaultTableEntry } from '../../faultDescription';
import { MENTION_IN_REPORT, RESTART_RISK } from '../advice';

export const STARTING_FAULTS: readonly FaultTableEntry[] = [
  {
    spns: [677],
    fmis: null,
    severity: 'warning',
    title: 'Starter relay fault',
    explanation: 'The relay that powers the starter has a problem, so the engine may not crank.',
    advice: RESTART_RISK,
  },
  {
    spns: [1321],
    fmis: null,
    severity: 'warning',
    title: 'Starter lockout fault',
    explanation: 'The relay that stops the engine from cranking in gear has a problem.',
    advice: `Start only in neutral with the parking brake set. ${RESTART_RISK}`,
  },
  {
    spns: [1675],
    fmis: null,
    severity: 'warning',
    title: 'Starter is being held off',
    explanation:
      'The truck has blocked the starter or lost track of it. This can follow a lot of cranking.',
    advice:
      'Select neutral and let the starter rest before you try again. If it keeps happening, have it checked today.',
  },
  {
    spns: [1663],
    fmis: null,
    severity: 'warning',
    title: 'Auto-start safety switch fault',
    explanation: 'The switches that make sure an automatic engine start is safe have a problem.',
    advice:
      'Turn automatic start off, take the key out before you open the hood, and have it checked today.',
  },
  {
    spns: [1664],
    fmis: null,
    severity: 'warning',
    title: 'Automatic start problem',
    explanation: 'There is a problem with the feature that starts the engine by itself.',
    advice: 'Do not count on it for heat or battery charge, and have it checked today.',
  },
  {
    spns: [1664],
    fmis: [31],
    severity: 'critical',
    title: 'Engine failed to start by itself',
    explanation:
      'The engine tried an automatic start and did not run. The truck may show its red stop lamp.',
    advice:
      'Stay parked, or pull over as soon as it is safe. Do not count on automatic start for heat or battery charge. Call your fleet.',
  },
  {
    spns: [626, 729],
    fmis: null,
    severity: 'info',
    title: 'Cold start aid fault',
    explanation: 'A device that helps a cold engine start is not working properly.',
    advice: `Expect slow starts in the cold, and never spray starting fluid into the intake. ${MENTION_IN_REPORT}`,
  },
];
