import type { Images, JpegOptions } from '../../src/services/Images';

const JPEG_SIGNATURE = [0xff, 0xd8];

/**
 * Models only the outcome and the output size of an encode, because Node has no
 * image codec. The preview re-encodes real images.
 */
export class FakeImages implements Images {
  /** The files that the user picks next. */
  filesToPick: Uint8Array[] = [];

  async pickImages(maxCount: number): Promise<Uint8Array[]> {
    return this.filesToPick.slice(0, maxCount);
  }

  async encodeJpeg(
    fileBytes: Uint8Array,
    { maxDimension, quality }: JpegOptions,
  ): Promise<Uint8Array> {
    if (JPEG_SIGNATURE.some((byte, index) => fileBytes[index] !== byte)) {
      throw new Error('Image decoding failed: missing JPEG signature');
    }
    const pixelCount = Math.min(fileBytes.length, maxDimension ** 2);
    return fileBytes.slice(0, Math.ceil((pixelCount * quality) / 100));
  }
}
