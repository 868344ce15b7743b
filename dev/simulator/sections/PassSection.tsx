import { useEffect, type ReactNode } from 'react';

import { ValueStore } from '../../../src/core/events/ValueStore';
import { buildGuestPassLink } from '../../../src/core/passes/buildGuestPassLink';
import { parseGuestPassLink } from '../../../src/core/passes/parseGuestPassLink';
import { useStoreValue } from '../../../src/hooks/useStoreValue';
import { ActionButtons, PanelSection, StoreSelect } from '../controls';
import type { PhoneProps } from '../PhoneProps';

const STORAGE_KEY = 'lastSharedMessage';

/** The last message that the phone of any tab shared. */
const sharedMessage = new ValueStore(localStorage.getItem(STORAGE_KEY));
window.addEventListener('storage', () =>
  sharedMessage.setValue(localStorage.getItem(STORAGE_KEY)),
);

function publishMessage(message: string | null): void {
  localStorage.setItem(STORAGE_KEY, message ?? '');
  sharedMessage.setValue(message);
}

export function PassSection({ phone }: PhoneProps): ReactNode {
  const { config, links, shareSheet, storeConnection } = phone;
  const message = useStoreValue(sharedMessage) ?? '';
  const link = parseGuestPassLink(message);

  useEffect(
    () => shareSheet.lastMessage.subscribe(publishMessage),
    [shareSheet],
  );

  return (
    <PanelSection title='Guest passes'>
      <StoreSelect
        label='Record store'
        store={storeConnection.behavior}
        options={{
          Available: 'normal',
          'Returns null': 'returnNull',
          'Times out': 'timeout',
          Fails: 'serverError',
          Refuses: 'refusal',
        }}
      />
      <textarea
        readOnly
        aria-label='Last shared message'
        placeholder='A message shared on any phone appears here, in every tab.'
        rows={4}
        value={message}
      />
      {link && (
        <ActionButtons
          actions={{
            'Open shared link': () =>
              links.openUrl(buildGuestPassLink(config.storeUrl, link)),
            'Copy message': () => phone.clipboard.text.setValue(message),
          }}
        />
      )}
    </PanelSection>
  );
}
