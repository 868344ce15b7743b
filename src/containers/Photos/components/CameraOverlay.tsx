import { useRef, useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../../components/toast';
import { useLifecycleState } from '../../../hooks/useLifecycleState';
import { useServices } from '../../../hooks/useServices';
import type { CameraHandle } from '../../../services/NativeViews';
import { FullScreenOverlay } from './FullScreenOverlay';

interface CameraOverlayProps {
  onCapture: (fileBytes: Uint8Array) => void;
  onClose: () => void;
}

export function CameraOverlay({
  onCapture,
  onClose,
}: CameraOverlayProps): ReactNode {
  const { t } = useTranslation();
  const { CameraView } = useServices().views;
  const isActive = useLifecycleState() === 'active';
  const cameraRef = useRef<CameraHandle>(null);
  const [isCapturing, setIsCapturing] = useState(false);

  function reportFailure(): void {
    showErrorToast(t('photos.cameraFailed'));
    onClose();
  }

  function capturePhoto(): void {
    setIsCapturing(true);
    cameraRef.current?.capturePhoto().then(fileBytes => {
      onCapture(fileBytes);
      onClose();
    }, reportFailure);
  }

  return (
    <FullScreenOverlay
      title={t('photos.camera')}
      onClose={onClose}
      controls={
        <Pressable
          role='button'
          aria-label={t('photos.takePhoto')}
          disabled={isCapturing}
          onPress={capturePhoto}
          className='h-19 w-19 rounded-full border-4 border-white p-1 active:opacity-60'>
          <View className='flex-1 rounded-full bg-white' />
        </Pressable>
      }>
      <CameraView ref={cameraRef} isActive={isActive} onError={reportFailure} />
    </FullScreenOverlay>
  );
}
