import { useEffect, useState, type ReactNode } from 'react';

import {
  ActionButtons,
  PanelSection,
  Select,
  StoreCheckbox,
  StoreSelect,
} from '../controls';
import type { PhoneProps } from '../PhoneProps';

export function DeviceSection({ phone }: PhoneProps): ReactNode {
  const { appLifecycle, database, keychain, network } = phone;
  const [textSize, setTextSize] = useState('100%');

  useEffect(() => {
    document.documentElement.style.fontSize = textSize;
  }, [textSize]);

  function loseKeys(): void {
    keychain.items.setValue({});
    appLifecycle.relaunchApp();
  }

  return (
    <PanelSection title='Device'>
      <StoreSelect
        label='Next biometric result'
        store={keychain.nextPromptResult}
        options={{
          Success: 'success',
          Cancelled: 'cancelled',
          'Not recognized': 'notRecognized',
          'Locked out': 'lockedOut',
          'Key unavailable': 'unavailable',
        }}
      />
      <StoreSelect
        label='Screen lock'
        store={keychain.authenticationMethod}
        options={{
          Face: 'face',
          Fingerprint: 'fingerprint',
          'Passcode only': 'passcode',
          None: 'none',
        }}
      />
      <Select
        label='Text size'
        value={textSize}
        onChange={setTextSize}
        options={{ Default: '100%', Large: '150%', Largest: '200%' }}
      />
      <StoreCheckbox label='Online' store={network.isOnline} />
      <StoreCheckbox label='Storage full' store={database.isDiskFull} />
      <ActionButtons actions={{ 'Lose the keys': loseKeys }} />
    </PanelSection>
  );
}
