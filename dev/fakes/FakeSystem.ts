import type { FakeAppLifecycle } from './FakeAppLifecycle';
import type { FakeClock } from './FakeClock';
import type { FakeDisk } from './FakeDisk';
import type { FakeNetwork } from './FakeNetwork';
import type { FakePermissions } from './FakePermissions';

/** The parts of a fake phone on which its other fakes depend. */
export interface FakeSystem {
  appLifecycle: FakeAppLifecycle;
  clock: FakeClock;
  disk: FakeDisk;
  network: FakeNetwork;
  permissions: FakePermissions;
}
