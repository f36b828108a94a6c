import type { FaultTableEntry } from '../../faultDescription';
import { MENTION_IN_REPORT, POWER_LOSS, REFUEL_BY_DISTANCE } from '../advice';

export const TANK_FAULTS: readonly FaultTableEntry[] = [
  {
    spns: [96],
    fmis: null,
    severity: 'info',
    title: 'Fuel gauge may be wrong',
    explanation: 'The truck is not getting a good reading from the fuel tank.',
    advice: REFUEL_BY_DISTANCE,
  },
  {
    spns: [38],
    fmis: null,
    severity: 'info',
    title: 'Second tank’s fuel gauge may be wrong',
    explanation: 'The truck is not getting a good reading from its second fuel tank.',
    advice: REFUEL_BY_DISTANCE,
  },
  {
    spns: [829],
    fmis: null,
    severity: 'info',
    title: 'Left tank’s fuel gauge may be wrong',
    explanation: 'The truck is not getting a good reading from the left fuel tank.',
    advice: REFUEL_BY_DISTANCE,
  },
  {
    spns: [830],
    fmis: null,
    severity: 'info',
    title: 'Right tank’s fuel gauge may be wrong',
    explanation: 'The truck is not getting a good reading from the right fuel tank.',
    advice: REFUEL_BY_DISTANCE,
  },
  {
    spns: [38, 96, 829, 830],
    fmis: [1, 17, 18],
    severity: 'warning',
    title: 'Fuel is low',
    explanation:
      'The tank reads nearly empty. A diesel that runs dry stalls and can be hard to restart.',
    advice:
      'Fill up at the nearest fuel stop. If the tank is not low, tell your fleet that the gauge is wrong.',
  },
  {
    spns: [97, 6301],
    fmis: null,
    severity: 'info',
    title: 'Water-in-fuel sensor fault',
    explanation: 'The truck may not be able to warn you of water in the fuel.',
    advice: `Check the fuel and water separator at each pre-trip inspection. ${MENTION_IN_REPORT}`,
  },
  {
    spns: [97, 6301],
    fmis: [14, 15, 31],
    severity: 'warning',
    title: 'Water in the fuel',
    explanation:
      'Water has collected in the fuel separator. It damages the pump and injectors if it gets past.',
    advice:
      'At your next stop, shut the engine off and drain the separator into a container, or have it drained today.',
  },
  {
    spns: [97, 6301],
    fmis: [0, 16],
    severity: 'warning',
    title: 'Water in the fuel needs draining now',
    explanation:
      'The fuel separator is full of water or has held it for too long, and the injectors are at risk.',
    advice: `Stop at the next safe place, shut the engine off and drain the separator into a container. Call your fleet if it comes back. ${POWER_LOSS}`,
  },
];
