import type { ReactNode } from 'react';
import ImageIcon from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';

import { FieldGroup } from '../../components/FieldGroup';
import { Text } from '../../components/Text';
import { MAX_PHOTO_COUNT } from '../../constants/limits';
import { useServices } from '../../hooks/useServices';
import type { PhotoDraft } from '../../models/photo';
import { CameraTile } from './components/CameraTile';
import { PhotoGrid } from './components/PhotoGrid';
import { ActionTile, ProgressTile } from './components/tiles';
import { usePhotoImport } from './hooks/usePhotoImport';

interface PhotoFieldProps {
  photos: PhotoDraft[];
  onChange: (photos: PhotoDraft[]) => void;
}

/** Adds photos to a form from the camera or the library, and removes them. */
export function PhotoField({ photos, onChange }: PhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const { images } = useServices();
  const remainingCount = MAX_PHOTO_COUNT - photos.length;
  const { importFiles, isImporting, errorMessage } = usePhotoImport(drafts =>
    onChange([...photos, ...drafts.slice(0, remainingCount)]),
  );

  return (
    <FieldGroup label={t('photos.title')} error={errorMessage}>
      <PhotoGrid
        photos={photos}
        onRemove={id => onChange(photos.filter(photo => photo.id !== id))}>
        {isImporting && <ProgressTile label={t('photos.adding')} />}
        {!isImporting && remainingCount > 0 && (
          <>
            <CameraTile onCapture={file => importFiles(async () => [file])} />
            <ActionTile
              icon={ImageIcon}
              label={t('photos.library')}
              onPress={() =>
                importFiles(() => images.pickImages(remainingCount))
              }
            />
          </>
        )}
      </PhotoGrid>
      {remainingCount <= 0 && (
        <Text variant='caption' color='muted'>
          {t('photos.limitReached', { maxCount: MAX_PHOTO_COUNT })}
        </Text>
      )}
    </FieldGroup>
  );
}
