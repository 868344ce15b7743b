import type { PhotoData } from '../../models/photo';
import type { Vault } from './Vault';

/** Returns null when either variant is missing or fails authentication. */
export function readPhotoData(vault: Vault, photoId: string): PhotoData | null {
  try {
    return {
      image: vault.readPhotoBytes(photoId, 'image'),
      thumbnail: vault.readPhotoBytes(photoId, 'thumbnail'),
    };
  } catch {
    return null;
  }
}
