import { useState, type ReactNode } from 'react';
import Camera from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { showErrorToast } from '../../../components/toast';
import { useAppSettingsLink } from '../../../hooks/useAppSettingsLink';
import { usePermission } from '../../../hooks/usePermission';
import { CameraOverlay } from './CameraOverlay';
import { ActionTile } from './tiles';

/** Opens the camera, after explaining and requesting its permission. */
export function CameraTile({
  onCapture,
}: {
  onCapture: (fileBytes: Uint8Array) => void;
}): ReactNode {
  const { t } = useTranslation();
  const openAppSettings = useAppSettingsLink();
  const { status, requestPermission } = usePermission('camera');
  const [isOpen, setIsOpen] = useState(false);
  const prompt = status === 'blocked' ? 'blocked' : 'request';

  async function requestCamera(): Promise<void> {
    try {
      setIsOpen((await requestPermission()) === 'granted');
    } catch {
      showErrorToast(t('photos.cameraFailed'));
    }
  }

  return (
    <>
      <ActionTile
        icon={Camera}
        label={t('photos.camera')}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmationSheet
        isOpen={isOpen && status !== undefined && status !== 'granted'}
        icon={Camera}
        title={t(`photos.cameraPermission.${prompt}.title`)}
        message={t(`photos.cameraPermission.${prompt}.message`)}
        confirmLabel={t(`photos.cameraPermission.${prompt}.action`)}
        cancelLabel={t('common.notNow')}
        onConfirm={status === 'blocked' ? openAppSettings : requestCamera}
        onClose={() => setIsOpen(false)}
      />
      {isOpen && status === 'granted' && (
        <CameraOverlay onCapture={onCapture} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
