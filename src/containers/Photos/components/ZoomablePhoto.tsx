import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { Icon } from '../../../components/Icon';
import { Spinner } from '../../../components/Spinner';
import { Text } from '../../../components/Text';
import type { PhotoDraft } from '../../../models/photo';
import { usePhotoUri } from '../hooks/usePhotoUri';
import { useZoomGesture } from '../hooks/useZoomGesture';

interface ZoomablePhotoProps {
  photo: PhotoDraft;
  label: string;
  /** `direction` is 1 for the next photo and -1 for the previous one. */
  onSwipe: (direction: number) => void;
}

export function ZoomablePhoto({
  photo,
  label,
  onSwipe,
}: ZoomablePhotoProps): ReactNode {
  const { t } = useTranslation();
  const { data: uri, isError, isPending } = usePhotoUri(photo, 'image');
  const { gesture, zoomStyle, toggleZoom, handleLayout } =
    useZoomGesture(onSwipe);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role='img'
        aria-label={isError ? t('photos.damaged') : label}
        accessibilityActions={[{ name: 'zoom', label: t('photos.zoom') }]}
        onAccessibilityAction={() => toggleZoom()}
        onLayout={handleLayout}
        className='flex-1 items-center justify-center gap-2'>
        {isPending && <Spinner color='white' size='large' />}
        {isError && <Icon icon={ImageOff} size={32} color='white' />}
        {isError && <Text color='white'>{t('photos.damaged')}</Text>}
        {uri && (
          <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
            <Image
              source={{ uri }}
              resizeMode='contain'
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}
