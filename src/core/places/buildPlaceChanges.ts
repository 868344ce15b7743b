import type { Coordinates } from '../../models/coordinates';
import type { Place } from '../../models/place';
import type {
  PlaceFormSubmission,
  PlaceFormValues,
} from '../../models/placeForm';
import type { RecordDraft } from '../../models/record';
import { isReminderActive } from './placeFormValues';
import { buildPlaceDraft } from './recordDrafts';
import { selectChangedFields } from './selectChangedFields';
import { mergeTags } from './tags';

type EditableFields = Omit<PlaceFormValues, 'codes' | 'photos'>;

function selectEditableFields(values: PlaceFormValues): EditableFields {
  const { pin } = values;
  return {
    name: values.name.trim(),
    category: values.category,
    contactId: values.contactId,
    pin: pin && { lat: pin.lat, lng: pin.lng },
    radiusM: values.radiusM,
    reminderOn: isReminderActive(values),
    isCodeShownOnArrival: values.isCodeShownOnArrival,
    tags: values.tags,
    notes: values.notes.trim(),
  };
}

/** Only a place's first pin sets `savedLat` and `savedLng`. */
function buildPinFields(
  place: Place,
  pin: Coordinates | null,
): Pick<Place, 'lat' | 'lng' | 'savedLat' | 'savedLng'> {
  const { lat = null, lng = null } = pin ?? {};
  return {
    lat,
    lng,
    savedLat: place.savedLat ?? lat,
    savedLng: place.savedLng ?? lng,
  };
}

/** Returns the place record to write, or none when its fields are unchanged. */
export function buildPlaceChanges(
  storedPlace: Place | undefined,
  { placeId, initialValues, values }: PlaceFormSubmission,
  now: number,
): RecordDraft<Place>[] {
  if (storedPlace === undefined) {
    const { pin, ...fields } = selectEditableFields(values);
    return [buildPlaceDraft({ id: placeId, ...fields, ...pin }, now)];
  }

  const changes = selectChangedFields(
    selectEditableFields(initialValues),
    selectEditableFields(values),
  );
  if (Object.keys(changes).length === 0) {
    return [];
  }
  const { pin, ...fields } = changes;
  return [
    {
      ...storedPlace,
      ...fields,
      ...(pin !== undefined && buildPinFields(storedPlace, pin)),
      tags: mergeTags(initialValues.tags, values.tags, storedPlace.tags),
    },
  ];
}
