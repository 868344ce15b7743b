/** The strongest enrolled method; `none` means that no screen lock is set. */
export type AuthenticationMethod = 'face' | 'fingerprint' | 'passcode' | 'none';

/** A device-only item. A `userPresence` item is read through a prompt. */
export type KeychainItem =
  | { name: string; protection: 'afterFirstUnlock' }
  | { name: string; protection: 'userPresence'; promptTitle: string };

export type KeychainErrorReason =
  'cancelled' | 'notRecognized' | 'lockedOut' | 'unavailable';

export class KeychainError extends Error {
  constructor(readonly reason: KeychainErrorReason) {
    super(`Keychain access failed: reason=${reason}`);
  }
}

/** Reads, writes and deletes reject with a `KeychainError`. */
export interface Keychain {
  getAuthenticationMethod(): Promise<AuthenticationMethod>;
  /** Resolves null when the item does not exist. */
  readSecret(item: KeychainItem): Promise<Uint8Array | null>;
  writeSecret(item: KeychainItem, secret: Uint8Array): Promise<void>;
  deleteSecret(name: string): Promise<void>;
}
