import type { ReactNode } from 'react';

import { PanelSection, StoreCheckbox, StoreSelect } from '../controls';
import type { PhoneProps } from '../PhoneProps';

export function BillingSection({ phone: { billing } }: PhoneProps): ReactNode {
  return (
    <PanelSection title='App store'>
      <StoreCheckbox label='Account owns Plus' store={billing.isOwned} />
      <StoreSelect
        label='Purchase result'
        store={billing.purchaseResult}
        options={{
          Purchased: 'purchased',
          Pending: 'pending',
          Cancelled: 'cancelled',
          Failed: 'failed',
        }}
      />
      <StoreSelect
        label='Billing service'
        store={billing.availability}
        options={{
          Available: 'available',
          Failing: 'failing',
          Unresponsive: 'unresponsive',
        }}
      />
    </PanelSection>
  );
}
