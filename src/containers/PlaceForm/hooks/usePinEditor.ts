import { useState } from 'react';
import { useField } from 'formik';

import type { LocationAccess } from '../../../core/places/getLocationAccess';
import { getPin } from '../../../core/places/pin';
import { useRuntime } from '../../../hooks/useRuntime';
import type { Coordinates } from '../../../models/coordinates';
import { usePlaces } from '../../../reducers/PlacesProvider';
import { useFixSearch, type FixSearch } from './useFixSearch';
import { useLocationAccess } from './useLocationAccess';

export interface PinEditor {
  pin: Coordinates | null;
  mapCenter: Coordinates | null;
  access: LocationAccess | undefined;
  canLocate: boolean;
  search: FixSearch;
  /** Sets the user's choice and ends the search, so that no fix replaces it. */
  setPin: (pin: Coordinates | null) => void;
  centerMapOnPin: () => void;
}

/**
 * With `isAutoLocateEnabled`, a precise fix becomes the pin, unless the form
 * has a pin or its pin field is touched: removed, or decided by a contact.
 */
export function usePinEditor(isAutoLocateEnabled: boolean): PinEditor {
  const { position } = useRuntime();
  const places = usePlaces();
  const access = useLocationAccess();
  const canLocate = access === 'precise' || access === 'approximate';
  const [{ value: pin }, { touched }, { setValue, setTouched }] =
    useField<Coordinates | null>('pin');
  const [mapCenter, setMapCenter] = useState<Coordinates | null>(
    () =>
      pin ?? position.getValue() ?? places.map(getPin).find(Boolean) ?? null,
  );

  const search = useFixSearch({
    shouldStartOnMount: isAutoLocateEnabled && pin === null && !touched,
    canLocate,
    onFix: ({ lat, lng }, isPrecise) => {
      setMapCenter({ lat, lng });
      if (isPrecise) {
        setValue({ lat, lng });
      }
    },
  });

  return {
    pin,
    mapCenter,
    access,
    canLocate,
    search,
    setPin: newPin => {
      search.stopSearch();
      setTouched(true, false);
      setValue(newPin);
    },
    centerMapOnPin: () => setMapCenter(pin ?? mapCenter),
  };
}
