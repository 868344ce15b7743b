import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { startNginx, type NginxServer } from './startNginx';

const GUEST_HEADERS = { Authorization: 'Bearer guest' };

let server: NginxServer;

beforeEach(async () => {
  server = await startNginx();
});

afterEach(() => server.stopServer());

async function createRecord() {
  const accessToken = randomUUID();
  const store = server.createRemoteStore(accessToken);
  await store.put(`${store.namespace}.id`, Uint8Array.of(7));
  return {
    store,
    namespacePath: `/records/${store.namespace}/`,
    ownerHeaders: { Authorization: `Bearer ${accessToken}` },
  };
}

async function sendRequest(method: string, path: string, headers = {}) {
  const response = await fetch(server.storeUrl + path, { method, headers });
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    body: await response.text(),
  };
}

/** Calls `runTask` with each index below `count`, 10 at a time. */
async function runInBatches(
  count: number,
  runTask: (index: number) => Promise<unknown>,
) {
  for (let start = 0; start < count; start += 10) {
    await Promise.all(
      Array.from({ length: 10 }, (_, offset) => runTask(start + offset)),
    );
  }
}

describe('a namespace', () => {
  it('is listed for its owner as a compressed multistatus', async () => {
    const { namespacePath, ownerHeaders } = await createRecord();

    expect(
      await sendRequest('PROPFIND', namespacePath, {
        ...ownerHeaders,
        Depth: '1',
      }),
    ).toMatchObject({
      body: expect.stringContaining(`${namespacePath}id`),
      headers: { 'content-encoding': 'gzip' },
    });
  });

  it.each([
    { client: 'a guest', headers: GUEST_HEADERS },
    { client: 'a client without a token', headers: {} },
  ])('is not listed for $client', async ({ headers }) => {
    const { namespacePath } = await createRecord();

    const { status } = await sendRequest('PROPFIND', namespacePath, headers);

    expect(status).toBe(403);
  });

  it.each(['GET', 'DELETE', 'MOVE'])('refuses %s', async method => {
    const { namespacePath, ownerHeaders } = await createRecord();

    const { status } = await sendRequest(method, namespacePath, ownerHeaders);

    expect(status).toBe(403);
  });

  it('cannot be discovered by listing its parent', async () => {
    const { ownerHeaders } = await createRecord();

    const { status } = await sendRequest('PROPFIND', '/records/', ownerHeaders);

    expect(status).toBe(403);
  });
});

it('serves a record as opaque bytes that are never cached', async () => {
  const { namespacePath } = await createRecord();

  const { headers } = await sendRequest('GET', `${namespacePath}id`);

  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'content-type': 'application/octet-stream',
    'x-content-type-options': 'nosniff',
  });
});

it.each([
  ['/.well-known/apple-app-site-association', 'application/json'],
  ['/.well-known/assetlinks.json', 'application/json'],
  ['/pass', 'text/html'],
  ['/pass%23fragment', 'text/html'],
  ['/pass.css', 'text/css'],
  ['/pass.js', 'text/javascript'],
])('serves %s as %s', async (path, contentType) => {
  expect(await sendRequest('GET', path)).toMatchObject({
    status: 200,
    headers: { 'content-type': contentType },
  });
});

it('logs neither a successful nor a failed request', async () => {
  const { store } = await createRecord();

  await store.get(`${store.namespace}.missing`);

  expect(await readFile(join(server.directory, 'access.log'), 'utf8')).toBe('');
  expect(server.getErrorLog()).toBe('');
});

it('admits a first sync of 6,000 records', async () => {
  const store = server.createRemoteStore(randomUUID());

  await runInBatches(6000, index =>
    store.put(`${store.namespace}.${index}`, Uint8Array.of(7)),
  );

  expect(await store.list(null)).toHaveLength(6000);
});

it('answers a client over the rate limit with a retryable error', async () => {
  const { store } = await createRecord();

  await expect(
    runInBatches(20_000, () => store.get(`${store.namespace}.id`)),
  ).rejects.toThrow('reason=unreachable, method=GET, status=429');
});
