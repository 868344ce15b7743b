import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { encodePhoto } from '../../../core/places/encodePhoto';
import { createId } from '../../../core/vault/createId';
import { useServices } from '../../../hooks/useServices';
import type { PhotoDraft } from '../../../models/photo';
import type { Images } from '../../../services/Images';

const MUTATION_KEY = ['photoImport'];

type FileLoader = () => Promise<Uint8Array[]>;

interface EncodedFiles {
  drafts: PhotoDraft[];
  unreadableCount: number;
}

interface PhotoImport {
  importFiles: (loadFiles: FileLoader) => void;
  isImporting: boolean;
  errorMessage: string | undefined;
}

/** Encodes one file at a time, because a decoded image can take 200 MB. */
async function encodeFiles(
  images: Images,
  files: Uint8Array[],
): Promise<EncodedFiles> {
  const drafts: PhotoDraft[] = [];
  for (const file of files) {
    const data = await encodePhoto(images, file).catch(() => null);
    if (data !== null) {
      drafts.push({ id: createId(), data });
    }
  }
  return { drafts, unreadableCount: files.length - drafts.length };
}

/** A form must not save while this is true, or it would drop those photos. */
export function useIsImportingPhotos(): boolean {
  return useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
}

export function usePhotoImport(
  onImported: (drafts: PhotoDraft[]) => void,
): PhotoImport {
  const { t } = useTranslation();
  const { images } = useServices();
  const { mutate, isPending, isError, data } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: async (loadFiles: FileLoader) =>
      encodeFiles(images, await loadFiles()),
    onSuccess: ({ drafts }) => onImported(drafts),
  });

  function getErrorMessage(): string | undefined {
    if (data && data.unreadableCount > 0) {
      return t('photos.unreadable', { count: data.unreadableCount });
    }
    return isError ? t('photos.pickerFailed') : undefined;
  }

  return {
    importFiles: mutate,
    isImporting: isPending,
    errorMessage: getErrorMessage(),
  };
}
