import { RemoteStoreError } from '../../services/RemoteStore';
import type { Services } from '../../services/Services';
import { TaskQueue } from '../events/TaskQueue';
import type { Vault } from '../vault/Vault';
import { RequestPool } from './RequestPool';
import { hashSyncSecret } from './syncKey';
import { SyncPlanner } from './SyncPlanner';
import { SyncRun, type RunOptions } from './SyncRun';
import type { SyncReport, SyncResult } from './syncStatus';
import { SyncStore } from './SyncStore';

export type SessionServices = Pick<
  Services,
  'clock' | 'createRemoteStore' | 'cryptography' | 'network' | 'syncedKeychain'
>;

/**
 * A period in which the vault is unlocked and sync is on. Once cancelled, its
 * run sends no further request and writes nothing to the vault.
 */
export class SyncSession {
  readonly planner: SyncPlanner;
  private readonly controller = new AbortController();
  private readonly runs = new TaskQueue();
  private queuedRun: Promise<SyncResult> | null = null;

  constructor(
    private readonly services: SessionServices,
    private readonly vault: Vault,
    private readonly acceptedSecretHash: string,
  ) {
    this.planner = new SyncPlanner(vault);
  }

  cancelRuns(): void {
    this.controller.abort();
  }

  isCancelled(): boolean {
    return this.controller.signal.aborted;
  }

  /** Starts `run` after the current one. Waiting callers share one run. */
  enqueueRun(run: () => Promise<SyncResult>): Promise<SyncResult> {
    this.queuedRun ??= this.runs.runTask<SyncResult>(async () => {
      this.queuedRun = null;
      return this.isCancelled() ? { outcome: 'cancelled' } : run();
    });
    return this.queuedRun;
  }

  /** Never rejects. */
  async syncRecords(options: RunOptions): Promise<SyncResult> {
    const { cryptography, network, syncedKeychain } = this.services;
    try {
      if (!(await syncedKeychain.isCloudAvailable().catch(() => false))) {
        return { outcome: 'failed', failure: 'signedOut' };
      }
      const secret = await syncedKeychain.readSyncSecret().catch(() => null);
      if (secret === null) {
        return { outcome: 'failed', failure: 'missingKey' };
      }
      // Another device can replace the secret, and so can a sign-in to another
      // person's cloud account, whose devices would then receive every code.
      if (hashSyncSecret(cryptography, secret) !== this.acceptedSecretHash) {
        return { outcome: 'failed', failure: 'changedKey' };
      }
      if (!(await network.isConnected())) {
        return { outcome: 'failed', failure: 'offline' };
      }
      const store = new SyncStore(this.services, secret);
      let report = await this.reconcileStore(store, options);
      if (report.missingRevisions.length > 0) {
        // Another device superseded them; a new listing has the successors.
        report = await this.reconcileStore(store, options);
      }
      return { outcome: 'finished', report };
    } catch (error) {
      const isRemote = error instanceof RemoteStoreError;
      return {
        outcome: 'failed',
        failure: isRemote ? error.reason : 'storage',
      };
    }
  }

  private async reconcileStore(
    store: SyncStore,
    options: RunOptions,
  ): Promise<SyncReport> {
    const { planner, vault } = this;
    const { signal } = this.controller;
    if (signal.aborted) {
      throw new Error('Invalid session state: expected active, got cancelled');
    }
    const listing = await store.fetchListing();
    const pool = new RequestPool(this.services, signal);
    const context = { vault, store, listing, planner, pool, signal };
    return new SyncRun({ ...context, ...options }).reconcileRecords();
  }
}
