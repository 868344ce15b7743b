import { ERROR_CODE } from 'react-native-keychain';

import {
  KeychainError,
  type KeychainErrorReason,
  type KeychainItem,
} from '../../services/Keychain';

/** Failures of the prompt, after which the key is still intact. */
const PROMPT_FAILURE_REASONS: Partial<Record<string, KeychainErrorReason>> = {
  [ERROR_CODE.AUTH_CANCELED]: 'cancelled',
  [ERROR_CODE.AUTH_INTERACTION_NOT_ALLOWED]: 'cancelled',
  [ERROR_CODE.BIOMETRIC_TIMEOUT]: 'cancelled',
  [ERROR_CODE.AUTH_ERROR]: 'notRecognized',
  [ERROR_CODE.BIOMETRIC_TEMPORARILY_UNAVAILABLE]: 'notRecognized',
  [ERROR_CODE.BIOMETRIC_VENDOR_ERROR]: 'notRecognized',
  [ERROR_CODE.BIOMETRIC_LOCKOUT]: 'lockedOut',
  [ERROR_CODE.BIOMETRIC_LOCKOUT_PERMANENT]: 'lockedOut',
};

export function convertKeychainError(
  { code = '' }: { code?: string },
  { protection }: KeychainItem,
): KeychainError {
  const promptFailureReason =
    protection === 'userPresence' ? PROMPT_FAILURE_REASONS[code] : undefined;
  return new KeychainError(promptFailureReason ?? 'unavailable');
}
