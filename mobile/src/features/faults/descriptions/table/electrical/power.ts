import type { FaultTableEntry } from '../../faultDescription';
import {
  IF_ABS_LAMP,
  OVERCHARGE_CAUTION,
  POWER_LOSS,
  PULL_OVER,
  RESTART_RISK,
  STALL_RISK,
} from '../advice';

export const POWER_FAULTS: readonly FaultTableEntry[] = [
  {
    spns: [158, 168, 444],
    fmis: null,
    severity: 'warning',
    title: 'Battery voltage problem',
    explanation:
      'One of the truck’s computers is not getting steady power. A battery cable may be loose or corroded.',
    advice: `Watch the voltage gauge. ${RESTART_RISK}`,
  },
  // Some Detroit controllers send FMI 0 for low voltage and FMI 1 for high, the reverse of J1939.
  {
    spns: [158, 168, 444],
    fmis: [0, 1],
    severity: 'warning',
    title: 'Battery voltage is far from normal',
    explanation:
      'The voltage is much too low or too high. Lights, ABS and shifting can fail, and the engine can stall.',
    advice:
      'Look at the voltage gauge. If it stays out of range with the engine running, stop at the next safe place where the truck can stay, since it may not restart. Call your fleet.',
  },
  {
    spns: [158, 168, 444],
    fmis: [4, 17, 18],
    severity: 'warning',
    title: 'Battery voltage is low',
    explanation:
      'The batteries are run down or are not being charged. A brief dip while starting is common.',
    advice: `Turn off accessories that you do not need, and pull over if the voltage keeps falling. ${RESTART_RISK}`,
  },
  {
    spns: [158, 168, 444],
    fmis: [3, 15, 16],
    severity: 'warning',
    title: 'Battery voltage is high',
    explanation:
      'The alternator may be overcharging, which can damage the batteries and electronics.',
    advice: OVERCHARGE_CAUTION,
  },
  {
    spns: [115, 167, 3353],
    fmis: null,
    severity: 'warning',
    title: 'Charging system problem',
    explanation: 'The alternator may not be keeping the batteries charged.',
    advice: `Turn off accessories that you do not need, and pull over if the voltage keeps falling. ${RESTART_RISK}`,
  },
  {
    spns: [167],
    fmis: [1],
    severity: 'critical',
    title: 'Batteries are not charging',
    explanation:
      'The alternator or its belt has failed. The lights and engine will quit when the batteries run down, and a broken belt can overheat the engine.',
    advice: `${PULL_OVER} Choose a spot where the truck can stay, since it may not restart. Once parked, shut the engine off if its temperature climbs. Call your fleet.`,
  },
  {
    spns: [167],
    fmis: [0, 15, 16],
    severity: 'warning',
    title: 'Alternator is overcharging',
    explanation:
      'The charging voltage is too high, which can damage the batteries and electronics.',
    advice: OVERCHARGE_CAUTION,
  },
  {
    spns: [114, 2579],
    fmis: null,
    severity: 'warning',
    title: 'Battery current problem',
    explanation: 'The current into or out of the batteries is unusual, or its sensor is faulty.',
    advice: 'Go by the voltage gauge, and have it checked today.',
  },
  {
    spns: [627],
    fmis: null,
    severity: 'warning',
    title: 'Power problem at a truck computer',
    explanation:
      'One of the truck’s computers, most often the one for ABS, is not getting the right voltage.',
    advice: `Watch the voltage gauge. ${IF_ABS_LAMP} Have it checked today.`,
  },
  {
    spns: [1485, 2634],
    fmis: null,
    severity: 'warning',
    title: 'Main power relay fault',
    explanation: 'The relay that powers one of the truck’s computers is not working properly.',
    advice: STALL_RISK,
  },
  {
    spns: [620, 678, 1043, 1079, 1080, 3509, 3510, 3511, 3512, 3513, 3514],
    fmis: null,
    severity: 'warning',
    title: 'Sensor power fault',
    explanation:
      'A circuit that powers several sensors has a problem, so other faults and wrong gauge readings may follow.',
    advice: `Have it checked today, and pull over if the accelerator stops responding. ${POWER_LOSS}`,
  },
  {
    spns: [3597, 3598, 3599, 5016],
    fmis: null,
    severity: 'warning',
    title: 'Computer power output fault',
    explanation:
      'One of the truck’s computers cannot supply steady power to the parts that it runs.',
    advice: `${STALL_RISK} ${POWER_LOSS}`,
  },
];
