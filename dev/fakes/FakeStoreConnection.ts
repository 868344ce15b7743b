import { hex } from '@scure/base';

import { encodeUtf8 } from '../../src/core/encoding/utf8';
import type { Cryptography } from '../../src/services/Cryptography';
import {
  RemoteStoreError,
  type RemoteStore,
} from '../../src/services/RemoteStore';
import type { FakeCloud } from './FakeCloud';
import type { FakeSystem } from './FakeSystem';

const KEY_PREFIX = 'records/';

interface StoredRecord {
  bytes: Uint8Array;
  updatedAt: number;
}

/** One phone's connection to the record store in a `FakeCloud`. */
export class FakeStoreConnection {
  constructor(
    private readonly system: Pick<FakeSystem, 'clock' | 'network'>,
    private readonly cloud: FakeCloud,
    private readonly cryptography: Cryptography,
  ) {}

  createRemoteStore(accessToken: string): RemoteStore {
    const { cloud } = this;
    const namespace = hex
      .encode(
        this.cryptography.computeSha256(encodeUtf8(`Bearer ${accessToken}`)),
      )
      .slice(0, 32);

    return {
      namespace,
      put: async (recordName, bytes) => {
        this.sendRequest(`PUT ${recordName}`);
        await cloud.writeValue(KEY_PREFIX + recordName, {
          bytes: bytes.slice(),
          updatedAt: Date.now(),
        });
      },
      get: async recordName => {
        this.sendRequest(`GET ${recordName}`);
        const record = await cloud.readValue<StoredRecord>(
          KEY_PREFIX + recordName,
        );
        return record?.bytes ?? null;
      },
      delete: async recordName => {
        this.sendRequest(`DELETE ${recordName}`);
        await cloud.deleteValue(KEY_PREFIX + recordName);
      },
      list: async sinceUpdatedAt => {
        this.sendRequest(`PROPFIND ${namespace}`);
        const infos = [];
        for (const key of await cloud.listKeys()) {
          const record = key.startsWith(KEY_PREFIX + namespace)
            ? await cloud.readValue<StoredRecord>(key)
            : undefined;
          if (record && record.updatedAt >= (sinceUpdatedAt ?? 0)) {
            const recordName = key.slice(KEY_PREFIX.length);
            infos.push({ recordName, updatedAt: record.updatedAt });
          }
        }
        return infos;
      },
    };
  }

  private sendRequest(description: string): void {
    const { network } = this.system;
    network.requests.push(description);
    if (!network.isOnline.getValue()) {
      throw new RemoteStoreError('unreachable', 'isOnline=false');
    }
  }
}
