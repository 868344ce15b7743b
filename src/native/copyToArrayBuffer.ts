/** Nitro modules read a whole `ArrayBuffer`, so a view's range is copied. */
export function copyToArrayBuffer(bytes: Uint8Array): ArrayBuffer {
  return new Uint8Array(bytes).buffer;
}
