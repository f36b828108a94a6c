import type { FaultTableEntry } from '../../faultDescription';
import {
  AXLE_CHECK,
  CHECK_FOR_DRIPS,
  ENGINE_BRAKE_CAUTION,
  IF_AIR_FELL,
  IF_FIRE,
  MENTION_IN_REPORT,
  PULL_OVER,
  SHIFTING_CAUTION,
  STOP_FOR_TRANSMISSION,
} from '../advice';

export const FLUID_AND_AIR_FAULTS: readonly FaultTableEntry[] = [
  {
    spns: [177],
    fmis: null,
    severity: 'warning',
    title: 'Transmission temperature may read wrong',
    explanation: 'The truck cannot tell how hot the transmission is, so it could miss overheating.',
    advice: 'Avoid long, hard pulls and have it checked today. Pull over if you smell burning oil.',
  },
  {
    spns: [120, 177],
    fmis: [0, 14],
    severity: 'critical',
    title: 'Transmission is overheating',
    explanation: 'The oil in the transmission or its retarder is too hot to protect it.',
    advice: `${PULL_OVER} Set the parking brake and let it idle in neutral. Shut the engine off if it does not cool or oil is leaking. Call your fleet.`,
  },
  {
    spns: [120, 177],
    fmis: [15, 16, 31],
    severity: 'warning',
    title: 'Transmission is running hot',
    explanation:
      'Heavy pulling, long use of the retarder or low oil can heat the transmission. It may limit its gears.',
    advice:
      'Slow down to ease the load. If it does not cool, stop at the next safe place and idle in neutral. Have it checked today.',
  },
  {
    spns: [120, 177],
    fmis: [1, 17, 18],
    severity: 'info',
    title: 'Transmission is very cold',
    explanation: 'Cold oil makes shifts slow or stiff.',
    advice: `Drive gently until it warms up. ${MENTION_IN_REPORT}`,
  },
  {
    spns: [120],
    fmis: null,
    severity: 'warning',
    title: 'Retarder temperature may read wrong',
    explanation: 'The truck cannot tell how hot the retarder is, and may limit it.',
    advice: ENGINE_BRAKE_CAUTION,
  },
  {
    spns: [123, 127],
    fmis: null,
    severity: 'warning',
    title: 'Transmission oil pressure problem',
    explanation:
      'The oil pressure in the transmission is not what it should be, or its sensor is faulty.',
    advice: `${CHECK_FOR_DRIPS} ${SHIFTING_CAUTION}`,
  },
  {
    spns: [123, 127],
    fmis: [1],
    severity: 'critical',
    title: 'Transmission oil pressure is very low',
    explanation: 'The transmission is not getting enough oil. It can lose drive or seize.',
    advice: `${STOP_FOR_TRANSMISSION} Shut the engine off and call your fleet.`,
  },
  {
    spns: [124],
    fmis: null,
    severity: 'warning',
    title: 'Transmission oil level problem',
    explanation: 'The oil in the transmission is too low or too high, or its sensor is faulty.',
    advice: `${CHECK_FOR_DRIPS} ${SHIFTING_CAUTION}`,
  },
  {
    spns: [124],
    fmis: [1],
    severity: 'critical',
    title: 'Transmission oil is very low',
    explanation: 'There is too little oil to protect the transmission. It may be leaking.',
    advice: `${STOP_FOR_TRANSMISSION} Shut the engine off and call your fleet.`,
  },
  {
    spns: [126],
    fmis: null,
    severity: 'warning',
    title: 'Transmission filter may be clogged',
    explanation:
      'Oil is not flowing freely through the transmission’s filter, or its sensor is faulty.',
    advice: 'Avoid long, hard pulls and have it checked today.',
  },
  {
    spns: [4177, 4178],
    fmis: null,
    severity: 'info',
    title: 'Transmission is due for service',
    explanation: 'The transmission reports that its oil, filter or clutches need attention.',
    advice: 'Keep driving if it shifts normally, and tell your fleet so they can book it.',
  },
  {
    spns: [37],
    fmis: null,
    severity: 'warning',
    title: 'Transmission air supply problem',
    explanation:
      'The air that shifts the transmission is at the wrong pressure, or its sensor is faulty.',
    advice: `Watch both air gauges. ${SHIFTING_CAUTION}`,
  },
  {
    spns: [37],
    fmis: [17, 18],
    severity: 'warning',
    title: 'Air for shifting is low',
    explanation:
      'The transmission shifts with air and is running short. This is common just after a start.',
    advice:
      'If you are parked, let the air build before you select a gear. If you are moving, watch both air gauges and pull over if they fall. Have it checked today if it comes back.',
  },
  {
    spns: [37],
    fmis: [1],
    severity: 'critical',
    title: 'Too little air to shift gears',
    explanation:
      'The transmission may stick in gear or in neutral. The same leak could be draining your brakes.',
    advice: `If you are moving, pull over as soon as it is safe, well clear of traffic. ${IF_AIR_FELL} If you have just started the engine, wait for the air to build.`,
  },
  {
    spns: [75],
    fmis: null,
    severity: 'warning',
    title: 'Steer axle temperature problem',
    explanation: 'The steer axle is not at its normal temperature, or its sensor is faulty.',
    advice: AXLE_CHECK,
  },
  {
    spns: [77, 78, 578],
    fmis: null,
    severity: 'warning',
    title: 'Drive axle temperature problem',
    explanation: 'A drive axle is not at its normal temperature, or its sensor is faulty.',
    advice: AXLE_CHECK,
  },
  {
    spns: [75, 77, 78, 578],
    fmis: [14, 15, 16, 31],
    severity: 'warning',
    title: 'An axle is running hot',
    explanation: 'Heavy pulling, low oil or a worn bearing can heat an axle.',
    advice:
      'Slow down, and let it cool at the next safe stop. Look for leaks or smoke without touching it, and call your fleet if it heats up again.',
  },
  {
    spns: [75, 77, 78, 578],
    fmis: [0],
    severity: 'critical',
    title: 'An axle is overheating',
    explanation:
      'The axle may be low on oil or have a failing bearing. It can seize or catch fire.',
    advice: `Pull over as soon as it is safe, clear of dry grass. Do not touch the axle or open its plugs. ${IF_FIRE} Call your fleet.`,
  },
];
