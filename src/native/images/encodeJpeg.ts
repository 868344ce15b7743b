import { Platform } from 'react-native';
import { Images, type Image } from 'react-native-nitro-image';

import type { JpegOptions } from '../../services/Images';
import { copyToArrayBuffer } from '../copyToArrayBuffer';
import { readExifOrientation } from './readExifOrientation';

const MIRRORED_ORIENTATIONS = [2, 4, 5, 7];

/** The clockwise rotation that follows the mirroring, by Exif orientation. */
const ROTATION_DEGREES: Partial<Record<number, number>> = {
  3: 180,
  4: 180,
  5: 270,
  6: 90,
  7: 90,
  8: 270,
};

async function applyOrientation(
  image: Image,
  orientation: number,
): Promise<Image> {
  const unmirroredImage = MIRRORED_ORIENTATIONS.includes(orientation)
    ? await image.mirrorHorizontallyAsync()
    : image;
  const degrees = ROTATION_DEGREES[orientation];
  return degrees ? unmirroredImage.rotateAsync(degrees) : unmirroredImage;
}

/** Always redraws, which on iOS applies the orientation to the pixels. */
function resizeImage(image: Image, maxDimension: number): Promise<Image> {
  const { width, height } = image;
  const scale = Math.min(1, maxDimension / Math.max(width, height));
  return image.resizeAsync(
    Math.max(1, Math.round(width * scale)),
    Math.max(1, Math.round(height * scale)),
  );
}

export async function encodeJpeg(
  fileBytes: Uint8Array,
  { maxDimension, quality }: JpegOptions,
): Promise<Uint8Array> {
  const buffer = copyToArrayBuffer(fileBytes);
  // The decoders read only `buffer` and detect its format and size.
  const decodedImage = await Images.loadFromEncodedImageDataAsync({
    buffer,
    width: 0,
    height: 0,
    imageFormat: 'jpg',
  });
  const resizedImage = await resizeImage(decodedImage, maxDimension);
  // Android's decoder ignores the Exif orientation.
  const uprightImage =
    Platform.OS === 'android'
      ? await applyOrientation(resizedImage, readExifOrientation(buffer))
      : resizedImage;

  const jpeg = await uprightImage.toEncodedImageDataAsync('jpg', quality);
  return new Uint8Array(jpeg.buffer);
}
