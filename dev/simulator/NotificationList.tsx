import type { ReactNode } from 'react';
import { format } from 'date-fns/format';

import { AppIconImage } from '../../src/components/AppIconImage';
import { useStoreValue } from '../../src/hooks/useStoreValue';
import type { PhoneProps } from './PhoneProps';

export function NotificationList({ phone }: PhoneProps): ReactNode {
  const iconId = useStoreValue(phone.appIcon.iconId);
  return useStoreValue(phone.notifications.displayed).map(notification => (
    <button
      key={notification.id}
      className='notification'
      onClick={() => phone.notifications.pressNotification(notification)}>
      <AppIconImage iconId={iconId} size={38} />
      <span>
        <strong>{notification.title}</strong>
        {notification.body}
      </span>
      <small>
        {notification.isSilent
          ? 'silent'
          : format(notification.postedAt, 'H:mm')}
      </small>
    </button>
  ));
}
