import type { ReactNode } from 'react';
import type { TFunction } from 'i18next';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { deletePlace } from '../core/places/deletePlace';
import { useRuntime } from '../hooks/useRuntime';
import type { PlaceSummary } from '../models/placeSummary';
import { ConfirmationSheet } from './ConfirmationSheet';
import { saveOrShowError, showSuccessToast } from './toast';

interface DeletePlaceSheetProps {
  /** Undefined closes the sheet. */
  place: PlaceSummary | undefined;
  onCancel: () => void;
  onDeleted: () => void;
}

function describeDeletion(
  { codes, photoIds }: PlaceSummary,
  passCount: number,
  t: TFunction,
): string {
  const codeText = t('codes.count', { count: codes.length });
  const content =
    photoIds.length === 0
      ? codeText
      : t('places.deletion.codesAndPhotos', {
          codes: codeText,
          photos: t('photos.count', { count: photoIds.length }),
        });
  const message =
    codes.length + photoIds.length === 0
      ? t('places.deletion.message')
      : t('places.deletion.messageWithContent', { content });
  return passCount === 0
    ? message
    : `${message} ${t('places.deletion.passes', { count: passCount })}`;
}

export function DeletePlaceSheet({
  place,
  onCancel,
  onDeleted,
}: DeletePlaceSheetProps): ReactNode {
  const { t } = useTranslation();
  const { passes, vault } = useRuntime();

  async function confirmDeletion(): Promise<void> {
    if (place && (await saveOrShowError(() => deletePlace(vault, place.id)))) {
      showSuccessToast(t('places.deletion.done'));
      onDeleted();
    }
  }

  return (
    <ConfirmationSheet
      isOpen={place !== undefined}
      isDestructive
      icon={Trash2}
      title={t('places.deletion.title', { name: place?.name })}
      message={
        place
          ? describeDeletion(place, passes.countActivePasses(place.id), t)
          : ''
      }
      confirmLabel={t('common.delete')}
      cancelLabel={t('common.keepIt')}
      onConfirm={confirmDeletion}
      onClose={onCancel}
    />
  );
}
