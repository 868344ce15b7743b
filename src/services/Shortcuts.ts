import type { ShortcutsPayload } from '../models/companionPayloads';

export interface Shortcuts {
  /** Replaces the places that the assistant and the launcher can open. */
  publishPayload(payload: ShortcutsPayload): Promise<void>;
}
