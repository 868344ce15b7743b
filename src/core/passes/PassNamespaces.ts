import { base64urlnopad } from '@scure/base';

import type { PassLink } from '../../models/guestPass';
import type { KeychainItem } from '../../services/Keychain';
import type { RemoteStore } from '../../services/RemoteStore';
import type { Services } from '../../services/Services';
import { TaskQueue } from '../events/TaskQueue';

const STORAGE_KEY = 'passNamespaces';
const TOKEN_BYTE_COUNT = 32;

interface NamespaceLists {
  /** New passes go to the last one. */
  active: string[];
  /** Queued for the deletion of all their records. */
  revoked: string[];
}

function buildTokenItem(namespace: string): KeychainItem {
  return {
    name: `passAccessToken.${namespace}`,
    protection: 'afterFirstUnlock',
  };
}

export function getNamespace({ recordName }: PassLink): string {
  return recordName.split('.')[0];
}

/**
 * The store namespaces that hold this phone's passes. The lists and the access
 * tokens are outside the vault, so that a queued revocation outlives it.
 */
export class PassNamespaces {
  private readonly writeQueue = new TaskQueue();

  constructor(
    private readonly services: Pick<
      Services,
      'createRemoteStore' | 'cryptography' | 'keychain' | 'keyValueStorage'
    >,
  ) {}

  async readLists(): Promise<NamespaceLists> {
    const json = await this.services.keyValueStorage.getItem(STORAGE_KEY);
    return json === null ? { active: [], revoked: [] } : JSON.parse(json);
  }

  /** Resolves null when the keychain has no token for `namespace`. */
  async openStore(namespace: string): Promise<RemoteStore | null> {
    const { keychain } = this.services;
    const token = await keychain.readSecret(buildTokenItem(namespace));
    return token && this.createStore(token);
  }

  /** Adds a namespace when the last token is unreadable, and never overwrites it. */
  async openActiveStore(): Promise<RemoteStore> {
    const namespace = (await this.readLists()).active.pop();
    const store = namespace
      ? await this.openStore(namespace).catch(() => null)
      : null;
    return store ?? this.addNamespace();
  }

  revokeActiveNamespaces(): Promise<void> {
    return this.updateLists(({ active, revoked }) => ({
      active: [],
      revoked: [...revoked, ...active],
    }));
  }

  /** Deletes the records of `namespace`, except those in `retainedNames`. */
  async deleteRecords(
    namespace: string,
    retainedNames: string[],
  ): Promise<'deleted' | 'missingToken'> {
    const store = await this.openStore(namespace);
    if (store === null) {
      return 'missingToken';
    }
    for (const { recordName } of await store.list(null)) {
      if (!retainedNames.includes(recordName)) {
        await store.delete(recordName);
      }
    }
    return 'deleted';
  }

  /** Deletes every record of a revoked namespace, then its entry and token. */
  async deleteNamespace(namespace: string): Promise<void> {
    if ((await this.deleteRecords(namespace, [])) === 'missingToken') {
      return;
    }
    await this.updateLists(({ active, revoked }) => ({
      active,
      revoked: revoked.filter(entry => entry !== namespace),
    }));
    await this.services.keychain.deleteSecret(buildTokenItem(namespace).name);
  }

  private createStore(token: Uint8Array): RemoteStore {
    return this.services.createRemoteStore(base64urlnopad.encode(token));
  }

  private async addNamespace(): Promise<RemoteStore> {
    const { cryptography, keychain } = this.services;
    const token = cryptography.getRandomBytes(TOKEN_BYTE_COUNT);
    const store = this.createStore(token);
    await keychain.writeSecret(buildTokenItem(store.namespace), token);
    await this.updateLists(({ active, revoked }) => ({
      active: [...active, store.namespace],
      revoked,
    }));
    return store;
  }

  private updateLists(
    computeLists: (lists: NamespaceLists) => NamespaceLists,
  ): Promise<void> {
    const { keyValueStorage } = this.services;
    return this.writeQueue.runTask(async () => {
      const lists = computeLists(await this.readLists());
      if (lists.active.length + lists.revoked.length === 0) {
        await keyValueStorage.removeItem(STORAGE_KEY);
      } else {
        await keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(lists));
      }
    });
  }
}
