import { base64 } from '@scure/base';

/** A data URI displays a decrypted photo without writing it to a file. */
export function buildJpegUri(bytes: Uint8Array): string {
  return `data:image/jpeg;base64,${base64.encode(bytes)}`;
}
