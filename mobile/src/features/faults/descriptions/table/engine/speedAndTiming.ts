import type { FaultTableEntry } from '../../faultDescription';
import {
  MENTION_IN_REPORT,
  POWER_LOSS,
  PULL_OVER,
  RESTART_RISK,
  STALL_RISK,
  STOP_BEFORE_STALL,
  STOP_ENGINE,
} from '../advice';

export const SPEED_AND_TIMING_FAULTS: readonly FaultTableEntry[] = [
  {
    spns: [190],
    fmis: null,
    severity: 'warning',
    title: 'RPM signal problem',
    explanation:
      'One of the truck’s computers is not getting a good RPM signal. Shifting or the tachometer may be affected.',
    advice: STALL_RISK,
  },
  {
    spns: [190],
    fmis: [0],
    severity: 'critical',
    title: 'Engine is over-revving',
    explanation:
      'The engine is turning fast enough to damage itself, usually from too low a gear going downhill.',
    advice: `Come off the accelerator and slow down with steady braking. Downhill, stay in gear and do not downshift. ${PULL_OVER} If the engine races by itself on level ground, select neutral, stop, shut it off and get clear. Call your fleet.`,
  },
  {
    spns: [190],
    fmis: [14, 15, 16, 31],
    severity: 'warning',
    title: 'Engine RPM went past its limit',
    explanation:
      'The engine has raised a warning about its speed, most often from too low a gear going downhill.',
    advice:
      'Slow down with steady braking, stay in gear and do not downshift. Have it checked today, and pull over if the engine sounds different.',
  },
  {
    spns: [190],
    fmis: [1, 17, 18],
    severity: 'warning',
    title: 'Engine RPM is too low',
    explanation: 'The engine is turning more slowly than it should and could stall.',
    advice: STALL_RISK,
  },
  {
    spns: [190],
    fmis: [2],
    severity: 'critical',
    title: 'Engine is losing its RPM signal',
    explanation:
      'The engine cannot time its fuel without this signal. It may stall and not restart.',
    advice: STOP_BEFORE_STALL,
  },
  {
    spns: [636, 723],
    fmis: null,
    severity: 'warning',
    title: 'Engine position sensor fault',
    explanation:
      'A sensor that the engine uses to time its fuel has a problem. It may run roughly or be hard to start.',
    advice: `${RESTART_RISK} The engine may lose power or stall, which makes the steering heavy.`,
  },
  {
    spns: [637],
    fmis: null,
    severity: 'warning',
    title: 'Engine timing sensor fault',
    explanation:
      'The engine’s main timing signal has a problem. It may run roughly, stall or be hard to start.',
    advice: `${STALL_RISK} ${POWER_LOSS}`,
  },
  {
    spns: [635],
    fmis: null,
    severity: 'warning',
    title: 'Fuel timing control fault',
    explanation: 'The part that sets when fuel is injected is not working properly.',
    advice: `${STALL_RISK} ${POWER_LOSS}`,
  },
  {
    spns: [635],
    fmis: [7],
    severity: 'critical',
    title: 'Fuel timing control is stuck',
    explanation: 'The engine cannot control when fuel is injected, which can damage it.',
    advice: `${STOP_ENGINE} Call your fleet.`,
  },
  {
    spns: [188],
    fmis: null,
    severity: 'info',
    title: 'Idle speed is off',
    explanation: 'The engine is not idling at the speed that it is set to.',
    advice: `Hold the brake at stops in case the truck creeps. ${MENTION_IN_REPORT}`,
  },
];
