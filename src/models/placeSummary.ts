import type { CodeSummary } from './code';
import type { Place } from './place';

/** A place as the screens see it. It holds no code value. */
export interface PlaceSummary extends Place {
  /** In the user's order. */
  codes: CodeSummary[];
  /** Oldest first. */
  photoIds: string[];
}
