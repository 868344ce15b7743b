import { SECOND_MS } from '../../src/constants/durations';
import { ValueStore } from '../../src/core/events/ValueStore';
import {
  computeNamespace,
  DEFAULT_TIMEOUT_MS,
  splitRecordName,
} from '../../src/native/webdav/protocol';
import type { Cryptography } from '../../src/services/Cryptography';
import {
  RemoteStoreError,
  type RemoteRecordInfo,
  type RemoteStore,
  type RequestOptions,
} from '../../src/services/RemoteStore';
import type { FakeCloud } from './FakeCloud';
import type { FakeSystem } from './FakeSystem';

const KEY_PREFIX = 'records/';
/** `client_max_body_size` in deploy/nginx/doorpin.conf. */
const MAX_BODY_BYTE_COUNT = 3 * 1024 * 1024;

/** `returnNull` affects only `get`; the failures affect every request. */
type StoreBehavior =
  'normal' | 'returnNull' | 'timeout' | 'serverError' | 'refusal';

interface StoredRecord {
  bytes: Uint8Array;
  updatedAt: number;
}

function assertOwnership(recordName: string, namespace: string): void {
  if (splitRecordName(recordName).namespace !== namespace) {
    throw new RemoteStoreError('refused', 'status=403');
  }
}

/** One phone's connection to the record store in a `FakeCloud`. */
export class FakeStoreConnection {
  readonly behavior = new ValueStore<StoreBehavior>('normal');

  constructor(
    private readonly system: Pick<FakeSystem, 'clock' | 'network'>,
    private readonly cloud: FakeCloud,
    private readonly cryptography: Cryptography,
  ) {}

  createRemoteStore(accessToken: string): RemoteStore {
    const namespace = computeNamespace(this.cryptography, accessToken);
    return {
      namespace,
      put: async (recordName, bytes, options) => {
        await this.sendRequest(`PUT ${recordName}`, options);
        assertOwnership(recordName, namespace);
        await this.writeRecord(recordName, bytes);
      },
      get: async (recordName, options) => {
        splitRecordName(recordName);
        await this.sendRequest(`GET ${recordName}`, options);
        const record = await this.readRecord(recordName);
        return record && this.behavior.getValue() !== 'returnNull'
          ? record.bytes.slice()
          : null;
      },
      delete: async recordName => {
        await this.sendRequest(`DELETE ${recordName}`);
        assertOwnership(recordName, namespace);
        await this.cloud.deleteValue(KEY_PREFIX + recordName);
      },
      list: async sinceUpdatedAt => {
        await this.sendRequest(`PROPFIND ${namespace}`);
        const infos = await this.listRecords(namespace);
        return infos.filter(info => info.updatedAt >= (sinceUpdatedAt ?? 0));
      },
    };
  }

  private readRecord(recordName: string): Promise<StoredRecord | undefined> {
    return this.cloud.readValue(KEY_PREFIX + recordName);
  }

  private async writeRecord(
    recordName: string,
    bytes: Uint8Array,
  ): Promise<void> {
    if (bytes.length > MAX_BODY_BYTE_COUNT) {
      throw new RemoteStoreError('refused', 'status=413');
    }
    await this.cloud.writeValue(KEY_PREFIX + recordName, {
      bytes: bytes.slice(),
      updatedAt: Math.floor(Date.now() / SECOND_MS) * SECOND_MS,
    });
  }

  private async listRecords(namespace: string): Promise<RemoteRecordInfo[]> {
    const recordNames = (await this.cloud.listKeys())
      .filter(key => key.startsWith(KEY_PREFIX + namespace))
      .map(key => key.slice(KEY_PREFIX.length));
    const infos = [];
    for (const recordName of recordNames) {
      const record = await this.readRecord(recordName);
      if (record !== undefined) {
        infos.push({ recordName, updatedAt: record.updatedAt });
      }
    }
    return infos;
  }

  private async sendRequest(
    description: string,
    { timeoutMs = DEFAULT_TIMEOUT_MS }: RequestOptions = {},
  ): Promise<void> {
    const { clock, network } = this.system;
    network.requests.push(description);
    if (!network.isOnline.getValue()) {
      throw new RemoteStoreError('unreachable', 'isOnline=false');
    }
    switch (this.behavior.getValue()) {
      case 'timeout':
        await new Promise<void>(resolve =>
          clock.startTimer(timeoutMs, resolve),
        );
        throw new RemoteStoreError('unreachable', `timeoutMs=${timeoutMs}`);
      case 'serverError':
        throw new RemoteStoreError('unreachable', 'status=500');
      case 'refusal':
        throw new RemoteStoreError('refused', 'status=403');
    }
  }
}
