import type { Images } from '../../src/services/Images';
import { readBlobBytes, selectFiles } from './selectFiles';

/** Re-encodes through a canvas, which applies orientation and drops metadata. */
export const browserImages: Images = {
  async pickImages(maxCount) {
    const files = await selectFiles({ accept: 'image/*', multiple: true });
    return Promise.all(files.slice(0, maxCount).map(readBlobBytes));
  },

  async encodeJpeg(fileBytes, { maxDimension, quality }) {
    const bitmap = await createImageBitmap(new Blob([fileBytes.slice()]));
    const scale = Math.min(
      1,
      maxDimension / Math.max(bitmap.width, bitmap.height),
    );
    const width = Math.ceil(bitmap.width * scale);
    const height = Math.ceil(bitmap.height * scale);
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
    return readBlobBytes(
      await canvas.convertToBlob({
        type: 'image/jpeg',
        quality: quality / 100,
      }),
    );
  },
};
