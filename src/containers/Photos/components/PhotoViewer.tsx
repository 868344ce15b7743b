import { useState, type ReactNode } from 'react';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { IconButton } from '../../../components/IconButton';
import type { PhotoDraft } from '../../../models/photo';
import { FullScreenOverlay } from './FullScreenOverlay';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoViewerProps {
  photos: PhotoDraft[];
  index: number;
  onIndexChange: (index: number) => void;
  onRemove: (photoId: string) => void;
  onClose: () => void;
}

export function PhotoViewer({
  photos,
  index,
  onIndexChange,
  onRemove,
  onClose,
}: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const [isRemovalOpen, setIsRemovalOpen] = useState(false);
  const photo = photos[index];
  const photoCount = photos.length;
  const title = t('photos.position', { position: index + 1, photoCount });

  function stepPhoto(direction: number): void {
    onIndexChange((index + direction + photoCount) % photoCount);
  }

  const controls = (
    <>
      {photoCount > 1 && (
        <IconButton
          icon={ChevronLeft}
          label={t('photos.previous')}
          variant='secondaryOnBlack'
          onPress={() => stepPhoto(-1)}
        />
      )}
      <IconButton
        icon={Trash2}
        label={t('photos.remove')}
        variant='secondaryOnBlack'
        onPress={() => setIsRemovalOpen(true)}
      />
      {photoCount > 1 && (
        <IconButton
          icon={ChevronRight}
          label={t('photos.next')}
          variant='secondaryOnBlack'
          onPress={() => stepPhoto(1)}
        />
      )}
    </>
  );

  return (
    <>
      <FullScreenOverlay
        title={title}
        controls={controls}
        isCovered={isRemovalOpen}
        onClose={onClose}>
        <ZoomablePhoto
          key={photo.id}
          photo={photo}
          label={title}
          onSwipe={stepPhoto}
        />
      </FullScreenOverlay>
      <ConfirmationSheet
        isOpen={isRemovalOpen}
        isDestructive
        icon={Trash2}
        title={t('photos.removal.title')}
        message={t('photos.removal.message')}
        confirmLabel={t('photos.removal.confirm')}
        cancelLabel={t('common.keepIt')}
        onConfirm={() => onRemove(photo.id)}
        onClose={() => setIsRemovalOpen(false)}
      />
    </>
  );
}
