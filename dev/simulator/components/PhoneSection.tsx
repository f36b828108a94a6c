import type { ReactElement } from 'react';

import type { Simulator } from '../Simulator';
import { PanelButton, PanelRow, PanelSection, PanelSwitch } from './panelParts';
import { useEmitterValue } from './useEmitterValue';

export function PhoneSection({ simulator }: { simulator: Simulator }): ReactElement {
  const controls = useEmitterValue(simulator.controls);

  return (
    <PanelSection title="Phone">
      <PanelSwitch
        label="Online"
        isOn={controls.isOnline}
        onChange={(isOnline) => simulator.setControls({ isOnline })}
      />
      <PanelSwitch
        label="Location allowed"
        isOn={controls.isLocationAllowed}
        onChange={(isLocationAllowed) => simulator.setControls({ isLocationAllowed })}
      />
      <PanelSwitch
        label="Notifications allowed"
        isOn={controls.areNotificationsAllowed}
        onChange={(areNotificationsAllowed) => simulator.setControls({ areNotificationsAllowed })}
      />
      <PanelSwitch
        label="App in the foreground"
        isOn={controls.isForeground}
        onChange={(isForeground) => simulator.setControls({ isForeground })}
      />
      <PanelRow>
        <PanelButton label="Reset permissions" onPress={() => simulator.resetPermissions()} />
      </PanelRow>
    </PanelSection>
  );
}
