import { createCoreState } from '../../src/core/CoreState';
import type { FakePhone } from '../fakes/createFakePhone';
import { buildSamplePlaces } from './samplePlaces';
import { seedPlaces } from './seedPlaces';

/** Gives a phone sample places, Plus and the reminder permissions. */
export async function installSampleData(phone: FakePhone): Promise<void> {
  const { settings, vault, vaultLock } = createCoreState(phone);
  const now = phone.clock.getTime();

  phone.appLifecycle.state.setValue('active');
  await vaultLock.unlockVault();
  seedPlaces(vault, buildSamplePlaces(now), now);
  await settings.updateSettings({
    isPlus: true,
    lastBackupAt: new Date(phone.clock.getTime()).toISOString(),
  });
  phone.billing.isOwned.setValue(true);
  phone.permissions.grantReminderPermissions();
}
