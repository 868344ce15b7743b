import type { ReactNode } from 'react';

import type { PhotoDraft } from '../../models/photo';

// SKELETON
export function PhotoField(_props: {
  photos: PhotoDraft[];
  onChange: (photos: PhotoDraft[]) => void;
}): ReactNode {
  return null;
}
