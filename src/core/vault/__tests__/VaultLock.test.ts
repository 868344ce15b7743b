import { buildPlace } from '../../../../test/support/buildPlace';
import {
  createTestPhone,
  createUnlockedPhone,
  getRuntime,
} from '../../../../test/support/createTestPhone';
import {
  createMonitoringPhone,
  listRegionIds,
} from '../../../../test/support/reminderActions';
import { runPendingTasks } from '../../../../test/support/runPendingTasks';
import { KeychainError } from '../../../services/Keychain';

async function launchNewPhone() {
  const phone = await createTestPhone();
  phone.appLifecycle.moveToForeground();
  await runPendingTasks();
  return { phone, ...getRuntime(phone) };
}

async function createLockedVault() {
  const phone = await createUnlockedPhone({ places: [buildPlace()] });
  getRuntime(phone).vaultLock.lockVault();
  return { phone, ...getRuntime(phone) };
}

/** Makes each read of `itemName` resolve 1 s late. */
function delayKeychainRead({ keychain }, itemName: string) {
  const readSecret = keychain.readSecret.bind(keychain);
  keychain.readSecret = async item => {
    const secret = await readSecret(item);
    if (item.name === itemName) {
      await new Promise(resolve => setTimeout(resolve, 1000));
    }
    return secret;
  };
}

it('prompts once for concurrent first unlocks', async () => {
  const { phone, vaultLock } = await launchNewPhone();

  await Promise.all([vaultLock.unlockVault(), vaultLock.unlockVault()]);

  expect(phone.keychain.promptCount).toBe(1);
});

it('does not report a lost key when the first key cannot be written', async () => {
  const { phone, vaultLock } = await launchNewPhone();

  jest
    .spyOn(phone.keychain, 'writeSecret')
    .mockRejectedValue(new KeychainError('unavailable'));

  await expect(vaultLock.unlockVault()).rejects.toThrow(
    'masterKey creation failed',
  );
});

it('reports a lost key when the key decrypts no record', async () => {
  const { phone, vaultLock } = await createLockedVault();
  const otherPhone = await createUnlockedPhone();

  phone.keychain.items.setValue(otherPhone.keychain.items.getValue());

  await expect(vaultLock.unlockVault()).rejects.toMatchObject({
    reason: 'unavailable',
  });
});

it('stays locked when a lock follows the prompt of a pending unlock', async () => {
  const { phone, vault, vaultLock } = await launchNewPhone();
  delayKeychainRead(phone, 'backgroundKey');
  const unlock = vaultLock.unlockVault();
  await runPendingTasks();

  vaultLock.lockVault();
  await Promise.allSettled([unlock, jest.advanceTimersByTimeAsync(1000)]);

  expect(vault.isUnlocked()).toBe(false);
});

it('unlocks when the prompt succeeds after a lock', async () => {
  const { phone, vault, vaultLock } = await createLockedVault();
  delayKeychainRead(phone, 'masterKey.1');
  const unlock = vaultLock.unlockVault();
  await runPendingTasks();

  vaultLock.lockVault();
  await Promise.all([unlock, jest.advanceTimersByTimeAsync(1000)]);

  expect(vault.isUnlocked()).toBe(true);
});

it('is locked after a cancelled second unlock', async () => {
  const { phone, vault, vaultLock } = await createLockedVault();
  await vaultLock.unlockVault();
  phone.keychain.nextPromptResult.setValue('cancelled');

  await expect(vaultLock.unlockVault()).rejects.toThrow('reason=cancelled');

  expect(vault.isUnlocked()).toBe(false);
});

it('does not open the next database with the key of a pending unlock', async () => {
  const { phone, vault, vaultLock } = await createLockedVault();
  delayKeychainRead(phone, 'masterKey.1');

  await Promise.all([
    vaultLock.unlockVault(),
    vaultLock.archiveVault(),
    jest.advanceTimersByTimeAsync(1000),
  ]);

  expect(vault.isUnlocked()).toBe(false);
});

describe('deleteVault', () => {
  it('refuses a concurrent unlock', async () => {
    const { vaultLock } = await createLockedVault();

    vaultLock.deleteVault();

    await expect(vaultLock.unlockVault()).rejects.toThrow('reason=cancelled');
  });

  it('deletes masterKey when the deletion of backgroundKey fails', async () => {
    const { phone, vaultLock } = await createLockedVault();
    jest
      .spyOn(phone.keychain, 'deleteSecret')
      .mockRejectedValueOnce(new KeychainError('unavailable'));

    await vaultLock.deleteVault();

    expect(Object.keys(phone.keychain.items.getValue())).toEqual([
      'backgroundKey',
    ]);
  });

  it('removes the regions when it fails after the current file is deleted', async () => {
    const phone = await createMonitoringPhone();
    expect(listRegionIds(phone)).toEqual(['home']);
    jest.spyOn(phone.database, 'deleteFiles').mockImplementation(async () => {
      phone.database.replaceFile(null);
      throw new Error('I/O error');
    });

    await expect(getRuntime(phone).vaultLock.deleteVault()).rejects.toThrow();
    await runPendingTasks();

    expect(listRegionIds(phone)).toEqual([]);
  });
});
