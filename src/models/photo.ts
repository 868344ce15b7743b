import type { LiveRevision } from './revision';

export interface Photo extends LiveRevision<'photo'> {
  placeId: string;
}

/** The JPEG bytes of a photo, stored separately from its record. */
export interface PhotoData {
  image: Uint8Array;
  thumbnail: Uint8Array;
}

export type PhotoVariant = keyof PhotoData;

/** A photo in a form. `data` is null for a photo that is already stored. */
export interface PhotoDraft {
  id: string;
  data: PhotoData | null;
}
