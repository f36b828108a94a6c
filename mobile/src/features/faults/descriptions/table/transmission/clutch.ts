import type { FaultTableEntry } from '../../faultDescription';
import {
  ENGINE_BRAKE_CAUTION,
  REDUCE_CLUTCH_SLIP,
  SHIFTING_CAUTION,
  STOP_FOR_TRANSMISSION,
} from '../advice';

export const CLUTCH_FAULTS: readonly FaultTableEntry[] = [
  {
    spns: [33, 788, 6150],
    fmis: null,
    severity: 'warning',
    title: 'Clutch control fault',
    explanation:
      'The part that works the clutch for you has a problem. Starts and stops may be rough.',
    advice: SHIFTING_CAUTION,
  },
  {
    spns: [788],
    fmis: [7, 12],
    severity: 'critical',
    title: 'Clutch is not responding',
    explanation:
      'The transmission cannot move the clutch. The engine may stall as you stop, and the truck may not go back into gear.',
    advice: `${STOP_FOR_TRANSMISSION} Hold the brake firmly as you stop, set the parking brake and call your fleet.`,
  },
  {
    spns: [6150],
    fmis: [0, 12, 14, 17, 18],
    severity: 'critical',
    title: 'Clutch is locked out',
    explanation:
      'The transmission has found a serious clutch problem and may not drive the wheels or give you engine braking.',
    advice: `${STOP_FOR_TRANSMISSION} Set the parking brake and call your fleet.`,
  },
  {
    spns: [5614, 5615, 5616, 5617],
    fmis: null,
    severity: 'warning',
    title: 'Clutch air valve fault',
    explanation:
      'One of the valves that work the clutch has a problem. Starts and shifts may be rough.',
    advice: SHIFTING_CAUTION,
  },
  {
    spns: [5939, 5940],
    fmis: null,
    severity: 'warning',
    title: 'Clutch temperature may read wrong',
    explanation: 'The transmission cannot tell how hot the clutch is.',
    advice: `${REDUCE_CLUTCH_SLIP} Have it checked today.`,
  },
  {
    spns: [5939, 5940],
    fmis: [14, 15, 16, 31],
    severity: 'warning',
    title: 'Clutch is getting hot',
    explanation:
      'The clutch heats up when the truck creeps or is held on a hill with the accelerator.',
    advice: `${REDUCE_CLUTCH_SLIP} If the warning stays on, stop somewhere safe and let it cool in neutral.`,
  },
  {
    spns: [5939, 5940],
    fmis: [0],
    severity: 'critical',
    title: 'Clutch is overheating',
    explanation: 'The clutch has been slipping long enough to burn out.',
    advice: `Stop as soon as it is safe, set the parking brake and idle in neutral until the warning clears. ${REDUCE_CLUTCH_SLIP} Call your fleet if it comes back.`,
  },
  {
    spns: [522],
    fmis: null,
    severity: 'warning',
    title: 'Clutch may be slipping',
    explanation:
      'The clutch is not gripping fully, which heats and wears it, or the reading is faulty.',
    advice: `${REDUCE_CLUTCH_SLIP} Have it checked today.`,
  },
  {
    spns: [598],
    fmis: null,
    severity: 'warning',
    title: 'Clutch pedal switch fault',
    explanation:
      'The truck cannot tell when you press the clutch. Cruise control and the engine brake may not work normally.',
    advice: `Do not use cruise control. ${ENGINE_BRAKE_CAUTION}`,
  },
  {
    spns: [7847],
    fmis: null,
    severity: 'warning',
    title: 'Clutch is being held open',
    explanation:
      'The transmission has not been given the go-ahead to engage the clutch, so the truck may not pull away.',
    advice:
      'With the truck stopped and the brake held, select neutral and then your gear again. If it keeps happening, have it checked today.',
  },
  {
    spns: [560],
    fmis: null,
    severity: 'warning',
    title: 'Gear engagement cannot be confirmed',
    explanation: 'The transmission cannot be sure whether it is driving the wheels.',
    advice: `Set the parking brake whenever you park. ${SHIFTING_CAUTION}`,
  },
];
