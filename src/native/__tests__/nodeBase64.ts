// Implements react-native-quick-base64 on Node's Buffer.

export function fromByteArray(bytes: Uint8Array) {
  return Buffer.from(bytes).toString('base64');
}

export function toByteArray(text: string) {
  return new Uint8Array(Buffer.from(text, 'base64'));
}
