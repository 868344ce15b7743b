import type { VaultRecord } from '../../models/record';
import type { Services } from '../../services/Services';
import type { CoreState } from '../CoreState';
import { RunScheduler } from '../events/RunScheduler';
import type { Vault } from '../vault/Vault';
import { buildPass, PassRequestError, type PassRequest } from './buildPass';
import { updateGuestPass } from './localPasses';
import { PassNamespaces } from './PassNamespaces';
import { PassReconciler } from './PassReconciler';
import { listActivePasses } from './passStatus';

type PassServices = Pick<
  Services,
  | 'appLifecycle'
  | 'clock'
  | 'createRemoteStore'
  | 'cryptography'
  | 'keychain'
  | 'keyValueStorage'
  | 'network'
>;

function canEndPass(record: VaultRecord): boolean {
  if (record.isDeleted) {
    return record.type === 'place' || record.type === 'code';
  }
  return record.type === 'code' && record.expiresAt !== null;
}

/** Creates and revokes this phone's guest passes. */
export class PassManager {
  private readonly vault: Vault;
  private readonly namespaces: PassNamespaces;
  private readonly reconciler: PassReconciler;
  private readonly scheduler: RunScheduler;

  constructor(
    private readonly services: PassServices,
    { vault }: Pick<CoreState, 'vault'>,
  ) {
    this.vault = vault;
    this.namespaces = new PassNamespaces(services);
    this.reconciler = new PassReconciler(services, vault, this.namespaces);
    this.scheduler = new RunScheduler(services, () =>
      this.reconciler.reconcilePasses().then(
        () => this.scheduler.resetBackoff(),
        () => this.scheduler.scheduleRetry(),
      ),
    );
  }

  startListening(): void {
    this.vault.subscribe(event => {
      if (
        event.type === 'unlocked' ||
        (event.type === 'committed' && event.records.some(canEndPass))
      ) {
        this.scheduler.scheduleRun();
      }
    });
    this.scheduler.startListening();
    this.scheduler.scheduleRun();
  }

  countActivePasses(placeId: string): number {
    return listActivePasses(this.vault, this.services.clock.getTime()).filter(
      pass => pass.placeId === placeId,
    ).length;
  }

  /** Resolves the id of the pass once the store has confirmed its upload. */
  async createPass(request: PassRequest): Promise<string> {
    const { services, vault } = this;
    if (!(await services.network.isConnected())) {
      throw new PassRequestError('offline');
    }
    const store = await this.namespaces.openActiveStore();
    const { draft, blob } = buildPass(
      services,
      vault,
      store.namespace,
      request,
    );

    try {
      await this.reconciler.uploadPass(store, draft, blob);
      return draft.id;
    } finally {
      this.scheduler.scheduleRun();
    }
  }

  /** Durably queues the deletion of a pass's record, or throws. */
  revokePass(passId: string): void {
    updateGuestPass(this.vault, passId, { revoked: true });
    this.scheduler.scheduleRun();
  }

  /**
   * Resolves once the deletion of every existing pass is durably queued. It
   * needs neither the vault nor the network. Later passes get a new namespace.
   */
  async revokeAllPasses(): Promise<void> {
    await this.namespaces.revokeActiveNamespaces();
    this.scheduler.scheduleRun();
  }
}
