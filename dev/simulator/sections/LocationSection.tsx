import { useEffect, useState, type ReactNode } from 'react';

import type { IndexEntry } from '../../../src/core/vault/indexEntry';
import { useStoreValue } from '../../../src/hooks/useStoreValue';
import { offsetCoordinates } from '../../fakes/offsetCoordinates';
import { PanelSection, StoreCheckbox, StoreSelect } from '../controls';
import type { PhoneProps } from '../PhoneProps';

const LEAVE_DISTANCE_M = 700;

/** Keeps the last list while the app's process is terminated. */
function usePinnedPlaces({ phone }: PhoneProps): IndexEntry[] {
  const runtime = useStoreValue(phone.runtime);
  const [entries, setEntries] = useState<IndexEntry[]>([]);

  useEffect(() => {
    function loadEntries(): void {
      runtime?.backgroundIndex.listEntries().then(setEntries, () => undefined);
    }
    loadEntries();
    return runtime?.vault.subscribe(loadEntries);
  }, [runtime]);

  return entries;
}

export function LocationSection({ phone }: PhoneProps): ReactNode {
  const { position, accuracyM, isSwitchedOn } = phone.location;
  const entries = usePinnedPlaces({ phone });

  function leavePosition(): void {
    position.setValue(
      offsetCoordinates(position.getValue(), { northM: LEAVE_DISTANCE_M }),
    );
  }

  return (
    <PanelSection title='Position'>
      <div className='panel-actions'>
        <button onClick={leavePosition}>Leave</button>
        {entries.map(({ placeId, name, lat, lng }) => (
          <button key={placeId} onClick={() => position.setValue({ lat, lng })}>
            Arrive at {name}
          </button>
        ))}
      </div>
      <StoreSelect
        label='Fix accuracy'
        store={accuracyM}
        options={{ '8 m': 8, '34 m': 34, '120 m': 120 }}
      />
      <StoreCheckbox label='Location switched on' store={isSwitchedOn} />
    </PanelSection>
  );
}
