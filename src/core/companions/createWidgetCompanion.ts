import type { WidgetPayload } from '../../models/companionPayloads';
import type { Services } from '../../services/Services';
import type { CoreState } from '../CoreState';
import type { IndexEntry } from '../vault/indexEntry';
import { buildWidgetPayload } from './buildPayloads';
import type { DistanceCache } from './DistanceCache';
import type { Companion } from './PayloadPublisher';

/** Holds the opaque id of the place that the widget shows. */
const STORAGE_KEY = 'widgetPlaceId';

function findNearestEntry(
  entries: IndexEntry[],
  distances: DistanceCache,
): IndexEntry | undefined {
  return entries.reduce(
    (nearest, entry) =>
      distances.getDistanceM(entry) < distances.getDistanceM(nearest)
        ? entry
        : nearest,
    entries[0],
  );
}

/** Reads only the background index, so it works while the vault is locked. */
export function createWidgetCompanion(
  { keyValueStorage, widget }: Pick<Services, 'keyValueStorage' | 'widget'>,
  { backgroundIndex, settings }: CoreState,
  distances: DistanceCache,
): Companion<WidgetPayload> {
  /** Until the process has a fix, the widget keeps its place if that exists. */
  async function selectEntry(): Promise<IndexEntry | undefined> {
    const entries = await backgroundIndex.listEntries();
    if (distances.hasOrigin()) {
      return findNearestEntry(entries, distances);
    }
    const shownPlaceId = await keyValueStorage.getItem(STORAGE_KEY);
    return entries.find(({ placeId }) => placeId === shownPlaceId);
  }

  return {
    async loadPayload() {
      await settings.waitUntilLoaded();
      const entry = await selectEntry();
      return buildWidgetPayload(entry, settings.getValue().tintId);
    },

    async sendPayload(payload) {
      await widget.publishPayload(payload);
      await (payload.place === null
        ? keyValueStorage.removeItem(STORAGE_KEY)
        : keyValueStorage.setItem(STORAGE_KEY, payload.place.id));
    },
  };
}
