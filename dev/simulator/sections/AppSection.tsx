import type { ReactNode } from 'react';

import { rebootPhone } from '../../fakes/rebootPhone';
import { ActionButtons, PanelSection } from '../controls';
import type { PhoneProps } from '../PhoneProps';

export function AppSection({ phone }: PhoneProps): ReactNode {
  const { appLifecycle, backButton } = phone;
  return (
    <PanelSection title='App'>
      <ActionButtons
        actions={{
          'Open app': () => appLifecycle.moveToForeground(),
          Background: () => appLifecycle.moveToBackground(),
          'Close app': () => appLifecycle.terminateProcess(),
          Relaunch: () => appLifecycle.relaunchApp(),
          Reboot: () => rebootPhone(phone),
          'Android back': () => backButton.pressButton(),
        }}
      />
    </PanelSection>
  );
}
