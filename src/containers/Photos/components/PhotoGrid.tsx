import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { PhotoDraft } from '../../../models/photo';
import { PhotoViewer } from './PhotoViewer';
import { ThumbnailTile } from './tiles';

interface PhotoGridProps {
  photos: PhotoDraft[];
  onRemove: (photoId: string) => void;
}

/** Thumbnails that open the viewer. `children` are further tiles. */
export function PhotoGrid({
  photos,
  onRemove,
  children,
}: PropsWithChildren<PhotoGridProps>): ReactNode {
  const { t } = useTranslation();
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  const openIndex = photos.findIndex(photo => photo.id === openPhotoId);

  return (
    <View className='flex-row flex-wrap gap-2'>
      {photos.map((photo, index) => (
        <ThumbnailTile
          key={photo.id}
          photo={photo}
          label={t('photos.position', {
            position: index + 1,
            photoCount: photos.length,
          })}
          onPress={() => setOpenPhotoId(photo.id)}
        />
      ))}
      {children}
      {openIndex >= 0 && (
        <PhotoViewer
          photos={photos}
          index={openIndex}
          onIndexChange={index => setOpenPhotoId(photos[index].id)}
          onRemove={onRemove}
          onClose={() => setOpenPhotoId(null)}
        />
      )}
    </View>
  );
}
