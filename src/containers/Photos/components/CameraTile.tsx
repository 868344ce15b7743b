import { useState, type ReactNode } from 'react';
import Camera from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { usePermission } from '../../../hooks/usePermission';
import { useServices } from '../../../hooks/useServices';
import { CameraOverlay } from './CameraOverlay';
import { ActionTile } from './tiles';

/** Opens the camera, after explaining and requesting its permission. */
export function CameraTile({
  onCapture,
}: {
  onCapture: (fileBytes: Uint8Array) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const { status, requestPermission } = usePermission('camera');
  const [isOpen, setIsOpen] = useState(false);
  const prompt = status === 'blocked' ? 'blocked' : 'request';

  async function obtainPermission(): Promise<void> {
    if (status === 'blocked') {
      await permissions.openAppSettings();
    } else {
      setIsOpen((await requestPermission()) === 'granted');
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
        onConfirm={obtainPermission}
        onClose={() => setIsOpen(false)}
      />
      {isOpen && status === 'granted' && (
        <CameraOverlay onCapture={onCapture} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
