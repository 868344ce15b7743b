import initSqlJs from 'sql.js';

import { createFakePhone } from '../../dev/fakes/createFakePhone';
import { InMemoryCloud } from '../../dev/fakes/FakeCloud';
import { FakeDisk } from '../../dev/fakes/FakeDisk';
import { FakeFiles } from '../../dev/fakes/FakeFiles';
import { FakeImages } from '../../dev/fakes/FakeImages';
import { nodeCryptography } from '../../dev/fakes/nodeCryptography';
import { seedPlaces, type PlaceSeed } from '../../dev/sampleData/seedPlaces';

const sqlJsPromise = initSqlJs();

export type TestPhone = Awaited<ReturnType<typeof createTestPhone>>;

export interface PhoneSetup {
  places?: PlaceSeed[];
  isPlus?: boolean;
  hasReminderPermissions?: boolean;
  /** Pass another phone's `cloud` to share its record store. */
  cloud?: InMemoryCloud;
}

/** Creates a phone with a fresh install whose process is not running. */
export async function createTestPhone(cloud = new InMemoryCloud()) {
  const files = new FakeFiles();
  const images = new FakeImages();
  const phone = createFakePhone({
    cloud,
    cryptography: nodeCryptography,
    disk: new FakeDisk(),
    files,
    images,
    sqlJs: await sqlJsPromise,
  });
  return Object.assign(phone, { cloud, files, images });
}

export function getRuntime(phone: TestPhone) {
  const runtime = phone.runtime.getValue();
  if (runtime === null) {
    throw new Error('Missing runtime: the process is not running');
  }
  return runtime;
}

/** Starts a new process and unlocks its vault, with no screen mounted. */
export async function relaunchAndUnlock(phone: TestPhone) {
  phone.appLifecycle.relaunchApp();
  const runtime = getRuntime(phone);
  await runtime.settings.waitUntilLoaded();
  await runtime.vaultLock.unlockVault();
  return runtime;
}

/** Creates a phone whose vault is unlocked, with no screen mounted. */
export async function createUnlockedPhone(setup: PhoneSetup = {}) {
  const { places = [], isPlus = false, hasReminderPermissions, cloud } = setup;
  const phone = await createTestPhone(cloud);
  phone.billing.isOwned.setValue(isPlus);
  if (hasReminderPermissions) {
    phone.permissions.grantReminderPermissions();
  }
  const { settings, vault } = await relaunchAndUnlock(phone);
  await settings.updateSettings({ isPlus });
  seedPlaces(vault, places, phone.clock.getTime());
  return phone;
}
