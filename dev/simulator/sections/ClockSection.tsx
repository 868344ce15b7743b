import type { ReactNode } from 'react';
import { format } from 'date-fns/format';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/constants/durations';
import { ActionButtons, PanelSection } from '../controls';
import type { PhoneProps } from '../PhoneProps';
import { usePhoneTime } from '../usePhoneTime';

export function ClockSection({ phone: { clock } }: PhoneProps): ReactNode {
  return (
    <PanelSection title='Clock'>
      <p>{format(usePhoneTime(clock), 'EEE d MMM yyyy, HH:mm:ss')}</p>
      <ActionButtons
        actions={{
          '+1 minute': () => clock.skipTime(MINUTE_MS),
          '+15 minutes': () => clock.skipTime(15 * MINUTE_MS),
          '+2 hours': () => clock.skipTime(2 * HOUR_MS),
          '+1 day': () => clock.skipTime(DAY_MS),
          'Real time': () => clock.setTime(Date.now()),
        }}
      />
    </PanelSection>
  );
}
