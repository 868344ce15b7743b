import type { ReactNode } from 'react';

import type { BrowserPhone } from '../../browser/openBrowserPhone';
import { ActionButtons, PanelSection } from '../controls';

export function AppSection({ phone, resetPhone }: BrowserPhone): ReactNode {
  const { appLifecycle, backButton } = phone;
  return (
    <PanelSection title='App'>
      <ActionButtons
        actions={{
          'Open app': () => appLifecycle.moveToForeground(),
          Background: () => appLifecycle.moveToBackground(),
          'Close app': () => appLifecycle.terminateProcess(),
          Relaunch: () => appLifecycle.relaunchApp(),
          'Android back': () => backButton.pressButton(),
          'Fresh install': () => resetPhone(false),
          'Reset to samples': () => resetPhone(true),
        }}
      />
    </PanelSection>
  );
}
