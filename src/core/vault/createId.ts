import { base64urlnopad } from '@scure/base';
import { v4 as createUuid } from 'uuid';

const UUID_BYTE_COUNT = 16;

export const ID_LENGTH = 21;

/** Creates a random id from the bytes of a version 4 UUID. */
export function createId(): string {
  const bytes = createUuid(undefined, new Uint8Array(UUID_BYTE_COUNT));
  return base64urlnopad.encode(bytes).slice(0, ID_LENGTH);
}
