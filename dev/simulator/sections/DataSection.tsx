import type { ReactNode } from 'react';

import { waitUntilUnlocked } from '../../../src/core/vault/waitUntilUnlocked';
import type { BrowserPhone } from '../../browser/openBrowserPhone';
import { buildCourierPlaces } from '../../sampleData/courierPlaces';
import { EDGE_CASE_PLACES } from '../../sampleData/edgeCasePlaces';
import { seedPlaces, type PlaceSeed } from '../../sampleData/seedPlaces';
import { ActionButtons, PanelSection } from '../controls';

export function DataSection({ phone, resetPhone }: BrowserPhone): ReactNode {
  async function addPlaces(seeds: PlaceSeed[]): Promise<void> {
    phone.appLifecycle.moveToForeground();
    const vault = phone.runtime.getValue()?.vault;
    if (vault !== undefined) {
      await waitUntilUnlocked(vault);
      seedPlaces(vault, seeds, phone.clock.getTime());
    }
  }

  return (
    <PanelSection title='Data'>
      <ActionButtons
        actions={{
          'Fresh install': () => resetPhone(false),
          'Reset to samples': () => resetPhone(true),
          'Add 300 places': () => addPlaces(buildCourierPlaces()),
          'Add edge cases': () => addPlaces(EDGE_CASE_PLACES),
        }}
      />
    </PanelSection>
  );
}
