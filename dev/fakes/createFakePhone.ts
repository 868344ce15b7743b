import type { SqlJsStatic } from 'sql.js';

import packageJson from '../../package.json';
import { ValueStore } from '../../src/core/events/ValueStore';
import { startRuntime, type Runtime } from '../../src/core/Runtime';
import type {
  ShortcutsPayload,
  WidgetPayload,
} from '../../src/models/companionPayloads';
import type { Cryptography } from '../../src/services/Cryptography';
import type { Files } from '../../src/services/Files';
import type { Images } from '../../src/services/Images';
import type { Services } from '../../src/services/Services';
import { FakeAppIcon } from './FakeAppIcon';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeBackButton } from './FakeBackButton';
import { FakeBilling } from './FakeBilling';
import { FakeClipboard } from './FakeClipboard';
import { FakeClock } from './FakeClock';
import type { FakeCloud } from './FakeCloud';
import { FakeContacts } from './FakeContacts';
import { FakeDatabase } from './FakeDatabase';
import type { FakeDisk } from './FakeDisk';
import { FakeDisplay } from './FakeDisplay';
import { FakeGeocoder } from './FakeGeocoder';
import { FakeGeofencing } from './FakeGeofencing';
import { FakeHaptics } from './FakeHaptics';
import { FakeKeychain } from './FakeKeychain';
import { FakeKeyValueStorage } from './FakeKeyValueStorage';
import { FakeLinks } from './FakeLinks';
import { FakeLocale } from './FakeLocale';
import { FakeLocation } from './FakeLocation';
import { FakeNetwork } from './FakeNetwork';
import { FakeNotifications } from './FakeNotifications';
import { FakePayloadReceiver } from './FakePayloadReceiver';
import { FakePermissions } from './FakePermissions';
import { FakePushGateway } from './FakePushGateway';
import { FakeShareSheet } from './FakeShareSheet';
import { FakeStoreConnection } from './FakeStoreConnection';
import { FakeSyncedKeychain } from './FakeSyncedKeychain';
import type { FakeSystem } from './FakeSystem';
import { FakeWatch } from './FakeWatch';

export const FAKE_STORE_URL = 'https://pass.doorpin.example';

/** What differs between the browser and Node. */
interface FakePhoneHost {
  cloud: FakeCloud;
  cryptography: Cryptography;
  disk: FakeDisk;
  files: Files;
  images: Images;
  sqlJs: SqlJsStatic;
}

interface FakeServices extends FakeSystem {
  appIcon: FakeAppIcon;
  backButton: FakeBackButton;
  billing: FakeBilling;
  clipboard: FakeClipboard;
  contacts: FakeContacts;
  database: FakeDatabase;
  display: FakeDisplay;
  geocoder: FakeGeocoder;
  geofencing: FakeGeofencing;
  haptics: FakeHaptics;
  keychain: FakeKeychain;
  keyValueStorage: FakeKeyValueStorage;
  links: FakeLinks;
  locale: FakeLocale;
  location: FakeLocation;
  notifications: FakeNotifications;
  pushGateway: FakePushGateway;
  shareSheet: FakeShareSheet;
  shortcuts: FakePayloadReceiver<ShortcutsPayload>;
  storeConnection: FakeStoreConnection;
  syncedKeychain: FakeSyncedKeychain;
  watch: FakeWatch;
  widget: FakePayloadReceiver<WidgetPayload>;
}

/** A phone with the app installed. `runtime` is null while no process runs. */
export type FakePhone = FakeServices &
  Omit<Services, keyof FakeServices | 'views'> & {
    runtime: ValueStore<Runtime | null>;
  };

export function createFakeSystem(disk: FakeDisk): FakeSystem {
  const appLifecycle = new FakeAppLifecycle();
  return {
    appLifecycle,
    clock: new FakeClock(disk, appLifecycle),
    disk,
    network: new FakeNetwork(disk, appLifecycle),
    permissions: new FakePermissions(disk, appLifecycle),
  };
}

export function createFakePhone(host: FakePhoneHost): FakePhone {
  const { cloud, cryptography, disk, files, images, sqlJs } = host;
  const system = createFakeSystem(disk);
  const location = new FakeLocation(system);
  const storeConnection = new FakeStoreConnection(system, cloud, cryptography);

  const phone: FakePhone = {
    ...system,
    appIcon: new FakeAppIcon(system),
    backButton: new FakeBackButton(system),
    billing: new FakeBilling(system),
    clipboard: new FakeClipboard(system),
    config: {
      platform: 'ios',
      version: packageJson.version,
      storeUrl: FAKE_STORE_URL,
    },
    contacts: new FakeContacts(system),
    createRemoteStore: token => storeConnection.createRemoteStore(token),
    cryptography,
    database: new FakeDatabase(disk, sqlJs),
    display: new FakeDisplay(),
    files,
    geocoder: new FakeGeocoder(system),
    geofencing: new FakeGeofencing(system, location),
    haptics: new FakeHaptics(),
    images,
    keychain: new FakeKeychain(disk, system.appLifecycle),
    keyValueStorage: new FakeKeyValueStorage(disk),
    links: new FakeLinks(system),
    locale: new FakeLocale(),
    location,
    notifications: new FakeNotifications(system),
    pushGateway: new FakePushGateway(),
    runtime: new ValueStore<Runtime | null>(null),
    shareSheet: new FakeShareSheet(),
    shortcuts: new FakePayloadReceiver(system, 'shortcuts'),
    storeConnection,
    syncedKeychain: new FakeSyncedKeychain(system, cloud),
    watch: new FakeWatch(system),
    widget: new FakePayloadReceiver(system, 'widget'),
  };

  phone.appLifecycle.isRunning.subscribe(isRunning => {
    // A terminated process must not write through tasks that were in flight.
    phone.runtime.getValue()?.vaultLock.lockVault();
    phone.runtime.setValue(isRunning ? startRuntime(phone) : null);
  });
  return phone;
}
