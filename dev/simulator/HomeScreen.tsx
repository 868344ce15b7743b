import type { ReactNode } from 'react';
import { format } from 'date-fns/format';

import { AppIconImage } from '../../src/components/AppIconImage';
import { useStoreValue } from '../../src/hooks/useStoreValue';
import { NotificationList } from './NotificationList';
import type { PhoneProps } from './PhoneProps';
import { usePhoneTime } from './usePhoneTime';

/** What the phone shows while the app is in the background or closed. */
export function HomeScreen({ phone }: PhoneProps): ReactNode {
  const time = usePhoneTime(phone.clock);
  const iconId = useStoreValue(phone.appIcon.iconId);
  return (
    <div className='home-screen'>
      <p>{format(time, 'EEEE d MMMM')}</p>
      <time>{format(time, 'H:mm')}</time>
      <NotificationList phone={phone} />
      <button
        className='home-app'
        onClick={() => phone.appLifecycle.moveToForeground()}>
        <AppIconImage iconId={iconId} size={64} />
        Doorpin
      </button>
    </div>
  );
}
