import type { SyncResult } from '../../src/core/sync/syncStatus';
import type { VaultChanges } from '../../src/core/vault/resolveChanges';
import type { VaultRecord } from '../../src/models/record';
import { RemoteStoreError } from '../../src/services/RemoteStore';
import { getRuntime, type TestPhone } from '../support/createTestPhone';
import { interceptRequests } from '../support/interceptRequests';

const MAX_RETRY_DELAY_MS = 4000;

export interface UserWrite {
  record: VaultRecord;
  /** The revision that the device held when the user changed it. */
  previous: VaultRecord | undefined;
}

type RequestOutcome = 'delivered' | 'requestDropped' | 'responseDropped';

/** `nextTick` fires once every pending promise continuation has run. */
export function flushPromises() {
  return new Promise(resolve => process.nextTick(resolve));
}

/** A phone whose store requests stay in flight until a command settles them. */
export class SimulatedDevice {
  readonly writes: UserWrite[] = [];
  private readonly requests: ((outcome: RequestOutcome) => void)[] = [];

  constructor(readonly phone: TestPhone) {
    interceptRequests(phone, async ({ sendRequest }) => {
      const outcome = await new Promise(resolve => this.requests.push(resolve));
      const response = outcome !== 'requestDropped' && (await sendRequest());
      if (outcome !== 'delivered') {
        throw new RemoteStoreError('unreachable', `outcome=${outcome}`);
      }
      return response;
    });
  }

  get runtime() {
    return getRuntime(this.phone);
  }

  commitChanges(changes: VaultChanges) {
    const { vault } = this.runtime;
    const keys = [...(changes.saved ?? []), ...(changes.deleted ?? [])];
    const previousRevisions = keys.map(key => vault.getRevision(key));
    vault.commitChanges(changes);
    keys.forEach((key, index) =>
      this.writes.push({
        record: vault.getRevision(key)!,
        previous: previousRevisions[index],
      }),
    );
  }

  /** A request can also come from a process that has since crashed. */
  async settleRequest(operand: number, outcome: RequestOutcome) {
    const [resolve] = this.requests.splice(operand % this.requests.length, 1);
    resolve?.(outcome);
    await flushPromises();
  }

  async deliverAllRequests() {
    await flushPromises();
    while (this.requests.length > 0) {
      await this.settleRequest(0, 'delivered');
    }
  }

  /** Also lets an earlier run that awaits a retry finish. */
  async runSyncWithoutFaults() {
    let result: SyncResult | undefined;
    this.runtime.sync.runSync().then(runResult => (result = runResult));
    await this.deliverAllRequests();
    if (result === undefined) {
      jest.advanceTimersByTime(MAX_RETRY_DELAY_MS);
      await this.deliverAllRequests();
    }
    expect(result?.outcome).toBe('finished');
  }
}
