import { DEFAULT_RADIUS_M } from '../../constants/limits';
import type { Code } from '../../models/code';
import type { Place } from '../../models/place';
import type { RecordDraft } from '../../models/record';
import { createId } from '../vault/createId';

export type PlaceFields = Pick<Place, 'name'> & Partial<RecordDraft<Place>>;

export type CodeFields = Pick<Code, 'placeId' | 'value'> &
  Partial<RecordDraft<Code>>;

/** Builds a new place. A pin is also its saved spot and enables its reminder. */
export function buildPlaceDraft(
  fields: PlaceFields,
  now: number,
): RecordDraft<Place> {
  const { lat = null, lng = null } = fields;
  return {
    type: 'place',
    id: createId(),
    createdAt: new Date(now).toISOString(),
    category: 'other',
    lat,
    lng,
    savedLat: lat,
    savedLng: lng,
    radiusM: DEFAULT_RADIUS_M,
    reminderOn: lat !== null,
    isCodeShownOnArrival: true,
    tags: [],
    notes: '',
    contactId: null,
    ...fields,
  };
}

export function buildCodeDraft(
  fields: CodeFields,
  now: number,
): RecordDraft<Code> {
  return {
    type: 'code',
    id: createId(),
    createdAt: new Date(now).toISOString(),
    label: '',
    expiresAt: null,
    sortIndex: 0,
    ...fields,
  };
}
