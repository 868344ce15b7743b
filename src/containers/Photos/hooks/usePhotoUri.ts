import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { buildJpegUri } from '../../../core/places/buildJpegUri';
import { useRuntime } from '../../../hooks/useRuntime';
import type { PhotoDraft, PhotoVariant } from '../../../models/photo';

/** Decrypts a stored photo on demand, in memory. */
export function usePhotoUri(
  { id, data }: PhotoDraft,
  variant: PhotoVariant,
): UseQueryResult<string> {
  const { vault } = useRuntime();
  return useQuery({
    queryKey: ['photo', id, variant],
    queryFn: () =>
      buildJpegUri(data?.[variant] ?? vault.readPhotoBytes(id, variant)),
    staleTime: Infinity,
  });
}
