import * as KeychainLibrary from 'react-native-keychain';

import { keychain } from '../keychain/keychain';

jest.mock('react-native-keychain', () => ({
  ...jest.requireActual(
    '../../../node_modules/react-native-keychain/src/enums',
  ),
  getGenericPassword: jest.fn(),
  getSupportedBiometryType: jest.fn(),
  isPasscodeAuthAvailable: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const library = KeychainLibrary as unknown as Record<string, jest.Mock>;

const SECRET = Uint8Array.of(1, 2, 3);
const GATED_ITEM = {
  name: 'masterKey.1',
  protection: 'userPresence',
  promptTitle: 'Unlock',
} as const;
const BACKGROUND_ITEM = {
  name: 'backgroundKey',
  protection: 'afterFirstUnlock',
} as const;

beforeEach(() => {
  library.isPasscodeAuthAvailable.mockResolvedValue(true);
  library.resetGenericPassword.mockReset();
  library.setGenericPassword
    .mockReset()
    .mockResolvedValue({ storage: 'keychain' });
});

it('writes a gated item as device-only, behind biometry or passcode', async () => {
  await keychain.writeSecret(GATED_ITEM, SECRET);

  expect(library.setGenericPassword).toHaveBeenCalledWith(
    'masterKey.1',
    'AQID',
    {
      service: 'masterKey.1',
      accessControl: 'BiometryAnyOrDevicePasscode',
      accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
      storage: 'KeystoreAESGCM',
      authenticationPrompt: { title: 'Unlock' },
    },
  );
});

it('writes a background item as device-only, without a prompt', async () => {
  await keychain.writeSecret(BACKGROUND_ITEM, SECRET);

  expect(library.setGenericPassword.mock.calls[0][2]).toStrictEqual({
    service: 'backgroundKey',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('refuses a gated write without a screen lock', async () => {
  library.isPasscodeAuthAvailable.mockResolvedValue(false);

  await expect(keychain.writeSecret(GATED_ITEM, SECRET)).rejects.toThrow(
    'reason=unavailable',
  );
  expect(library.setGenericPassword).not.toHaveBeenCalled();
});

it('replaces a gated item whose keystore key is invalidated', async () => {
  library.setGenericPassword.mockRejectedValue({ code: 'E_AUTH_INVALIDATED' });
  library.resetGenericPassword.mockImplementation(async () => {
    library.setGenericPassword.mockResolvedValue({ storage: 'KeystoreAESGCM' });
  });

  await keychain.writeSecret(GATED_ITEM, SECRET);

  expect(library.resetGenericPassword).toHaveBeenCalledWith({
    service: 'masterKey.1',
  });
});

it('rejects a gated write that Android stored without a gate', async () => {
  library.setGenericPassword.mockResolvedValue({
    storage: 'KeystoreAESGCM_NoAuth',
  });

  await expect(keychain.writeSecret(GATED_ITEM, SECRET)).rejects.toThrow(
    'reason=unavailable',
  );
});

it.each([
  [{ password: 'AQID' }, SECRET],
  [false, null],
])('converts the read result %j', async (credentials, expected) => {
  library.getGenericPassword.mockResolvedValue(credentials);

  expect(await keychain.readSecret(GATED_ITEM)).toEqual(expected);
});

it.each([
  ['E_AUTH_CANCELED', 'cancelled'],
  ['E_AUTH_INTERACTION_NOT_ALLOWED', 'cancelled'],
  ['E_BIOMETRIC_TIMEOUT', 'cancelled'],
  ['E_AUTH_ERROR', 'notRecognized'],
  ['E_BIOMETRIC_LOCKOUT', 'lockedOut'],
  ['E_BIOMETRIC_LOCKOUT_PERMANENT', 'lockedOut'],
  ['E_AUTH_INVALIDATED', 'unavailable'],
  ['E_INTERNAL_ERROR', 'unavailable'],
])('maps %s from a prompt to %s', async (code, reason) => {
  library.getGenericPassword.mockRejectedValue({ code });

  await expect(keychain.readSecret(GATED_ITEM)).rejects.toMatchObject({
    reason,
  });
});

it('reports a background item as unavailable before first unlock', async () => {
  library.getGenericPassword.mockRejectedValue({
    code: 'E_AUTH_INTERACTION_NOT_ALLOWED',
  });

  await expect(keychain.readSecret(BACKGROUND_ITEM)).rejects.toThrow(
    'reason=unavailable',
  );
});

it.each([
  ['times out a background read', BACKGROUND_ITEM, 1],
  ['does not time out a prompt', GATED_ITEM, 0],
])('%s after 10 seconds', async (_title, item, expectedCallCount) => {
  library.getGenericPassword.mockReturnValue(new Promise(() => {}));
  const handleRejection = jest.fn();
  keychain.readSecret(item).catch(handleRejection);

  await jest.advanceTimersByTimeAsync(10_000);

  expect(handleRejection).toHaveBeenCalledTimes(expectedCallCount);
});

it.each([
  ['face', true, 'FaceID'],
  ['fingerprint', true, 'TouchID'],
  ['fingerprint', true, 'Fingerprint'],
  ['passcode', true, null],
  ['none', false, null],
])(
  'reports %s for hasPasscode=%s and biometryType=%s',
  async (expected, hasPasscode, biometryType) => {
    library.isPasscodeAuthAvailable.mockResolvedValue(hasPasscode);
    library.getSupportedBiometryType.mockResolvedValue(biometryType);

    expect(await keychain.getAuthenticationMethod()).toBe(expected);
  },
);
