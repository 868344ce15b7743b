import type { Coordinates } from '../models/coordinates';
import type { Unsubscribe } from './Unsubscribe';

export interface Links {
  /** Delivers each incoming URL once, including the URL of a cold start. */
  onUrl(listener: (url: string) => void): Unsubscribe;
  /** Opens the system's maps app. Rejects when there is none. */
  openDirections(destination: Coordinates): Promise<void>;
}
