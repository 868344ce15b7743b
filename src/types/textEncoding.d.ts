// Hermes provides TextEncoder; src/native/polyfills.ts provides TextDecoder.

declare class TextEncoder {
  encode(text: string): Uint8Array;
}

declare class TextDecoder {
  decode(bytes: Uint8Array): string;
}
