import { createTestPhone } from '../../../../test/support/createTestPhone';
import { KeychainError } from '../../../services/Keychain';
import { BackgroundKey } from '../BackgroundKey';

const UNAVAILABLE_ERROR = new KeychainError('unavailable');

/** Loads or creates the key as a new process does. */
async function loadKeyHash(phone) {
  const backgroundKey = new BackgroundKey(phone);
  await backgroundKey.loadOrCreateKey();
  return backgroundKey.computeHash();
}

it('is not replaced after one failed read', async () => {
  const phone = await createTestPhone();
  const originalHash = await loadKeyHash(phone);

  jest
    .spyOn(phone.keychain, 'readSecret')
    .mockRejectedValueOnce(UNAVAILABLE_ERROR);

  expect(await loadKeyHash(phone)).toBe(originalHash);
});

it('is replaced when it stays unreadable', async () => {
  const phone = await createTestPhone();
  const originalHash = await loadKeyHash(phone);

  jest.spyOn(phone.keychain, 'readSecret').mockRejectedValue(UNAVAILABLE_ERROR);

  expect(await loadKeyHash(phone)).not.toBe(originalHash);
});

it('is stored at the next unlock after failed writes', async () => {
  const phone = await createTestPhone();
  const backgroundKey = new BackgroundKey(phone);
  const writeSecret = jest
    .spyOn(phone.keychain, 'writeSecret')
    .mockRejectedValue(UNAVAILABLE_ERROR);
  await backgroundKey.loadOrCreateKey();
  writeSecret.mockRestore();

  await backgroundKey.loadOrCreateKey();

  expect(await loadKeyHash(phone)).toBe(backgroundKey.computeHash());
});

it('is not read back by a load during its deletion', async () => {
  const phone = await createTestPhone();
  const backgroundKey = new BackgroundKey(phone);
  await backgroundKey.loadOrCreateKey();
  jest
    .spyOn(phone.keychain, 'deleteSecret')
    .mockImplementation(() => backgroundKey.loadKey());

  await backgroundKey.deleteKey();

  expect(() => backgroundKey.computeHash()).toThrow(
    'backgroundKey is unavailable',
  );
});
