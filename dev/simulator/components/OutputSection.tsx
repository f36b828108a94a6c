import type { ReactElement } from 'react';

import type { FakePhone } from '../FakePhone';
import { PanelButton, PanelRow, PanelSection, PanelValue } from './panelParts';
import { useEmitterValue } from './useEmitterValue';

/** What the app last passed to the operating system. */
export function OutputSection({ phone }: { phone: FakePhone }): ReactElement {
  const notifications = useEmitterValue(phone.notifications.shown);
  const url = useEmitterValue(phone.device.openedUrls).at(-1);
  const sharedText = useEmitterValue(phone.device.sharedTexts).at(-1);
  const notification = notifications.at(-1);

  return (
    <PanelSection title="Given to the phone">
      <PanelValue label="Last URL" value={url} />
      <PanelValue label="Last shared text" value={sharedText} />
      <PanelValue
        label="Last notification"
        value={
          notification &&
          `#${notifications.length} on ${notification.channel}: ${notification.title}\n${notification.body}`
        }
      />
      {notification && (
        <PanelRow>
          <PanelButton
            label="Tap the notification"
            onPress={() => phone.notifications.taps.emit(notification.id)}
          />
        </PanelRow>
      )}
    </PanelSection>
  );
}
