import type { Category } from './place';

/** A place as an external surface links to it: no code and no coordinate. */
export interface PlaceLink {
  id: string;
  name: string;
  /** `doorpin://place/<id>` */
  url: string;
}

export interface WidgetPayload {
  /** `#RRGGBB` */
  tintColor: string;
  /** The nearest place, or null for the empty state. */
  place: PlaceLink | null;
}

export interface ShortcutsPayload {
  /** In descending priority. Empty while shortcuts are disabled. */
  places: PlaceLink[];
}

interface WatchCode {
  label: string;
  value: string;
  /** Epoch milliseconds from which the watch omits the code. */
  expiresAtMs: number | null;
}

export interface WatchPlace {
  id: string;
  name: string;
  category: Category;
  codes: WatchCode[];
}

export interface WatchPayload {
  /** `#RRGGBB` */
  tintColor: string;
  revealTimeoutMs: number;
  /** Nearest first. */
  places: WatchPlace[];
}
