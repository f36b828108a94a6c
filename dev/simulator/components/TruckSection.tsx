import type { ReactElement } from 'react';

import type { Simulator } from '../Simulator';
import type { DrivingMode } from '../truckSimulation';
import { PanelButton, PanelRow, PanelSection, PanelSwitch } from './panelParts';
import { useEmitterValue } from './useEmitterValue';

const MODES: { mode: DrivingMode; label: string }[] = [
  { mode: 'drive', label: 'Drive' },
  { mode: 'idle', label: 'Idle' },
  { mode: 'engineOff', label: 'Engine off' },
];

export function TruckSection({ simulator }: { simulator: Simulator }): ReactElement {
  const controls = useEmitterValue(simulator.controls);

  return (
    <PanelSection title="Truck and gateway">
      <PanelRow>
        {MODES.map(({ mode, label }) => (
          <PanelButton
            key={mode}
            label={label}
            isSelected={mode === controls.mode}
            onPress={() => simulator.setControls({ mode })}
          />
        ))}
      </PanelRow>
      <PanelSwitch
        label="Warning-level readings"
        isOn={controls.hasWarningReadings}
        onChange={(hasWarningReadings) => simulator.setControls({ hasWarningReadings })}
      />
      <PanelSwitch
        label="Gateway running"
        isOn={controls.isGatewayOn}
        onChange={(isGatewayOn) => simulator.setControls({ isGatewayOn })}
      />
      <PanelSwitch
        label="Gateway sends its position"
        isOn={controls.hasPosition}
        onChange={(hasPosition) => simulator.setControls({ hasPosition })}
      />
      <PanelSwitch
        label="Bluetooth on"
        isOn={controls.isBluetoothOn}
        onChange={(isBluetoothOn) => simulator.setControls({ isBluetoothOn })}
      />
    </PanelSection>
  );
}
