import type { FaultTableEntry } from '../../faultDescription';
import {
  EMISSIONS_REPAIR,
  FILTER_CHECK,
  HOT_EXHAUST_CAUTION,
  STOP_FOR_HOT_EXHAUST,
} from '../advice';

const EXHAUST_GAS_SPNS = [173, 1180, 1184, 3241, 3245, 3249];
const FILTER_SPNS = [3242, 3246, 3250, 4765, 4766];
const CATALYST_SPNS = [4360, 4363, 5862];

export const TEMPERATURE_FAULTS: readonly FaultTableEntry[] = [
  {
    spns: EXHAUST_GAS_SPNS,
    fmis: null,
    severity: 'warning',
    title: 'Exhaust temperature may read wrong',
    explanation:
      'The engine cannot trust one of its exhaust temperature sensors, so the exhaust filter may not clean itself.',
    advice: EMISSIONS_REPAIR,
  },
  {
    spns: FILTER_SPNS,
    fmis: null,
    severity: 'warning',
    title: 'Exhaust filter heat sensor fault',
    explanation:
      'The engine cannot trust a temperature sensor at the exhaust filter, so the filter may not clean itself.',
    advice: EMISSIONS_REPAIR,
  },
  {
    spns: CATALYST_SPNS,
    fmis: null,
    severity: 'warning',
    title: 'Exhaust catalyst heat sensor fault',
    explanation:
      'The engine cannot trust a temperature sensor that it uses to decide when to spray DEF.',
    advice: EMISSIONS_REPAIR,
  },
  {
    spns: EXHAUST_GAS_SPNS,
    fmis: [16],
    severity: 'warning',
    title: 'Exhaust is running too hot',
    explanation:
      'The exhaust is well above its normal temperature, from hard pulling, an air leak or unburned fuel.',
    advice: HOT_EXHAUST_CAUTION,
  },
  {
    spns: EXHAUST_GAS_SPNS,
    fmis: [0],
    severity: 'critical',
    title: 'Exhaust is dangerously hot',
    explanation: 'The exhaust is hot enough to damage the engine or start a fire.',
    advice: STOP_FOR_HOT_EXHAUST,
  },
  // At the filter and the catalyst, Cummins engines also light the red stop lamp for FMI 16.
  {
    spns: FILTER_SPNS,
    fmis: [0, 16],
    severity: 'critical',
    title: 'Exhaust filter is dangerously hot',
    explanation:
      'Fuel or oil may be burning inside the exhaust filter. It can melt or start a fire.',
    advice: STOP_FOR_HOT_EXHAUST,
  },
  {
    spns: CATALYST_SPNS,
    fmis: [0, 16],
    severity: 'critical',
    title: 'Exhaust catalyst is dangerously hot',
    explanation:
      'Fuel or oil may be burning inside the exhaust. It can ruin the catalyst or start a fire.',
    advice: STOP_FOR_HOT_EXHAUST,
  },
  {
    spns: [...EXHAUST_GAS_SPNS, ...FILTER_SPNS, ...CATALYST_SPNS],
    fmis: [14, 15, 31],
    severity: 'warning',
    title: 'Exhaust may be running too hot',
    explanation:
      'The engine has raised a warning about heat in the exhaust. Fuel or oil may be getting into it.',
    advice: HOT_EXHAUST_CAUTION,
  },
  {
    spns: [...EXHAUST_GAS_SPNS, ...FILTER_SPNS],
    fmis: [1, 17, 18],
    severity: 'warning',
    title: 'Exhaust is not getting hot enough',
    explanation: 'The exhaust is too cool to burn the soot out of its filter.',
    advice: FILTER_CHECK,
  },
  {
    spns: CATALYST_SPNS,
    fmis: [1, 17, 18],
    severity: 'warning',
    title: 'DEF catalyst is not getting hot enough',
    explanation: 'The catalyst is too cool for the DEF to clean the exhaust.',
    advice: `Avoid long idling. ${EMISSIONS_REPAIR}`,
  },
  {
    spns: [5742, 5743, 6882],
    fmis: null,
    severity: 'warning',
    title: 'Exhaust heat sensor unit fault',
    explanation:
      'The unit that reads several exhaust temperature sensors has a problem, so the exhaust may not be cleaned properly.',
    advice: EMISSIONS_REPAIR,
  },
];
