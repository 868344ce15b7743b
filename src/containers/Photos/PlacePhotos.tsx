import type { ReactNode } from 'react';

import { saveOrShowError } from '../../components/toast';
import { useRuntime } from '../../hooks/useRuntime';
import { PhotoGrid } from './components/PhotoGrid';

/** The stored photos of a place. */
export function PlacePhotos({ photoIds }: { photoIds: string[] }): ReactNode {
  const { vault } = useRuntime();
  return (
    <PhotoGrid
      photos={photoIds.map(id => ({ id, data: null }))}
      onRemove={id =>
        saveOrShowError(() =>
          vault.commitChanges({ deleted: [{ type: 'photo', id }] }),
        )
      }
    />
  );
}
