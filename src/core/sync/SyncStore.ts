import { base64urlnopad } from '@scure/base';

import { SECOND_MS } from '../../constants/durations';
import type { RemoteStore, RequestOptions } from '../../services/RemoteStore';
import type { Services } from '../../services/Services';
import { BlobCipher } from '../vault/BlobCipher';
import { formatRemoteId, parseRemoteId, type RevisionKey } from './remoteId';
import { decodePayload, encodePayload, type SyncPayload } from './syncPayload';

const ENCRYPTION_KEY_INFO = 'doorpin sync encryption key';
const ACCESS_TOKEN_INFO = 'doorpin sync access token';
const PHOTO_TIMEOUT_MS = 120 * SECOND_MS;
const REPAIR_PREFIX = 'repair-';
const REPAIR_BODY = new Uint8Array(1);

/** The content of a namespace, by remote id. */
export interface SyncListing {
  revisions: Map<string, RevisionKey>;
  /** The revisions for which a device has requested a new upload. */
  repairIds: Set<string>;
}

function getRequestOptions({ type }: RevisionKey): RequestOptions {
  return type === 'photo' ? { timeoutMs: PHOTO_TIMEOUT_MS } : {};
}

/** The encrypted revisions in the namespace of one `syncSecret`. */
export class SyncStore {
  private readonly cipher: BlobCipher;
  private readonly remoteStore: RemoteStore;

  constructor(
    services: Pick<Services, 'createRemoteStore' | 'cryptography'>,
    secret: Uint8Array,
  ) {
    const { cryptography } = services;
    const key = cryptography.deriveHkdfKey(secret, ENCRYPTION_KEY_INFO);
    const token = cryptography.deriveHkdfKey(secret, ACCESS_TOKEN_INFO);
    this.cipher = new BlobCipher(cryptography, key);
    this.remoteStore = services.createRemoteStore(base64urlnopad.encode(token));
  }

  /** Omits the names that this version does not know. */
  async fetchListing(): Promise<SyncListing> {
    const listing: SyncListing = { revisions: new Map(), repairIds: new Set() };
    const prefixLength = this.getRecordName('').length;

    for (const { recordName } of await this.remoteStore.list(null)) {
      const remoteId = recordName.slice(prefixLength);
      const revision = parseRemoteId(remoteId);
      if (revision !== null) {
        listing.revisions.set(remoteId, revision);
      } else if (remoteId.startsWith(REPAIR_PREFIX)) {
        listing.repairIds.add(remoteId.slice(REPAIR_PREFIX.length));
      }
    }
    return listing;
  }

  async downloadRevision(
    revision: RevisionKey,
  ): Promise<SyncPayload | 'missing' | 'unreadable'> {
    const name = this.getRecordName(formatRemoteId(revision));
    const blob = await this.remoteStore.get(name, getRequestOptions(revision));
    if (blob === null) {
      return 'missing';
    }
    try {
      return decodePayload(this.cipher.decryptBytes(blob, name));
    } catch {
      return 'unreadable';
    }
  }

  uploadRevision(payload: SyncPayload): Promise<void> {
    const name = this.getRecordName(formatRemoteId(payload.record));
    const blob = this.cipher.encryptBytes(encodePayload(payload), name);
    return this.remoteStore.put(name, blob, getRequestOptions(payload.record));
  }

  deleteRevision(remoteId: string): Promise<void> {
    return this.remoteStore.delete(this.getRecordName(remoteId));
  }

  addRepairRequest(remoteId: string): Promise<void> {
    const name = this.getRecordName(REPAIR_PREFIX + remoteId);
    return this.remoteStore.put(name, REPAIR_BODY);
  }

  deleteRepairRequest(remoteId: string): Promise<void> {
    const name = this.getRecordName(REPAIR_PREFIX + remoteId);
    return this.remoteStore.delete(name);
  }

  private getRecordName(remoteId: string): string {
    return `${this.remoteStore.namespace}.${remoteId}`;
  }
}
