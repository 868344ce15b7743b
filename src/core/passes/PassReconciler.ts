import type { GuestPass } from '../../models/guestPass';
import type { RecordDraft } from '../../models/record';
import { RemoteStoreError, type RemoteStore } from '../../services/RemoteStore';
import type { Services } from '../../services/Services';
import { TaskQueue } from '../events/TaskQueue';
import type { Vault } from '../vault/Vault';
import { waitUntilUnlocked } from '../vault/waitUntilUnlocked';
import {
  deleteEndedPasses,
  holdsDeletedRecord,
  markPassesRevoked,
  updateGuestPass,
} from './localPasses';
import { getNamespace, type PassNamespaces } from './PassNamespaces';
import { reconcilePass } from './reconcilePass';
import { revokeDamagedPasses } from './revokeDamagedPasses';

/**
 * Runs every task unless the store is unreachable, so that one refusal does not
 * block the others. Rejects with the first error.
 */
async function runStoreTasks(tasks: (() => Promise<void>)[]): Promise<void> {
  const errors: unknown[] = [];
  for (const runTask of tasks) {
    try {
      await runTask();
    } catch (error) {
      errors.push(error);
      if (error instanceof RemoteStoreError && error.reason === 'unreachable') {
        break;
      }
    }
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}

/**
 * Applies cascades and makes the store match the vault. A run derives its work
 * from stored state, so the next run completes an interrupted one.
 */
export class PassReconciler {
  /** Unconfirmed passes that a run must not delete. */
  private readonly uploadingPassIds = new Set<string>();
  /** Uploads and deletions share it, so that no upload follows its deletion. */
  private readonly storeQueue = new TaskQueue();

  constructor(
    private readonly services: Pick<
      Services,
      'clock' | 'createRemoteStore' | 'cryptography' | 'network'
    >,
    private readonly vault: Vault,
    private readonly namespaces: PassNamespaces,
  ) {}

  /** Saves the pass first, so that a later run deletes an unconfirmed upload. */
  async uploadPass(
    store: RemoteStore,
    draft: RecordDraft<GuestPass>,
    blob: Uint8Array,
  ): Promise<void> {
    const { vault } = this;
    this.uploadingPassIds.add(draft.id);
    try {
      vault.commitChanges({ saved: [draft] });
      await this.storeQueue.runTask(() => store.put(draft.recordName, blob));
      await waitUntilUnlocked(vault);
      updateGuestPass(vault, draft.id, { storeState: 'stored' });
    } finally {
      this.uploadingPassIds.delete(draft.id);
    }
  }

  async reconcilePasses(): Promise<void> {
    await Promise.all([
      this.updateVault(),
      this.storeQueue.runTask(() => this.updateStore()),
    ]);
  }

  /** Runs outside `storeQueue`, so that a slow request does not delay it. */
  private async updateVault(): Promise<void> {
    const { services, vault } = this;
    const now = services.clock.getTime();
    markPassesRevoked(vault, now, pass => holdsDeletedRecord(vault, pass));
    deleteEndedPasses(vault, now);
  }

  private async updateStore(): Promise<void> {
    const { services, vault, namespaces } = this;
    const passIds = vault
      .listRecords('guestPass')
      .map(pass => pass.id)
      .filter(passId => !this.uploadingPassIds.has(passId));
    const { active, revoked } = await namespaces.readLists();
    // After an interrupted erase the vault holds passes of a revoked namespace.
    markPassesRevoked(
      vault,
      services.clock.getTime(),
      pass => !active.includes(getNamespace(pass)),
    );
    if (await services.network.isConnected()) {
      await runStoreTasks([
        ...revoked.map(
          namespace => () => namespaces.deleteNamespace(namespace),
        ),
        ...passIds.map(
          passId => () =>
            reconcilePass({ services, vault, namespaces }, passId),
        ),
        () => revokeDamagedPasses(vault, namespaces),
      ]);
    }
  }
}
