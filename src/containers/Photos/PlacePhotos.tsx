import type { ReactNode } from 'react';

// SKELETON
export function PlacePhotos(_props: { photoIds: string[] }): ReactNode {
  return null;
}
