import type { Code } from '../../models/code';
import type { Coordinates } from '../../models/coordinates';
import type { VaultRecord } from '../../models/record';
import { compareCodes } from './recordOrder';

export interface IndexedCode {
  expiresAt: string | null;
  /** Null unless the place shows its codes in the reminder. */
  content: Pick<Code, 'label' | 'value'> | null;
}

/** What reminders and the widget know about one pinned place. */
export interface IndexEntry extends Coordinates {
  placeId: string;
  name: string;
  radiusM: number;
  reminderOn: boolean;
  /** In the user's order. */
  codes: IndexedCode[];
}

/** Returns null when `place` is missing, deleted or has no pin. */
export function buildIndexEntry(
  place: VaultRecord | undefined,
  codes: Code[],
): IndexEntry | null {
  if (place?.type !== 'place' || place.isDeleted) {
    return null;
  }
  const { id, name, lat, lng, radiusM, reminderOn } = place;
  if (lat === null || lng === null) {
    return null;
  }

  const includesContent = reminderOn && place.isCodeShownOnArrival;
  return {
    placeId: id,
    name,
    lat,
    lng,
    radiusM,
    reminderOn,
    codes: [...codes].sort(compareCodes).map(({ expiresAt, label, value }) => ({
      expiresAt,
      content: includesContent ? { label, value } : null,
    })),
  };
}

export function omitCodeContent(entry: IndexEntry): IndexEntry {
  return {
    ...entry,
    codes: entry.codes.map(({ expiresAt }) => ({ expiresAt, content: null })),
  };
}
