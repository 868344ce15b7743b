import type { LiveRevision } from './revision';

export const CATEGORIES = [
  'home',
  'friend',
  'rental',
  'gym',
  'garage',
  'office',
  'other',
] as const;

export type Category = (typeof CATEGORIES)[number];

export interface Place extends LiveRevision<'place'> {
  name: string;
  category: Category;
  lat: number | null;
  lng: number | null;
  /** Set by the first pin and by "Keep new spot" only. */
  savedLat: number | null;
  savedLng: number | null;
  radiusM: number;
  reminderOn: boolean;
  isCodeShownOnArrival: boolean;
  tags: string[];
  notes: string;
  contactId: string | null;
}
