import type { FaultTableEntry } from '../../faultDescription';
import { CHECK_OIL, NO_RESTART, POWER_LOSS, SHUTDOWN_RISK, STOP_ENGINE } from '../advice';

export const OIL_PRESSURE_FAULTS: readonly FaultTableEntry[] = [
  {
    spns: [100],
    fmis: null,
    severity: 'warning',
    title: 'Oil pressure reading is unreliable',
    explanation:
      'The engine cannot trust its oil pressure reading, so it could miss a real loss of pressure.',
    advice: `${CHECK_OIL} Have it checked today, and pull over if the engine knocks.`,
  },
  {
    spns: [100],
    fmis: [1],
    severity: 'critical',
    title: 'Oil pressure is very low',
    explanation:
      'The engine is not getting enough oil. Running it like this can ruin it very quickly.',
    advice: `${STOP_ENGINE} ${NO_RESTART}`,
  },
  {
    spns: [100],
    fmis: [14, 31],
    severity: 'critical',
    title: 'Oil pressure alarm',
    explanation:
      'The engine has raised an alarm about its oil pressure. Running without enough oil can ruin it very quickly.',
    advice: `${STOP_ENGINE} ${NO_RESTART}`,
  },
  {
    spns: [100],
    fmis: [18],
    severity: 'warning',
    title: 'Oil pressure is low',
    explanation:
      'Oil pressure is well below normal. The oil may be low, leaking or thinned by fuel.',
    advice: `${CHECK_OIL} Call your fleet before you drive on. ${SHUTDOWN_RISK}`,
  },
  {
    spns: [100],
    fmis: [17],
    severity: 'warning',
    title: 'Oil pressure is a little low',
    explanation: 'Oil pressure has dipped below normal, often because the oil level is low.',
    advice: `${CHECK_OIL} Pull over sooner if the pressure keeps falling. ${SHUTDOWN_RISK}`,
  },
  {
    spns: [100],
    fmis: [0, 15, 16],
    severity: 'warning',
    title: 'Oil pressure is high',
    explanation:
      'Cold, thick oil can cause this. In a warm engine it points to a stuck valve or a bad sensor.',
    advice:
      'Keep the RPM low until the engine is warm. If the pressure stays high, stop somewhere safe and call your fleet.',
  },
  {
    spns: [100],
    fmis: [3, 4],
    severity: 'warning',
    title: 'Oil pressure sensor wiring fault',
    explanation:
      'The sensor or its wiring has failed. The gauge may be wrong, and the engine could miss a real loss of pressure.',
    advice: `${CHECK_OIL} Have it checked today, and pull over if the engine knocks.`,
  },
  {
    spns: [99],
    fmis: null,
    severity: 'warning',
    title: 'Oil filter may be clogged',
    explanation:
      'The engine found a problem with the flow of oil through its filter. A clogged filter lets dirty oil past.',
    advice: 'Keep the RPM down, watch the oil pressure and have the filter checked today.',
  },
  {
    spns: [99],
    fmis: [0],
    severity: 'critical',
    title: 'Oil filter is badly clogged',
    explanation:
      'Oil can barely get through the filter, so the engine may be getting dirty oil or too little.',
    advice: `${STOP_ENGINE} ${NO_RESTART}`,
  },
  {
    spns: [1208],
    fmis: null,
    severity: 'warning',
    title: 'Oil pressure problem at the filter',
    explanation:
      'There is a problem with the oil pressure going into the filter, or with its sensor.',
    advice: `${CHECK_OIL} Have it checked today, and pull over if the oil gauge drops.`,
  },
  {
    spns: [4811],
    fmis: null,
    severity: 'warning',
    title: 'Piston cooling oil problem',
    explanation:
      'Jets of oil cool the pistons. There is a problem with their pressure or its sensor.',
    advice: `Avoid hard pulls, watch the oil pressure and have it checked today. ${POWER_LOSS}`,
  },
  {
    spns: [1208, 4811],
    fmis: [1],
    severity: 'critical',
    title: 'Oil supply is failing',
    explanation:
      'Oil pressure is very low in part of the engine. That can do serious damage quickly.',
    advice: `${STOP_ENGINE} ${NO_RESTART}`,
  },
  {
    spns: [4812],
    fmis: null,
    severity: 'warning',
    title: 'Piston cooling valve fault',
    explanation: 'The valve that sends cooling oil to the pistons is not working properly.',
    advice: 'Avoid hard pulls, watch the oil temperature and have it checked today.',
  },
];
