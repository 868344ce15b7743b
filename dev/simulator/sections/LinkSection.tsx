import { useState, type ReactNode } from 'react';

import { useStoreValue } from '../../../src/hooks/useStoreValue';
import { ActionButtons, PanelSection } from '../controls';
import type { PhoneProps } from '../PhoneProps';

export function LinkSection({ phone }: PhoneProps): ReactNode {
  const [url, setUrl] = useState('');
  const clipboardText = useStoreValue(phone.clipboard.text);

  return (
    <PanelSection title='Clipboard and links'>
      <textarea
        aria-label='Clipboard'
        placeholder='The clipboard is empty'
        rows={1}
        value={clipboardText}
        onChange={event => phone.clipboard.text.setValue(event.target.value)}
      />
      <input
        type='text'
        aria-label='Link to open'
        placeholder='A pass link or doorpin://place/…'
        value={url}
        onChange={event => setUrl(event.target.value)}
      />
      <ActionButtons
        actions={{ 'Open link': () => phone.links.openUrl(url) }}
      />
    </PanelSection>
  );
}
