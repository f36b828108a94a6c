import type { FaultTableEntry } from '../../faultDescription';
import { SHUTDOWN_RISK, STOP_ENGINE } from '../advice';

export const CRANKCASE_FAULTS: readonly FaultTableEntry[] = [
  {
    spns: [22, 101, 153],
    fmis: null,
    severity: 'warning',
    title: 'Crankcase pressure reading is unreliable',
    explanation:
      'The engine cannot trust the sensor that watches for pressure building up inside it.',
    advice: 'Look for oil leaks at your next stop, and have it checked today.',
  },
  {
    spns: [22, 101, 153],
    fmis: [0, 14],
    severity: 'critical',
    title: 'Pressure inside the engine is very high',
    explanation:
      'Gas is building up in the crankcase, from a blocked or frozen breather or from internal damage. It can force the oil out.',
    advice: `${STOP_ENGINE} Leave the oil cap and dipstick in place and call your fleet.`,
  },
  {
    spns: [22, 101, 153],
    fmis: [16, 31],
    severity: 'warning',
    title: 'Pressure inside the engine is high',
    explanation: 'The crankcase is not venting well. Its breather may be clogged or iced up.',
    advice: `Avoid hard pulls and have it checked today. Pull over if you see heavy smoke or the oil pressure drops. ${SHUTDOWN_RISK}`,
  },
  {
    spns: [22, 101, 153],
    fmis: [15],
    severity: 'warning',
    title: 'Engine breather is starting to clog',
    explanation:
      'Pressure in the crankcase is a little high, usually because the breather filter is due for a change.',
    advice: 'Look for oil leaks at your next stop, and have the breather checked today.',
  },
  {
    spns: [22, 101, 153],
    fmis: [1, 17, 18],
    severity: 'warning',
    title: 'Pressure inside the engine is low',
    explanation:
      'The crankcase reads lower than expected. A breather hose may be off, or the air filter blocked.',
    advice:
      'Look for oil leaks at your next stop, and have the breather and air filter checked today.',
  },
  {
    spns: [5396],
    fmis: null,
    severity: 'warning',
    title: 'Engine breather hose may be off',
    explanation: 'The hose that vents oil fumes from the engine seems to be loose or leaking.',
    advice: 'Look for oil mist around the engine at your next stop, and have it checked today.',
  },
  {
    spns: [5444],
    fmis: null,
    severity: 'warning',
    title: 'Engine breather separator fault',
    explanation:
      'The spinning part that takes oil out of the engine’s fumes is not turning at the right speed.',
    advice: 'Check the oil level at your next stop, and have it looked at today.',
  },
  {
    spns: [3059],
    fmis: null,
    severity: 'warning',
    title: 'Engine breather failed a self-test',
    explanation: 'The system that vents oil fumes from the engine is not working as it should.',
    advice: 'Look for oil leaks at your next stop, and have it checked today.',
  },
];
