import type { Services } from '../../services/Services';
import type { CoreState } from '../CoreState';
import { RunScheduler, type SchedulerServices } from '../events/RunScheduler';
import { ValueStore } from '../events/ValueStore';
import type { VaultEvent } from '../vault/Vault';
import type { RevisionKey } from './remoteId';
import { SyncQueue } from './SyncQueue';
import { SyncSession, type SessionServices } from './SyncSession';
import {
  IDLE_ACTIVITY,
  type SyncActivity,
  type SyncProgress,
  type SyncResult,
} from './syncStatus';

/** Lets the screen transition that follows a save finish first. */
const CHANGE_DELAY_MS = 300;

type EngineServices = SchedulerServices &
  SessionServices &
  Pick<Services, 'keyValueStorage' | 'pushGateway'>;

/** Syncs places, codes and photos while the vault is unlocked and sync is on. */
export class SyncEngine {
  readonly activity = new ValueStore<SyncActivity>(IDLE_ACTIVITY);
  readonly queue: SyncQueue;
  private readonly scheduler: RunScheduler;
  private session: SyncSession | null = null;
  /** Null while sync is off. */
  private secretHash: string | null = null;

  constructor(
    private readonly services: EngineServices,
    private readonly state: Pick<CoreState, 'settings' | 'vault'>,
  ) {
    this.queue = new SyncQueue(services.keyValueStorage);
    this.scheduler = new RunScheduler(services, () => this.runSync());
  }

  startListening(): void {
    const { settings, vault } = this.state;
    settings.subscribe(() => this.applySettings());
    vault.subscribe(event => this.handleVaultEvent(event));
    vault.onPhotoReadFailure(photoId => this.schedulePhotoRepair(photoId));
    this.services.pushGateway?.onMessage(() => this.scheduler.scheduleRun());
    this.scheduler.startListening();
    this.applySettings();
  }

  /** Resolves the result of a run that starts after this call. Never rejects. */
  async runSync(): Promise<SyncResult> {
    const { session } = this;
    return session === null
      ? { outcome: 'cancelled' }
      : session.enqueueRun(() => this.executeRun(session));
  }

  /** Cancels the current run, and schedules a new one if sync can run. */
  restartSession(): void {
    this.session?.cancelRuns();
    this.session = null;
    this.scheduler.resetBackoff();
    this.activity.setValue(IDLE_ACTIVITY);
    if (this.secretHash !== null && this.state.vault.isUnlocked()) {
      this.session = new SyncSession(
        this.services,
        this.state.vault,
        this.secretHash,
      );
      // A message only makes a run start sooner, so sync works without any.
      this.services.pushGateway?.register().catch(() => undefined);
      this.scheduler.scheduleRun();
    }
  }

  /** Makes the next run treat `revisions` as superseded without reading them. */
  discardRevisions(revisions: RevisionKey[]): void {
    this.session?.planner.markAsMerged(revisions);
  }

  private applySettings(): void {
    const { isPlus, syncOn, syncSecretHash } = this.state.settings.getValue();
    const secretHash = isPlus && syncOn ? syncSecretHash : null;
    if (secretHash === this.secretHash) {
      return;
    }
    this.secretHash = secretHash;
    this.restartSession();
    if (secretHash === null) {
      this.queue.removeAllIds();
    }
  }

  private handleVaultEvent(event: VaultEvent): void {
    if (this.secretHash === null) {
      return;
    }
    if (event.type !== 'committed') {
      this.restartSession();
    } else if (event.source === 'user' && event.placeIds.length > 0) {
      this.queue.addIds(event.placeIds);
      this.scheduler.scheduleRun(CHANGE_DELAY_MS);
    }
  }

  private schedulePhotoRepair(photoId: string): void {
    const photo = this.state.vault.getRecord('photo', photoId);
    // A run reads the photos that it uploads, so a repeat must not start a run.
    if (photo && this.session?.planner.markAsDamaged(photo)) {
      this.scheduler.scheduleRun();
    }
  }

  private async executeRun(session: SyncSession): Promise<SyncResult> {
    const sequenceNumber = this.queue.getSequenceNumber();
    this.scheduler.cancelScheduledRun();
    this.publishProgress(session, { transferCount: 0, percent: 0 });

    const result = await session.syncRecords({
      isInitialSync: this.state.settings.getValue().lastSyncAt === null,
      onProgress: progress => this.publishProgress(session, progress),
    });
    if (result.outcome === 'finished' && !session.isCancelled()) {
      await Promise.all([
        this.queue.removeIdsThrough(sequenceNumber),
        this.saveSyncTime(),
      ]);
    }
    if (session.isCancelled()) {
      return { outcome: 'cancelled' };
    }
    this.publishResult(result);
    return result;
  }

  private saveSyncTime(): Promise<void> {
    const lastSyncAt = new Date(this.services.clock.getTime()).toISOString();
    // The records are synced even if the time cannot be stored.
    return this.state.settings
      .updateSettings({ lastSyncAt })
      .catch(() => undefined);
  }

  private publishProgress(session: SyncSession, progress: SyncProgress): void {
    const activity = this.activity.getValue();
    const hasChanged =
      progress.percent !== activity.progress?.percent ||
      progress.transferCount !== activity.progress.transferCount;
    if (hasChanged && !session.isCancelled()) {
      this.activity.setValue({ ...activity, progress });
    }
  }

  private publishResult(result: SyncResult): void {
    const failure = result.outcome === 'failed' ? result.failure : null;
    const report = result.outcome === 'finished' ? result.report : null;
    this.activity.setValue({ progress: null, failure, report });
    if (failure === 'unreachable') {
      this.scheduler.scheduleRetry();
    } else {
      this.scheduler.resetBackoff();
    }
  }
}
