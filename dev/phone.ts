// The entry point of debug builds, which need no store account and no server.
// The fakes keep purchases and uploaded records until the app restarts.

import '../src/native/polyfills';
import '../global.css';

import { createNativeServices } from '../src/native/createNativeServices';
import { startApp } from '../src/native/startApp';
import { createFakeSystem, FAKE_STORE_URL } from './fakes/createFakePhone';
import { FakeBilling } from './fakes/FakeBilling';
import { InMemoryCloud } from './fakes/FakeCloud';
import { FakeDisk } from './fakes/FakeDisk';
import { FakePushGateway } from './fakes/FakePushGateway';
import { FakeStoreConnection } from './fakes/FakeStoreConnection';

const services = createNativeServices();
const fakeSystem = createFakeSystem(new FakeDisk());
const storeConnection = new FakeStoreConnection(
  fakeSystem,
  new InMemoryCloud(),
  services.cryptography,
);
fakeSystem.appLifecycle.moveToForeground();

startApp({
  ...services,
  billing: new FakeBilling(fakeSystem),
  config: { ...services.config, storeUrl: FAKE_STORE_URL },
  createRemoteStore: token => storeConnection.createRemoteStore(token),
  pushGateway: new FakePushGateway(),
});
