import type { FaultDescription } from '../faultDescription';

export const FAULT_TABLE: readonly FaultDescription[] = [
  {
    spn: 100,
    fmi: null,
    severity: 'warning',
    title: 'Oil pressure reading is unreliable',
    explanation:
      'The engine cannot trust its oil pressure reading, so it may miss a real loss of pressure.',
    advice: 'Check the oil level at the next safe place to stop, and have it checked today.',
  },
  {
    spn: 100,
    fmi: 1,
    severity: 'critical',
    title: 'Oil pressure is very low',
    explanation:
      'The engine is not getting enough oil. Running it like this can ruin it within minutes.',
    advice:
      'Pull over as soon as it is safe and shut the engine off. It may lose power or shut itself down first. Call your fleet.',
  },
  {
    spn: 100,
    fmi: 3,
    severity: 'warning',
    title: 'Oil pressure sensor wiring fault',
    explanation: 'The oil pressure sensor or its wiring has failed, so the gauge may be wrong.',
    advice: 'Check the oil level at the next safe place to stop, and have it checked today.',
  },
  {
    spn: 3251,
    fmi: null,
    severity: 'warning',
    title: 'Exhaust filter pressure sensor fault',
    explanation: 'The engine cannot tell how full the exhaust filter is.',
    advice: 'Have it checked today. The engine may lose power.',
  },
  {
    spn: 3251,
    fmi: 0,
    severity: 'critical',
    title: 'Exhaust filter is badly clogged',
    explanation: 'Exhaust can barely get through the filter.',
    advice: 'Pull over as soon as it is safe, clear of dry grass, and call your fleet.',
  },
];
