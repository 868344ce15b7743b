const encoder = new TextEncoder();
const decoder = new TextDecoder();

export function encodeUtf8(text: string): Uint8Array {
  return encoder.encode(text);
}

export function decodeUtf8(bytes: Uint8Array): string {
  // The phone's TextDecoder polyfill keeps a byte-order mark.
  return decoder.decode(bytes).replace(/^\uFEFF/, '');
}
