import { DEFAULT_RADIUS_M } from '../../constants/limits';
import type { CodeFormValues, PlaceFormValues } from '../../models/placeForm';
import type { PlaceSummary } from '../../models/placeSummary';
import { createId } from '../vault/createId';
import { getPin } from './pin';

export function createCodeValues(value = ''): CodeFormValues {
  return { id: createId(), label: '', value, expiresAt: null };
}

export function createPlaceValues(name = ''): PlaceFormValues {
  return {
    name,
    category: 'home',
    contactId: null,
    pin: null,
    radiusM: DEFAULT_RADIUS_M,
    codes: [createCodeValues()],
    reminderOn: true,
    isCodeShownOnArrival: true,
    tags: [],
    notes: '',
    photos: [],
  };
}

/** Builds the values of a stored place. They hold no code's value. */
export function buildEditValues(place: PlaceSummary): PlaceFormValues {
  const pin = getPin(place);
  return {
    name: place.name,
    category: place.category,
    contactId: place.contactId,
    pin,
    radiusM: place.radiusM,
    codes: place.codes.map(code => ({ ...code, value: null })),
    // Adding a pin enables the reminder by default.
    reminderOn: place.reminderOn || pin === null,
    isCodeShownOnArrival: place.isCodeShownOnArrival,
    tags: place.tags,
    notes: place.notes,
    photos: place.photoIds.map(id => ({ id, data: null })),
  };
}

export function isReminderActive(values: PlaceFormValues): boolean {
  return values.reminderOn && values.pin !== null;
}
