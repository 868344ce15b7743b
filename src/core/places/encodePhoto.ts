import { MAX_PHOTO_BYTE_COUNT } from '../../constants/limits';
import type { PhotoData } from '../../models/photo';
import type { Images, JpegOptions } from '../../services/Images';

/** Tried in order until the image fits `MAX_PHOTO_BYTE_COUNT`. */
const IMAGE_OPTIONS: JpegOptions[] = [
  { maxDimension: 1600, quality: 80 },
  { maxDimension: 1200, quality: 60 },
];

const THUMBNAIL_OPTIONS: JpegOptions = { maxDimension: 360, quality: 70 };

/** Converts an image file to the stored JPEGs. Rejects when it is unreadable. */
export async function encodePhoto(
  images: Images,
  fileBytes: Uint8Array,
): Promise<PhotoData> {
  for (const options of IMAGE_OPTIONS) {
    const image = await images.encodeJpeg(fileBytes, options);
    if (image.length <= MAX_PHOTO_BYTE_COUNT) {
      const thumbnail = await images.encodeJpeg(image, THUMBNAIL_OPTIONS);
      return { image, thumbnail };
    }
  }
  throw new Error(
    `Encoded photo too large: expected at most ${MAX_PHOTO_BYTE_COUNT} bytes`,
  );
}
