import { useImperativeHandle, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import { buildJpegUri } from '../../../src/core/places/buildJpegUri';
import type { CameraViewProps } from '../../../src/services/NativeViews';
import { GREEN_DOOR_JPEG } from '../../sampleData/samplePhotos';

export function FakeCameraView({ ref }: CameraViewProps): ReactNode {
  useImperativeHandle(ref, () => ({
    capturePhoto: async () => GREEN_DOOR_JPEG,
  }));
  return (
    <Image
      source={{ uri: buildJpegUri(GREEN_DOOR_JPEG) }}
      style={StyleSheet.absoluteFill}
    />
  );
}
