import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import QuickCrypto from 'react-native-quick-crypto';

import type { Services } from '../services/Services';
import { appLifecycle } from './appLifecycle';
import { backButton } from './backButton';
import { billing } from './billing';
import { clipboard } from './clipboard';
import { clock } from './clock';
import { shortcuts, watch, widget } from './companions';
import { config } from './config';
import { contacts } from './contacts';
import { createCryptography } from './createCryptography';
import { createNetwork } from './createNetwork';
import { display } from './display';
import { files } from './files/files';
import { geocoder } from './geocoder';
import { BackgroundGeofencing } from './geofencing/BackgroundGeofencing';
import { haptics } from './haptics';
import { encodeJpeg } from './images/encodeJpeg';
import { pickImages } from './images/pickImages';
import { keychain } from './keychain/keychain';
import {
  createBlockStoreKeychain,
  createICloudKeychain,
} from './keychain/syncedKeychain';
import { locale } from './locale';
import { location } from './location';
import { NotifeeNotifications } from './notifications/NotifeeNotifications';
import { createPermissions } from './permissions/createPermissions';
import { shareSheet } from './shareSheet';
import NativeAppIcon from './specs/NativeAppIcon';
import { SqliteDatabase } from './SqliteDatabase';
import { SystemLinks } from './SystemLinks';
import { AndroidDatePicker } from './views/AndroidDatePicker';
import { CameraView } from './views/CameraView';
import { IosDatePicker } from './views/IosDatePicker';
import { MapView } from './views/MapView';
import { createWebDavStore } from './webdav/createWebDavStore';

/** Exposes the adapters that `startApp` connects to the app's lifecycle. */
export interface NativeServices extends Services {
  geofencing: BackgroundGeofencing;
  links: SystemLinks;
  notifications: NotifeeNotifications;
}

/** Call once per process, at module scope. It never prompts. */
export function createNativeServices(): NativeServices {
  const isIos = config.platform === 'ios';
  const cryptography = createCryptography(QuickCrypto);
  const keyValueStorage = createAsyncStorage('doorpin');
  const permissions = createPermissions(keyValueStorage);

  return {
    appIcon: NativeAppIcon,
    appLifecycle,
    backButton,
    billing,
    clipboard,
    clock,
    config,
    contacts,
    createRemoteStore: accessToken =>
      createWebDavStore(
        { storeUrl: config.storeUrl, cryptography },
        accessToken,
      ),
    cryptography,
    database: new SqliteDatabase(),
    display,
    files,
    geocoder,
    geofencing: new BackgroundGeofencing(permissions),
    haptics,
    images: { pickImages, encodeJpeg },
    keychain,
    keyValueStorage,
    links: new SystemLinks(),
    locale,
    location,
    network: createNetwork(),
    notifications: new NotifeeNotifications(),
    permissions,
    shareSheet,
    shortcuts,
    syncedKeychain: isIos ? createICloudKeychain() : createBlockStoreKeychain(),
    views: {
      MapView,
      CameraView,
      DatePicker: isIos ? IosDatePicker : AndroidDatePicker,
    },
    watch,
    widget,
  };
}
