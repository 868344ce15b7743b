const UPRIGHT_ORIENTATION = 1;

const START_OF_IMAGE_MARKER = 0xffd8;
const START_OF_SCAN_MARKER = 0xffda;
const APP1_MARKER = 0xffe1;
/** `Exif` in ASCII. */
const EXIF_SIGNATURE = 0x45786966;
/** `II` in ASCII. */
const LITTLE_ENDIAN_MARK = 0x4949;
const ORIENTATION_TAG = 0x0112;

const MARKER_BYTE_COUNT = 2;
/** The marker, the segment length and `Exif\0\0`. */
const EXIF_HEADER_BYTE_COUNT = 10;
const ENTRY_BYTE_COUNT = 12;

/** Returns the offset of the TIFF header in a JPEG's Exif segment. */
function findTiffOffset(file: DataView): number | null {
  if (file.getUint16(0) !== START_OF_IMAGE_MARKER) {
    return null;
  }
  let offset = MARKER_BYTE_COUNT;
  while (file.getUint16(offset) !== START_OF_SCAN_MARKER) {
    if (
      file.getUint16(offset) === APP1_MARKER &&
      file.getUint32(offset + 4) === EXIF_SIGNATURE
    ) {
      return offset + EXIF_HEADER_BYTE_COUNT;
    }
    offset += MARKER_BYTE_COUNT + file.getUint16(offset + MARKER_BYTE_COUNT);
  }
  return null;
}

function readOrientationTag(file: DataView, tiffOffset: number): number {
  const isLittleEndian = file.getUint16(tiffOffset) === LITTLE_ENDIAN_MARK;
  const directoryOffset =
    tiffOffset + file.getUint32(tiffOffset + 4, isLittleEndian);
  const entryCount = file.getUint16(directoryOffset, isLittleEndian);

  for (let index = 0; index < entryCount; index++) {
    const entryOffset = directoryOffset + 2 + index * ENTRY_BYTE_COUNT;
    if (file.getUint16(entryOffset, isLittleEndian) === ORIENTATION_TAG) {
      return file.getUint16(entryOffset + 8, isLittleEndian);
    }
  }
  return UPRIGHT_ORIENTATION;
}

/** Returns a JPEG's Exif orientation, or 1 (upright) when it has none. */
export function readExifOrientation(fileBuffer: ArrayBuffer): number {
  const file = new DataView(fileBuffer);
  try {
    const tiffOffset = findTiffOffset(file);
    return tiffOffset === null
      ? UPRIGHT_ORIENTATION
      : readOrientationTag(file, tiffOffset);
  } catch {
    // An offset in damaged metadata points outside the file.
    return UPRIGHT_ORIENTATION;
  }
}
