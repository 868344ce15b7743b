import type { WidgetPayload } from '../models/companionPayloads';

export interface Widget {
  /** Stores the payload encrypted, and reloads the widgets if it changed. */
  publishPayload(payload: WidgetPayload): Promise<void>;
}
