import type { ImportEntry } from '../../models/importEntry';
import type { Place } from '../../models/place';
import type { RecordDraft } from '../../models/record';
import { normalizeText } from '../places/normalizeText';

/** Three decimals are about 100 m. */
const PIN_DECIMAL_COUNT = 3;

function buildPinKey(
  nameKey: string,
  lat?: number | null,
  lng?: number | null,
): string {
  return [
    nameKey,
    lat?.toFixed(PIN_DECIMAL_COUNT),
    lng?.toFixed(PIN_DECIMAL_COUNT),
  ].join('\n');
}

/** Finds places by name. Equal names with different pins are separate places. */
export class PlaceIndex {
  private readonly placesByKey = new Map<string, RecordDraft<Place>>();

  addPlace(place: RecordDraft<Place>): void {
    const nameKey = normalizeText(place.name);
    this.placesByKey.set(nameKey, place);
    this.placesByKey.set(buildPinKey(nameKey, place.lat, place.lng), place);
  }

  findPlace({
    placeName,
    lat,
    lng,
  }: ImportEntry): RecordDraft<Place> | undefined {
    const nameKey = normalizeText(placeName);
    const place = this.placesByKey.get(nameKey);
    return lat === undefined || place?.lat === null
      ? place
      : this.placesByKey.get(buildPinKey(nameKey, lat, lng));
  }
}
