import { REVEAL_TIMEOUT_MS } from '../../constants/durations';
import type { Code } from '../../models/code';
import type {
  PlaceLink,
  ShortcutsPayload,
  WatchPayload,
  WatchPlace,
  WidgetPayload,
} from '../../models/companionPayloads';
import type { Place } from '../../models/place';
import type { TintId } from '../../models/settings';
import { TINTS } from '../../styles/tints';
import { encodeUtf8 } from '../encoding/utf8';
import { isExpired } from '../places/expiry';
import { buildPlaceUrl } from '../places/placeUrl';
import type { IndexEntry } from '../vault/indexEntry';

/** Leaves room for encryption within a watchOS message of 65,536 bytes. */
const MAX_WATCH_PAYLOAD_BYTE_COUNT = 60_000;

function buildPlaceLink(id: string, name: string): PlaceLink {
  return { id, name, url: buildPlaceUrl(id) };
}

function countJsonBytes(value: unknown): number {
  return encodeUtf8(JSON.stringify(value)).length;
}

export function buildWidgetPayload(
  entry: IndexEntry | undefined,
  tintId: TintId,
): WidgetPayload {
  return {
    tintColor: TINTS[tintId].fill,
    place: entry ? buildPlaceLink(entry.placeId, entry.name) : null,
  };
}

/** Lists the latest save first, so that the order discloses no position. */
export function buildShortcutsPayload(places: Place[]): ShortcutsPayload {
  return {
    places: places
      .map(place => ({ place, updateTime: Date.parse(place.updatedAt) }))
      .sort((first, second) => second.updateTime - first.updateTime)
      .map(({ place }) => buildPlaceLink(place.id, place.name)),
  };
}

/** Omits the codes that have expired at `now`. */
export function buildWatchPlace(
  { id, name, category }: Place,
  codes: Code[],
  now: number,
): WatchPlace {
  return {
    id,
    name,
    category,
    codes: codes
      .filter(code => !isExpired(code, now))
      .map(({ label, value, expiresAt }) => ({
        label,
        value,
        expiresAtMs: expiresAt === null ? null : Date.parse(expiresAt),
      })),
  };
}

/** Takes the `places` that have a code, and drops the last ones until it fits. */
export function buildWatchPayload(
  places: WatchPlace[],
  tintId: TintId,
): WatchPayload {
  const payload: WatchPayload = {
    tintColor: TINTS[tintId].fill,
    revealTimeoutMs: REVEAL_TIMEOUT_MS,
    places: places.filter(({ codes }) => codes.length > 0),
  };
  let byteCount = countJsonBytes(payload);
  while (byteCount > MAX_WATCH_PAYLOAD_BYTE_COUNT) {
    byteCount -= countJsonBytes(payload.places.pop()) + ','.length;
  }
  return payload;
}
