export interface RemoteRecordInfo {
  recordName: string;
  /** The store's modification time in epoch milliseconds, at 1 s resolution. */
  updatedAt: number;
}

export interface RequestOptions {
  /** Defaults to 10 s. */
  timeoutMs?: number;
}

/**
 * `unreachable`: timeout, no connection, 408, 429 or 5xx; a retry can succeed.
 * `refused`: any other 4xx.
 */
export class RemoteStoreError extends Error {
  constructor(
    readonly reason: 'unreachable' | 'refused',
    detail: string,
  ) {
    super(`RemoteStore request failed: reason=${reason}, ${detail}`);
  }
}

/**
 * Stores ciphertext under names of the form `<namespace>.<id>`, where `id` has
 * 1 to 100 base64url characters. Every method rejects with `RemoteStoreError`.
 */
export interface RemoteStore {
  /** The only namespace in which this store can put, delete and list. */
  readonly namespace: string;
  put(
    recordName: string,
    bytes: Uint8Array,
    options?: RequestOptions,
  ): Promise<void>;
  /** Reads from any namespace. Resolves null when the record is missing. */
  get(recordName: string, options?: RequestOptions): Promise<Uint8Array | null>;
  /** Succeeds when the record is missing. */
  delete(recordName: string): Promise<void>;
  /** Lists records modified at or after `sinceUpdatedAt`; all for null. */
  list(sinceUpdatedAt: number | null): Promise<RemoteRecordInfo[]>;
}

export type RemoteStoreFactory = (accessToken: string) => RemoteStore;
