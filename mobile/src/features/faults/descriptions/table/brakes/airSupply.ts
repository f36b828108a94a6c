import type { FaultTableEntry } from '../../faultDescription';
import { CHECK_AIR_GAUGES, PULL_OVER, STOP_FOR_AIR } from '../advice';

const BRAKE_AIR_SPNS = [46, 117, 118, 1086, 1087, 1088];

export const AIR_SUPPLY_FAULTS: readonly FaultTableEntry[] = [
  {
    spns: [117, 1087],
    fmis: null,
    severity: 'warning',
    title: 'Primary air gauge may be wrong',
    explanation:
      'The truck cannot trust its reading of the primary brake air tank, so it may not warn you of low air.',
    advice: CHECK_AIR_GAUGES,
  },
  {
    spns: [118, 1088],
    fmis: null,
    severity: 'warning',
    title: 'Secondary air gauge may be wrong',
    explanation:
      'The truck cannot trust its reading of the secondary brake air tank, so it may not warn you of low air.',
    advice: CHECK_AIR_GAUGES,
  },
  {
    spns: [46],
    fmis: null,
    severity: 'warning',
    title: 'Air supply reading is unreliable',
    explanation: 'The truck cannot trust its reading of the air that feeds the brakes.',
    advice: CHECK_AIR_GAUGES,
  },
  {
    spns: [1086],
    fmis: null,
    severity: 'warning',
    title: 'Parking or trailer air may read wrong',
    explanation:
      'The truck cannot trust its reading of the air for the parking and trailer brakes.',
    advice: CHECK_AIR_GAUGES,
  },
  {
    spns: BRAKE_AIR_SPNS,
    fmis: [1, 17, 18],
    severity: 'critical',
    title: 'Brake air pressure is low',
    explanation:
      'There may not be enough air to stop the truck. If it falls further, the spring brakes will come on by themselves.',
    advice: STOP_FOR_AIR,
  },
  {
    spns: BRAKE_AIR_SPNS,
    fmis: [14, 31],
    severity: 'critical',
    title: 'Brake air pressure alarm',
    explanation:
      'The truck has raised an alarm about its brake air. If the pressure falls, the spring brakes will come on by themselves.',
    advice: STOP_FOR_AIR,
  },
  {
    spns: BRAKE_AIR_SPNS,
    fmis: [0],
    severity: 'critical',
    title: 'Brake air pressure is far too high',
    explanation: 'The compressor is not cutting out, which can burst an air line.',
    advice: `${PULL_OVER} Set the parking brake, shut the engine off and call your fleet.`,
  },
  {
    spns: BRAKE_AIR_SPNS,
    fmis: [15, 16],
    severity: 'warning',
    title: 'Brake air pressure is high',
    explanation: 'The compressor may not be cutting out when it should.',
    advice: 'Watch both air gauges and have it checked today. Pull over if they keep climbing.',
  },
  {
    spns: [1351],
    fmis: null,
    severity: 'warning',
    title: 'Air compressor fault',
    explanation: 'The compressor that supplies the brakes may not be building air properly.',
    advice: CHECK_AIR_GAUGES,
  },
  {
    spns: [116],
    fmis: null,
    severity: 'warning',
    title: 'Brake application gauge may be wrong',
    explanation: 'There is a problem with the reading of how much air you apply with the pedal.',
    advice:
      'At the next safe place, try the brakes gently at walking speed. Do not drive on if they feel weak or drag. Have it checked today.',
  },
  {
    spns: [1090],
    fmis: null,
    severity: 'warning',
    title: 'Suspension air problem',
    explanation:
      'The air that feeds the suspension is at the wrong pressure, or its sensor is faulty.',
    advice:
      'Watch both air gauges. Stop at the next safe place, and call your fleet if the truck leans, sits low or hisses.',
  },
];
