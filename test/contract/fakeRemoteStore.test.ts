import { createFakeSystem } from '../../dev/fakes/createFakePhone';
import { InMemoryCloud } from '../../dev/fakes/FakeCloud';
import { FakeDisk } from '../../dev/fakes/FakeDisk';
import { FakeStoreConnection } from '../../dev/fakes/FakeStoreConnection';
import { nodeCryptography } from '../../dev/fakes/nodeCryptography';
import { describeRemoteStoreContract } from './describeRemoteStoreContract';

const connection = new FakeStoreConnection(
  createFakeSystem(new FakeDisk()),
  new InMemoryCloud(),
  nodeCryptography,
);

describeRemoteStoreContract(accessToken =>
  connection.createRemoteStore(accessToken),
);
