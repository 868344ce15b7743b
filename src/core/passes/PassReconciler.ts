import { SECOND_MS } from '../../constants/durations';
import { RemoteStoreError } from '../../services/RemoteStore';
import type { Services } from '../../services/Services';
import type { Unsubscribe } from '../../services/Unsubscribe';
import { TaskQueue } from '../events/TaskQueue';
import type { Vault } from '../vault/Vault';
import {
  deleteEndedPasses,
  holdsDeletedRecord,
  markPassesRevoked,
} from './localPasses';
import { getNamespace, type PassNamespaces } from './PassNamespaces';
import { reconcilePass } from './reconcilePass';

const RETRY_DELAY_MS = 30 * SECOND_MS;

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
  readonly uploadingPassIds = new Set<string>();
  private readonly storeQueue = new TaskQueue();
  private cancelTimer: Unsubscribe | null = null;

  constructor(
    private readonly services: Pick<
      Services,
      | 'appLifecycle'
      | 'clock'
      | 'createRemoteStore'
      | 'cryptography'
      | 'network'
    >,
    private readonly vault: Vault,
    private readonly namespaces: PassNamespaces,
  ) {}

  scheduleRun(delayMs: number = 0): void {
    this.cancelTimer?.();
    this.cancelTimer = this.services.clock.startTimer(delayMs, () => {
      this.cancelTimer = null;
      Promise.all([
        this.updateVault(),
        this.storeQueue.runTask(() => this.updateStore()),
      ]).catch(() => this.scheduleRetry());
    });
  }

  private scheduleRetry(): void {
    if (this.cancelTimer === null) {
      this.scheduleRun(RETRY_DELAY_MS);
    }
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
    // An arrival launches the app in the background and must make no request.
    if (services.appLifecycle.getState() !== 'active') {
      return;
    }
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
      ]);
    }
  }
}
