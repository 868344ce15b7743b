import { base64 } from '@scure/base';
import {
  ACCESSIBLE,
  getGenericPassword,
  setGenericPassword,
  type SetOptions,
} from 'react-native-keychain';

import type { SyncedKeychain } from '../../services/SyncedKeychain';
import { requireModule } from '../requireModule';
import NativeBlockStoreAndroid from '../specs/NativeBlockStoreAndroid';
import NativeCloudAccountIOS from '../specs/NativeCloudAccountIOS';

const SECRET_NAME = 'syncSecret';

/** An item with access control or a device-only class cannot synchronize. */
const ICLOUD_OPTIONS: SetOptions = {
  service: SECRET_NAME,
  accessible: ACCESSIBLE.WHEN_UNLOCKED,
  cloudSync: true,
};

export function createICloudKeychain(): SyncedKeychain {
  const account = requireModule(NativeCloudAccountIOS, 'NativeCloudAccountIOS');
  return {
    isCloudAvailable: () => account.isSignedIn(),

    async readSyncSecret() {
      const credentials = await getGenericPassword(ICLOUD_OPTIONS);
      return credentials ? base64.decode(credentials.password) : null;
    },

    async writeSyncSecret(secret) {
      const password = base64.encode(secret);
      await setGenericPassword(SECRET_NAME, password, ICLOUD_OPTIONS);
    },
  };
}

export function createBlockStoreKeychain(): SyncedKeychain {
  const blockStore = requireModule(
    NativeBlockStoreAndroid,
    'NativeBlockStoreAndroid',
  );
  return {
    isCloudAvailable: () => blockStore.isEndToEndEncryptionAvailable(),

    async readSyncSecret() {
      const value = await blockStore.readValue(SECRET_NAME);
      return value ? base64.decode(value) : null;
    },

    writeSyncSecret: secret =>
      blockStore.writeValue(SECRET_NAME, base64.encode(secret)),
  };
}
