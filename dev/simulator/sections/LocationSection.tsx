import { useEffect, useState, type ReactNode } from 'react';

import { MAX_REGION_COUNT } from '../../../src/constants/limits';
import { computeDistanceM } from '../../../src/core/location/computeDistanceM';
import { compareNames } from '../../../src/core/places/sortPlaces';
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

  return entries.toSorted((first, second) =>
    compareNames(first.name, second.name),
  );
}

export function LocationSection({ phone }: PhoneProps): ReactNode {
  const { position, accuracyM, isSwitchedOn } = phone.location;
  const entries = usePinnedPlaces({ phone });
  const regionCount = useStoreValue(phone.geofencing.regions).length;

  function leavePosition(): void {
    position.setValue(
      offsetCoordinates(position.getValue(), { northM: LEAVE_DISTANCE_M }),
    );
  }

  function enterPlace({ lat, lng, radiusM }: IndexEntry): void {
    if (computeDistanceM(position.getValue(), { lat, lng }) <= radiusM) {
      leavePosition();
    }
    position.setValue({ lat, lng });
  }

  return (
    <PanelSection title='Position'>
      <div className='panel-actions'>
        <button onClick={leavePosition}>Leave</button>
        {entries.map(entry => (
          <button key={entry.placeId} onClick={() => enterPlace(entry)}>
            Arrive at {entry.name}
          </button>
        ))}
      </div>
      <p>
        {regionCount} of {MAX_REGION_COUNT} regions registered
      </p>
      <StoreSelect
        label='Fix accuracy'
        store={accuracyM}
        options={{ '8 m': 8, '34 m': 34, '120 m': 120 }}
      />
      <StoreCheckbox label='Location switched on' store={isSwitchedOn} />
    </PanelSection>
  );
}
