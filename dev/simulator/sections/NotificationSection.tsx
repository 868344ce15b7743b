import type { ReactNode } from 'react';

import { useStoreValue } from '../../../src/hooks/useStoreValue';
import { PanelSection } from '../controls';
import { NotificationList } from '../NotificationList';
import type { PhoneProps } from '../PhoneProps';

export function NotificationSection({ phone }: PhoneProps): ReactNode {
  const isEmpty = useStoreValue(phone.notifications.displayed).length === 0;
  return (
    <PanelSection title='Notifications'>
      {isEmpty && <p>None. Leave, then arrive at a place.</p>}
      <NotificationList phone={phone} />
    </PanelSection>
  );
}
