import { nodeCryptography } from '../../../../dev/fakes/nodeCryptography';
import { createWebDavStore } from '../createWebDavStore';

const store = createWebDavStore(
  { storeUrl: 'https://store.example', cryptography: nodeCryptography },
  'token',
);
const RECORD_NAME = `${store.namespace}.id`;
const fetchMock = jest.fn();

beforeEach(() => {
  globalThis.fetch = fetchMock.mockReset();
});

it('reads a record without the cache and without its access token', async () => {
  fetchMock.mockResolvedValue(new Response('a'));

  await store.get(RECORD_NAME);

  expect(fetchMock).toHaveBeenCalledWith(
    `https://store.example/records/${store.namespace}/id`,
    expect.objectContaining({
      headers: { 'Cache-Control': 'no-cache, no-store' },
    }),
  );
});

it.each([
  [403, 'refused'],
  [404, 'refused'],
  [408, 'unreachable'],
  [429, 'unreachable'],
  [507, 'unreachable'],
])('reports status %i of a write as %s', async (status, reason) => {
  fetchMock.mockResolvedValue(new Response('', { status }));

  await expect(store.put(RECORD_NAME, Uint8Array.of(7))).rejects.toMatchObject({
    reason,
  });
});

it('reports a network error as unreachable', async () => {
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));

  await expect(store.delete(RECORD_NAME)).rejects.toMatchObject({
    reason: 'unreachable',
  });
});

it('does not read a web page as an empty listing', async () => {
  fetchMock.mockResolvedValue(new Response('<html>Sign in to Wi-Fi</html>'));

  await expect(store.list(null)).rejects.toMatchObject({
    reason: 'unreachable',
  });
});

it.each([
  { options: undefined, expectedMs: 10_000 },
  { options: { timeoutMs: 120_000 }, expectedMs: 120_000 },
])('aborts a request after $expectedMs ms', async ({ options, expectedMs }) => {
  fetchMock.mockImplementation(
    (_url, { signal }) =>
      new Promise((_resolve, reject) =>
        signal.addEventListener('abort', reject),
      ),
  );
  const onError = jest.fn();
  store.get(RECORD_NAME, options).catch(onError);
  await jest.advanceTimersByTimeAsync(expectedMs - 1);
  expect(onError).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);

  expect(onError).toHaveBeenCalledWith(
    expect.objectContaining({ reason: 'unreachable' }),
  );
});
