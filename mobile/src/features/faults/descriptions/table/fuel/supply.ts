import type { FaultTableEntry } from '../../faultDescription';
import { FUEL_SPRAY_WARNING, POWER_LOSS, RESTART_RISK, STALL_RISK, STOP_ENGINE } from '../advice';

export const SUPPLY_FAULTS: readonly FaultTableEntry[] = [
  {
    spns: [94, 5579],
    fmis: null,
    severity: 'warning',
    title: 'Fuel supply pressure problem',
    explanation:
      'There is a problem with the pressure of the fuel feeding the engine, or with its sensor.',
    advice: `${STALL_RISK} ${POWER_LOSS}`,
  },
  {
    spns: [94, 5579],
    fmis: [0],
    severity: 'critical',
    title: 'Fuel supply pressure is very high',
    explanation: 'A blockage or stuck valve has pushed fuel pressure high enough to cause a leak.',
    advice: `${STOP_ENGINE} ${FUEL_SPRAY_WARNING} Call your fleet.`,
  },
  {
    spns: [94, 5579, 1381],
    fmis: [1, 17, 18],
    severity: 'warning',
    title: 'Engine is not getting enough fuel',
    explanation:
      'Fuel pressure is low. The usual causes are a clogged filter, a nearly empty tank or fuel gelling in the cold.',
    advice: `Check your fuel level, and have the filters checked today. Pull over if the engine stumbles. ${POWER_LOSS}`,
  },
  {
    spns: [135, 1381],
    fmis: null,
    severity: 'warning',
    title: 'Fuel pump pressure problem',
    explanation: 'There is a problem with the pressure at the fuel pump, or with its sensor.',
    advice: `${STALL_RISK} ${POWER_LOSS}`,
  },
  {
    spns: [16, 95, 1382],
    fmis: null,
    severity: 'warning',
    title: 'Fuel filter reading is unreliable',
    explanation: 'The engine cannot tell whether its fuel filter is clogged.',
    advice: 'Have it checked today, sooner if the engine feels weak on hills.',
  },
  {
    spns: [16, 95, 1382],
    fmis: [15, 16, 31],
    severity: 'warning',
    title: 'Fuel filter is clogging',
    explanation: 'Dirt, or fuel gelling in the cold, is slowing the flow through the filter.',
    advice: `Have the filter changed today. ${POWER_LOSS}`,
  },
  {
    spns: [16, 95, 1382],
    fmis: [0],
    severity: 'warning',
    title: 'Fuel filter is badly clogged',
    explanation: 'Fuel can barely get through the filter, and the engine could stall.',
    advice: `Head for the nearest shop, and pull over if the engine stumbles. ${POWER_LOSS}`,
  },
  {
    spns: [1075],
    fmis: null,
    severity: 'warning',
    title: 'Fuel lift pump fault',
    explanation:
      'The electric pump that draws fuel from the tank has a problem, so the engine may be hard to start.',
    advice: RESTART_RISK,
  },
  {
    spns: [632],
    fmis: null,
    severity: 'warning',
    title: 'Fuel shutoff valve fault',
    explanation:
      'The valve that turns the fuel on and off has a problem. The engine may stall, not start or not stop.',
    advice: STALL_RISK,
  },
  {
    spns: [174],
    fmis: null,
    severity: 'warning',
    title: 'Fuel temperature problem',
    explanation: 'There is a problem with the temperature of the fuel, or with its sensor.',
    advice: `Keep the tanks well filled, and have it checked today. ${POWER_LOSS}`,
  },
  {
    spns: [174],
    fmis: [0],
    severity: 'critical',
    title: 'Fuel is overheating',
    explanation: 'The fuel is hot enough to damage the pump and injectors.',
    advice: `${STOP_ENGINE} Leave the fuel caps on and call your fleet.`,
  },
];
