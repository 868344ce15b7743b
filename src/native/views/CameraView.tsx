import { useImperativeHandle, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
  type CameraPhotoOutput,
} from 'react-native-vision-camera';

import type { CameraViewProps } from '../../services/NativeViews';

async function captureJpeg(output: CameraPhotoOutput): Promise<Uint8Array> {
  const photo = await output.capturePhoto({}, {});
  try {
    // On Android the buffer is the camera's own memory, which `dispose` frees.
    return new Uint8Array(await photo.getFileDataAsync()).slice();
  } finally {
    photo.dispose();
  }
}

export function CameraView({
  ref,
  isActive,
  onError,
}: CameraViewProps): ReactNode {
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.FHD_4_3,
  });
  useImperativeHandle(
    ref,
    () => ({ capturePhoto: () => captureJpeg(photoOutput) }),
    [photoOutput],
  );

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device='back'
      outputs={[photoOutput]}
      isActive={isActive}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onError={onError}
    />
  );
}
