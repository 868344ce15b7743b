/** Holds `syncSecret` in iCloud Keychain or Android's Block Store. */
export interface SyncedKeychain {
  /** Whether the phone is signed in to the platform's cloud. */
  isCloudAvailable(): Promise<boolean>;
  readSyncSecret(): Promise<Uint8Array | null>;
  writeSyncSecret(secret: Uint8Array): Promise<void>;
}
