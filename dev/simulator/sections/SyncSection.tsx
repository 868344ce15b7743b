import type { ReactNode } from 'react';

import { useStoreValue } from '../../../src/hooks/useStoreValue';
import { ActionButtons, PanelSection, Select } from '../controls';
import type { PhoneProps } from '../PhoneProps';

export function SyncSection({ phone }: PhoneProps): ReactNode {
  const { appLifecycle, pushGateway, syncedKeychain } = phone;

  // The account changes in the system's settings, so the user leaves the app.
  function changeAccount(accountName: string | null): void {
    syncedKeychain.accountName.setValue(accountName);
    if (appLifecycle.getState() === 'active') {
      appLifecycle.moveToBackground();
      appLifecycle.moveToForeground();
    }
  }

  return (
    <PanelSection title='Sync'>
      <Select
        label='Cloud account'
        value={useStoreValue(syncedKeychain.accountName)}
        onChange={changeAccount}
        options={{
          'Account A': 'Account A',
          'Account B': 'Account B',
          'Signed out': null,
        }}
      />
      <ActionButtons
        actions={{ 'Send a push message': () => pushGateway.emitMessage() }}
      />
    </PanelSection>
  );
}
