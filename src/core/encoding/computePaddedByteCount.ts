const BLOCK_BYTE_COUNT = 512;

/** Padding a plaintext to this size hides a code's length from the store. */
export function computePaddedByteCount(byteCount: number): number {
  return Math.ceil(byteCount / BLOCK_BYTE_COUNT) * BLOCK_BYTE_COUNT;
}
