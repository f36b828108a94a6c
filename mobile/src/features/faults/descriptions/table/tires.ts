import type { FaultTableEntry } from '../faultDescription';
import { CHECK_TIRES_DAILY, CHECK_TIRES_NOW, STOP_FOR_TIRE } from './advice';

export const TIRES_FAULTS: readonly FaultTableEntry[] = [
  {
    spns: [929],
    fmis: null,
    severity: 'info',
    title: 'Tire sensor problem',
    explanation:
      'The tire monitor has a problem at one of the wheels, so it may not warn you of a low tire.',
    advice: CHECK_TIRES_DAILY,
  },
  {
    spns: [929],
    fmis: [9],
    severity: 'info',
    title: 'Tire sensors are not reporting',
    explanation:
      'The truck is not hearing from its tire pressure sensors, so it may not warn you of a low tire.',
    advice: CHECK_TIRES_DAILY,
  },
  {
    spns: [241, 1697, 2587, 6988],
    fmis: null,
    severity: 'info',
    title: 'Tire pressure may read wrong',
    explanation: 'The truck cannot trust one of its tire pressure sensors.',
    advice: CHECK_TIRES_DAILY,
  },
  {
    spns: [241, 2587, 6988],
    fmis: [1],
    severity: 'critical',
    title: 'A tire is very low',
    explanation: 'A tire has lost much of its air. It can blow out or catch fire.',
    advice: STOP_FOR_TIRE,
  },
  {
    spns: [241, 2587, 6988],
    fmis: [17, 18],
    severity: 'warning',
    title: 'A tire is low',
    explanation: 'A tire is below its proper pressure. A low tire runs hot and can fail.',
    advice: CHECK_TIRES_NOW,
  },
  {
    spns: [241, 2587, 6988],
    fmis: [0],
    severity: 'critical',
    title: 'A tire’s pressure is far too high',
    explanation:
      'The tire is badly overfilled, or a dragging brake or bad bearing is heating it. It can burst.',
    advice: STOP_FOR_TIRE,
  },
  {
    spns: [241, 2587, 6988],
    fmis: [15, 16],
    severity: 'warning',
    title: 'A tire’s pressure is high',
    explanation: 'The tire is overfilled or running hot.',
    advice:
      'Slow down, and let the tire cool at the next safe stop before you check it. Do not let air out of a hot tire.',
  },
  {
    spns: [241, 2587, 6988],
    fmis: [14, 31],
    severity: 'warning',
    title: 'Tire pressure warning',
    explanation: 'The tire monitor has raised a warning about one of the tires.',
    advice: CHECK_TIRES_NOW,
  },
  {
    spns: [929],
    fmis: [0, 1, 14, 15, 16, 17, 18, 31],
    severity: 'warning',
    title: 'A tire needs checking',
    explanation: 'The tire monitor has raised a warning at one of the wheels.',
    advice: CHECK_TIRES_NOW,
  },
  {
    spns: [1698, 2586],
    fmis: null,
    severity: 'warning',
    title: 'A tire may be leaking',
    explanation: 'The tire monitor has seen a loss of air, or cannot check for one.',
    advice: CHECK_TIRES_NOW,
  },
  {
    spns: [2586],
    fmis: [0, 16],
    severity: 'critical',
    title: 'A tire is losing air fast',
    explanation: 'The tire may be punctured and could go flat or blow out.',
    advice: STOP_FOR_TIRE,
  },
  {
    spns: [242],
    fmis: null,
    severity: 'info',
    title: 'Tire temperature may read wrong',
    explanation: 'The truck may not warn you of a hot tire.',
    advice: CHECK_TIRES_DAILY,
  },
  {
    spns: [242],
    fmis: [0, 16],
    severity: 'critical',
    title: 'A tire is overheating',
    explanation:
      'Low pressure, a dragging brake or a bad bearing is heating a tire. It can burst or catch fire.',
    advice: STOP_FOR_TIRE,
  },
  {
    spns: [242],
    fmis: [14, 15, 31],
    severity: 'warning',
    title: 'A tire is running hot',
    explanation: 'Low pressure, a heavy load or a dragging brake can heat a tire.',
    advice:
      'Slow down and stop at the next safe place. Look from a distance, and call your fleet if you see smoke or damage or smell burning.',
  },
  {
    spns: [242],
    fmis: [1, 17, 18],
    severity: 'info',
    title: 'A tire reads very cold',
    explanation: 'Cold weather lowers tire pressure. In mild weather the sensor may be faulty.',
    advice: CHECK_TIRES_DAILY,
  },
];
