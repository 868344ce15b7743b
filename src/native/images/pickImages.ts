import { launchImageLibrary } from 'react-native-image-picker';
import { toByteArray } from 'react-native-quick-base64';

import { deleteTemporaryFiles } from '../files/temporaryFiles';

/** Bounds the memory that a selection of full-size photos would take. */
const MAX_DIMENSION = 1600;

export async function pickImages(maxCount: number): Promise<Uint8Array[]> {
  const { assets = [], errorCode } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: maxCount,
    maxWidth: MAX_DIMENSION,
    maxHeight: MAX_DIMENSION,
    quality: 0.9,
    assetRepresentationMode: 'compatible',
    includeBase64: true,
  }).finally(deleteTemporaryFiles);

  if (errorCode) {
    throw new Error(`launchImageLibrary failed: errorCode=${errorCode}`);
  }
  // Android's fallback picker ignores `selectionLimit`. An unreadable file has
  // no `base64`; `encodeJpeg` then rejects its empty bytes.
  return assets
    .slice(0, maxCount)
    .map(({ base64 }) => (base64 ? toByteArray(base64) : new Uint8Array()));
}
