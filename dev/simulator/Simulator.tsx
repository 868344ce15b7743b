import { useState, type ReactNode } from 'react';

import type { BrowserPhone } from '../browser/openBrowserPhone';
import { PhoneFrame } from './PhoneFrame';
import { AppSection } from './sections/AppSection';
import { BillingSection } from './sections/BillingSection';
import { ClockSection } from './sections/ClockSection';
import { CompanionSection } from './sections/CompanionSection';
import { DataSection } from './sections/DataSection';
import { DeviceSection } from './sections/DeviceSection';
import { LinkSection } from './sections/LinkSection';
import { LocationSection } from './sections/LocationSection';
import { NotificationSection } from './sections/NotificationSection';
import { PassSection } from './sections/PassSection';
import { PermissionSection } from './sections/PermissionSection';
import { SyncSection } from './sections/SyncSection';

/** The app in a phone frame, beside the panel that controls the fakes. */
export function Simulator(props: BrowserPhone): ReactNode {
  const { phone, phoneNumber } = props;
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  return (
    <div className='simulator'>
      <PhoneFrame phone={phone} />
      <button
        className='panel-toggle'
        aria-expanded={isPanelOpen}
        onClick={() => setIsPanelOpen(!isPanelOpen)}>
        {isPanelOpen ? 'Back to app' : 'Simulator'}
      </button>
      <aside className='panel' aria-label='Simulator' data-open={isPanelOpen}>
        <header>
          <h1>Phone {phoneNumber}</h1>
          <p>
            These controls stand in for the phone.{' '}
            <a href='/' target='_blank' rel='noopener'>
              Open another phone
            </a>
          </p>
        </header>
        <div className='panel-sections'>
          <AppSection phone={phone} />
          <DataSection {...props} />
          <LocationSection phone={phone} />
          <NotificationSection phone={phone} />
          <DeviceSection phone={phone} />
          <ClockSection phone={phone} />
          <LinkSection phone={phone} />
          <PermissionSection phone={phone} />
          <PassSection phone={phone} />
          <BillingSection phone={phone} />
          <SyncSection phone={phone} />
          <CompanionSection phone={phone} />
        </div>
      </aside>
    </div>
  );
}
