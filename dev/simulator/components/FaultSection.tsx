import { useSyncExternalStore, type ReactElement } from 'react';

import type { AppStore } from '@/app/createStore';
import { selectAssignedTruck } from '@/features/assignment/assignmentSlice';

import type { FaultCode } from '../formatFrame';
import type { Simulator } from '../Simulator';
import { PanelButton, PanelRow, PanelSection, PanelSwitch } from './panelParts';
import { useEmitterValue } from './useEmitterValue';

const FAULT_PRESETS = [
  { name: 'Exhaust filter', code: { spn: 3251, fmi: 0 } },
  { name: 'Low oil pressure', code: { spn: 100, fmi: 1 } },
  { name: 'Sensor wiring', code: { spn: 100, fmi: 3 } },
  { name: 'Fuel gauge', code: { spn: 96, fmi: 3 } },
  { name: 'Unknown', code: { spn: 520999, fmi: 2 } },
];

function isSameCode(first: FaultCode, second: FaultCode): boolean {
  return first.spn === second.spn && first.fmi === second.fmi;
}

export function FaultSection(props: { simulator: Simulator; store: AppStore }): ReactElement {
  const { simulator, store } = props;
  const { faultCodes } = useEmitterValue(simulator.controls);
  const truck = useSyncExternalStore(store.subscribe, () => selectAssignedTruck(store.getState()));

  function setCodeActive(code: FaultCode, isActive: boolean): void {
    const otherCodes = faultCodes.filter((activeCode) => !isSameCode(activeCode, code));
    simulator.setControls({ faultCodes: isActive ? [...otherCodes, code] : otherCodes });
  }

  return (
    <PanelSection title="Fault codes (clearing takes 60 s)">
      {FAULT_PRESETS.map(({ name, code }) => (
        <PanelSwitch
          key={name}
          label={`${name}: SPN ${code.spn} FMI ${code.fmi}`}
          isOn={faultCodes.some((activeCode) => isSameCode(activeCode, code))}
          onChange={(isActive) => setCodeActive(code, isActive)}
        />
      ))}
      <PanelRow>
        <PanelButton
          label="Clear all codes"
          isDisabled={faultCodes.length === 0}
          onPress={() => simulator.setControls({ faultCodes: [] })}
        />
        <PanelButton
          label="Send a push"
          isDisabled={!truck}
          onPress={() => truck && simulator.push.sendCriticalFault(truck.id)}
        />
      </PanelRow>
    </PanelSection>
  );
}
