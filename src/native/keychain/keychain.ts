import { base64 } from '@scure/base';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  BIOMETRY_TYPE,
  getGenericPassword,
  getSupportedBiometryType,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
  type SetOptions,
} from 'react-native-keychain';

import { SECOND_MS } from '../../constants/durations';
import {
  KeychainError,
  type Keychain,
  type KeychainItem,
} from '../../services/Keychain';
import { rejectAfterTimeout } from '../rejectAfterTimeout';
import { convertKeychainError } from './convertKeychainError';

/** An open prompt blocks every other read until the user answers it. */
const UNPROMPTED_READ_TIMEOUT_MS = 10 * SECOND_MS;

function buildOptions(item: KeychainItem): SetOptions {
  if (item.protection === 'afterFirstUnlock') {
    return {
      service: item.name,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    };
  }
  return {
    service: item.name,
    accessControl: ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
    accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM,
    authenticationPrompt: { title: item.promptTitle },
  };
}

async function readItem(item: KeychainItem): Promise<Uint8Array | null> {
  const request = getGenericPassword(buildOptions(item));
  const credentials = await (item.protection === 'userPresence'
    ? request
    : rejectAfterTimeout(request, UNPROMPTED_READ_TIMEOUT_MS));
  return credentials ? base64.decode(credentials.password) : null;
}

async function prepareGatedWrite(service: string): Promise<void> {
  if (!(await isPasscodeAuthAvailable())) {
    throw new KeychainError('unavailable');
  }
  // Android reuses the item's keystore key, even after the removal of the
  // screen lock has invalidated that key.
  await resetGenericPassword({ service });
}

async function writeItem(
  item: KeychainItem,
  secret: Uint8Array,
): Promise<void> {
  if (item.protection === 'userPresence') {
    await prepareGatedWrite(item.name);
  }
  const options = buildOptions(item);
  const result = await setGenericPassword(
    item.name,
    base64.encode(secret),
    options,
  );
  // iOS always reports `keychain`; Android reports the cipher that it used.
  if (!result || ![options.storage, 'keychain'].includes(result.storage)) {
    throw new KeychainError('unavailable');
  }
}

export const keychain: Keychain = {
  async getAuthenticationMethod() {
    if (!(await isPasscodeAuthAvailable())) {
      return 'none';
    }
    const biometryType = await getSupportedBiometryType();
    if (!biometryType) {
      return 'passcode';
    }
    const isFingerprint =
      biometryType === BIOMETRY_TYPE.TOUCH_ID ||
      biometryType === BIOMETRY_TYPE.FINGERPRINT;
    return isFingerprint ? 'fingerprint' : 'face';
  },

  readSecret: item =>
    readItem(item).catch(error => {
      throw convertKeychainError(error, item);
    }),

  writeSecret: (item, secret) =>
    writeItem(item, secret).catch(error => {
      throw convertKeychainError(error, item);
    }),

  async deleteSecret(name) {
    try {
      await resetGenericPassword({ service: name });
    } catch {
      throw new KeychainError('unavailable');
    }
  },
};
