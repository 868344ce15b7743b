import { describeRemoteStoreContract } from '../contract/describeRemoteStoreContract';
import { startNginx, type NginxServer } from './startNginx';

let server: NginxServer;

beforeAll(async () => {
  server = await startNginx();
});

afterAll(() => server.stopServer());

describeRemoteStoreContract(accessToken =>
  server.createRemoteStore(accessToken),
);
