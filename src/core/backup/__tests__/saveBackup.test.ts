import fc from 'fast-check';

import { nodeCryptography } from '../../../../dev/fakes/nodeCryptography';
import { buildPlace } from '../../../../test/support/buildPlace';
import {
  createUnlockedPhone,
  getRuntime,
  relaunchAndUnlock,
  type TestPhone,
} from '../../../../test/support/createTestPhone';
import { CATEGORIES } from '../../../models/place';
import { decodeUtf8 } from '../../encoding/utf8';
import type { Vault } from '../../vault/Vault';
import { decryptBackup } from '../backupFile';
import { planRestore, selectDefaultKeys } from '../planRestore';
import { restoreBackup } from '../restoreBackup';
import { saveBackup } from '../saveBackup';

const OPTIONS = { passphrase: 'correct horse battery' };
const JPEG = Uint8Array.of(255, 216, 255, 217);

/** Replaces scrypt, which backupFile.test.ts covers, with a fast function. */
const cryptography = {
  ...nodeCryptography,
  deriveScryptKey: async (passphrase: Uint8Array) =>
    nodeCryptography.computeSha256(passphrase),
};

function savePhoneBackup(phone: TestPhone, options = {}) {
  return saveBackup({ ...phone, cryptography }, getRuntime(phone), {
    ...OPTIONS,
    ...options,
  });
}

function buildTextArbitrary(maxLength: number) {
  return fc
    .string({ unit: 'binary', maxLength: maxLength / 2 })
    .map(text => text.trim());
}

const placeArbitrary = fc.record({
  name: buildTextArbitrary(60).filter(Boolean),
  category: fc.constantFrom(...CATEGORIES),
  lat: fc.option(fc.double({ min: 0, max: 90, noNaN: true })),
  lng: fc.option(fc.double({ min: -180, max: -1, noNaN: true })),
  radiusM: fc.integer({ min: 50, max: 500 }),
  reminderOn: fc.boolean(),
  tags: fc.array(buildTextArbitrary(30).filter(Boolean)),
  notes: buildTextArbitrary(500),
  photos: fc.array(fc.uint8Array(), { maxLength: 3 }),
  codes: fc.array(
    fc.record({
      label: buildTextArbitrary(30),
      value: fc.oneof(
        fc.constant('0070'),
        buildTextArbitrary(64).filter(Boolean),
      ),
      expiresAt: fc.constantFrom(null, '2027-03-28T09:00:00.000Z'),
    }),
  ),
});

function readVaultContent(vault: Vault) {
  return vault.listRecords('place').map(place => ({
    place,
    codes: vault.listCodes(place.id),
    photos: vault.listPhotos(place.id).map(photo => ({
      photo,
      image: vault.readPhotoBytes(photo.id, 'image'),
      thumbnail: vault.readPhotoBytes(photo.id, 'thumbnail'),
    })),
  }));
}

describe('saveBackup', () => {
  it('preserves any vault through a backup and a restore', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(placeArbitrary), async places => {
        const source = await createUnlockedPhone({ places });
        const target = await createUnlockedPhone();

        await savePhoneBackup(source);
        const backup = await decryptBackup(
          cryptography,
          source.files.savedFiles[0].bytes,
          OPTIONS,
        );
        const items = planRestore(getRuntime(target).vault, backup);
        restoreBackup(getRuntime(target), backup, selectDefaultKeys(items));

        const { vault } = await relaunchAndUnlock(target);
        expect(readVaultContent(vault)).toEqual(
          readVaultContent(getRuntime(source).vault),
        );
      }),
      { seed: 7, numRuns: 40 },
    );
  });

  it('saves a dated file with no plaintext', async () => {
    const phone = await createUnlockedPhone({ places: [buildPlace()] });

    await savePhoneBackup(phone);

    const [{ name, bytes }] = phone.files.savedFiles;
    expect(name).toBe('backup-2027-01-08.doorpin');
    expect(decodeUtf8(bytes)).toMatch(/DOORPIN/);
    expect(decodeUtf8(bytes)).not.toMatch(/Maple|4821/);
  });

  it.each([
    [false, '2027-01-08T09:41:00.000Z'],
    [true, null],
  ])(
    'with isSaveCancelled=%s leaves lastBackupAt=%s',
    async (isSaveCancelled, expected) => {
      const phone = await createUnlockedPhone({ places: [buildPlace()] });
      phone.files.isSaveCancelled = isSaveCancelled;

      await savePhoneBackup(phone);

      expect(getRuntime(phone).settings.getValue().lastBackupAt).toBe(expected);
    },
  );

  it('waits for the unlock instead of saving an empty backup', async () => {
    const phone = await createUnlockedPhone({ places: [buildPlace()] });
    getRuntime(phone).vaultLock.lockVault();

    const result = savePhoneBackup(phone);
    await getRuntime(phone).vaultLock.unlockVault();

    expect(await result).toMatchObject({ counts: { place: 1, code: 1 } });
  });

  it('omits and counts an unreadable photo', async () => {
    const phone = await createUnlockedPhone({
      places: [buildPlace({ photos: [JPEG] })],
    });
    phone.database.execute('DELETE FROM photo_data');

    expect(await savePhoneBackup(phone)).toEqual({
      counts: { place: 1, code: 1, photo: 0 },
      omittedCount: 1,
    });
  });

  it('omits a photo that a sync added to a deleted place', async () => {
    const phone = await createUnlockedPhone({
      places: [buildPlace({ codes: [], photos: [JPEG] })],
    });
    const { vault } = getRuntime(phone);
    vault.commitChanges({ deleted: vault.listRecords('place') });

    expect(await savePhoneBackup(phone)).toEqual({
      counts: { place: 0, code: 0, photo: 0 },
      omittedCount: 0,
    });
  });

  it.each([
    { type: 'code', omittedCount: 1 },
    { type: 'receivedPass', omittedCount: 0 },
  ])(
    'reports omittedCount=$omittedCount for a damaged $type',
    async ({ type, omittedCount }) => {
      const phone = await createUnlockedPhone({ places: [buildPlace()] });
      phone.database.execute("INSERT INTO records VALUES (?, 'id', x'00')", [
        type,
      ]);
      await relaunchAndUnlock(phone);

      expect(await savePhoneBackup(phone)).toMatchObject({ omittedCount });
    },
  );

  it('omits and counts a record that a restore would reject', async () => {
    const phone = await createUnlockedPhone({
      places: [buildPlace({ radiusM: 5 })],
    });

    expect(await savePhoneBackup(phone)).toEqual({
      counts: { place: 0, code: 1, photo: 0 },
      omittedCount: 1,
    });
  });
});
