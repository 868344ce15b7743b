import { screen } from '@testing-library/react-native';

import { buildPlace } from '../../../../test/support/buildPlace';
import {
  createUnlockedPhone,
  getRuntime,
  type PhoneSetup,
  type TestPhone,
} from '../../../../test/support/createTestPhone';
import {
  renderApp,
  renderUnlockedApp,
} from '../../../../test/support/renderApp';
import {
  changePhoneState,
  flushUpdates,
  pressButton,
  pressControl,
} from '../../../../test/support/userActions';
import {
  patchGoldenHeader,
  readGoldenFile,
} from '../../../core/backup/__tests__/goldenBackup';
import { deletePlace } from '../../../core/places/deletePlace';
import {
  chooseFile,
  lockAppDuringPicker,
  openGoldenBackup,
} from './backupActions';

async function openRestoreFromSettings() {
  await pressControl('tab', 'Settings');
  await pressButton(/^Backup,/);
  await pressButton('Restore a backup');
}

async function renderRestore(setup?: PhoneSetup) {
  const phone = await renderUnlockedApp(setup);
  await openRestoreFromSettings();
  return phone;
}

async function renderKeyLossRestore() {
  const phone = await createUnlockedPhone({ places: [buildPlace()] });
  await phone.keychain.deleteSecret('masterKey.1');
  await renderApp(phone);
  await pressButton('Restore a backup');
  return phone;
}

async function restoreGoldenBackup(phone: TestPhone) {
  await openGoldenBackup(phone);
  await pressButton('Restore 1 place');
}

function getRestoredRow() {
  return screen.getByRole('button', { name: /^Björkvägen 5,/ });
}

describe('RestoreScreen', () => {
  it('restores when the picker outlasts the auto-lock', async () => {
    const phone = await renderRestore();
    lockAppDuringPicker(phone);

    await restoreGoldenBackup(phone);

    expect(getRestoredRow()).toBeOnTheScreen();
  });

  it('has nothing to restore the second time', async () => {
    const phone = await renderRestore();
    await restoreGoldenBackup(phone);

    await openRestoreFromSettings();
    await openGoldenBackup(phone);

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  it('lists a place deleted since the backup unchecked', async () => {
    const phone = await renderRestore();
    await restoreGoldenBackup(phone);
    await changePhoneState(() =>
      deletePlace(getRuntime(phone).vault, 'kT3vQ9xLRm2ZpW7aYc0Ns'),
    );

    await openRestoreFromSettings();
    await openGoldenBackup(phone);

    expect(
      screen.getByRole('checkbox', { name: /^Björkvägen 5/ }),
    ).not.toBeChecked();
  });

  it('opens Upgrade above the free limit and keeps the preview', async () => {
    const phone = await renderRestore({
      places: [buildPlace(), buildPlace(), buildPlace()],
    });

    await restoreGoldenBackup(phone);
    await pressButton('Close');

    expect(getRuntime(phone).vault.listRecords('code')).toHaveLength(3);
    expect(
      screen.getByRole('checkbox', { name: /^Björkvägen 5/ }),
    ).toBeChecked();
  });

  it.each([
    [/^It isn’t a Doorpin backup/, Uint8Array.of(1, 2, 3)],
    [/^The backup is incomplete/, readGoldenFile().slice(0, 500)],
    [/^A newer version of Doorpin/, patchGoldenHeader(8, 2)],
    [/^It asks for encryption settings/, patchGoldenHeader(16, 2 ** 30)],
  ])('shows %s before it asks for a passphrase', async (message, bytes) => {
    await chooseFile(await renderRestore(), bytes);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe('KeyLossRestoreScreen', () => {
  it('archives the old database, revokes its passes and restores', async () => {
    const phone = await renderKeyLossRestore();
    const revokeAllPasses = jest.spyOn(
      getRuntime(phone).passes,
      'revokeAllPasses',
    );
    await restoreGoldenBackup(phone);

    await pressButton('Restore');

    expect(await phone.database.countArchivedFiles()).toBe(1);
    expect(revokeAllPasses).toHaveBeenCalledTimes(1);
    expect(getRestoredRow()).toBeOnTheScreen();
  });

  it('changes nothing for a wrong passphrase', async () => {
    const phone = await renderKeyLossRestore();

    await openGoldenBackup(phone, 'another passphrase');

    expect(screen.getByText(/^That passphrase doesn’t open/)).toBeOnTheScreen();
    expect(await phone.database.countArchivedFiles()).toBe(0);
  });

  it('restores at the next unlock after a cancelled prompt', async () => {
    const phone = await renderKeyLossRestore();
    await restoreGoldenBackup(phone);
    phone.keychain.nextPromptResult.setValue('cancelled');

    await pressButton('Restore');
    await pressButton('Get started');
    await flushUpdates();

    expect(getRestoredRow()).toBeOnTheScreen();
  });
});
