import type { WatchPayload, WatchPlace } from '../../models/companionPayloads';
import type { Place } from '../../models/place';
import type { Services } from '../../services/Services';
import type { CoreState } from '../CoreState';
import { compareNames } from '../places/sortPlaces';
import { buildWatchPayload, buildWatchPlace } from './buildPayloads';
import type { DistanceCache } from './DistanceCache';
import { listReadablePlaces } from './listReadablePlaces';
import type { Companion } from './PayloadPublisher';

/** A null payload makes the watch delete what it holds. */
export function createWatchCompanion(
  { clock, watch }: Pick<Services, 'clock' | 'watch'>,
  state: CoreState,
  distances: DistanceCache,
): Companion<WatchPayload | null> {
  const { settings, vault } = state;

  function compareByDistance(first: Place, second: Place): number {
    const differenceM =
      distances.getDistanceM(first) - distances.getDistanceM(second);
    return differenceM || compareNames(first.name, second.name);
  }

  function buildWatchPlaces(places: Place[]): WatchPlace[] {
    const now = clock.getTime();
    return places
      .sort(compareByDistance)
      .map(place => buildWatchPlace(place, vault.listCodes(place.id), now));
  }

  return {
    async loadPayload() {
      await settings.waitUntilLoaded();
      const { isWatchEnabled, tintId } = settings.getValue();
      const places = isWatchEnabled ? listReadablePlaces(state) : [];
      if (places === undefined) {
        return undefined;
      }
      return places.length === 0
        ? null
        : buildWatchPayload(buildWatchPlaces(places), tintId);
    },

    sendPayload: payload =>
      payload === null ? watch.clearPayload() : watch.publishPayload(payload),
  };
}
