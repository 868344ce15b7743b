import { randomUUID } from 'node:crypto';

import type { RemoteStoreFactory } from '../../src/services/RemoteStore';

const BYTES = Uint8Array.of(0, 255, 13, 10, 128);
const MAX_BYTE_COUNT = 3_145_728;
const REFUSAL = { reason: 'refused' };

/** Declares the tests that every `RemoteStore` implementation must pass. */
export function describeRemoteStoreContract(
  createRemoteStore: RemoteStoreFactory,
) {
  function createClient() {
    const store = createRemoteStore(randomUUID());
    return { store, recordName: `${store.namespace}.Ab_9-z` };
  }

  async function createClientWithRecord() {
    const client = createClient();
    await client.store.put(client.recordName, BYTES);
    return client;
  }

  describe('an owner', () => {
    it('has the namespace that its Authorization header hashes to', () => {
      expect(createRemoteStore('token').namespace).toBe(
        'b22ac30e61f624d5d9ecfaec62edc932',
      );
    });

    it('gets the bytes that it put', async () => {
      const { store, recordName } = await createClientWithRecord();

      expect(await store.get(recordName)).toEqual(BYTES);
    });

    it('stores only the range of a byte view', async () => {
      const { store, recordName } = createClient();

      await store.put(recordName, BYTES.subarray(1, 3));

      expect(await store.get(recordName)).toEqual(Uint8Array.of(255, 13));
    });

    it('replaces a record', async () => {
      const { store, recordName } = await createClientWithRecord();

      await store.put(recordName, Uint8Array.of(7));

      expect(await store.get(recordName)).toEqual(Uint8Array.of(7));
    });

    it('gets null for a deleted record', async () => {
      const { store, recordName } = await createClientWithRecord();

      await store.delete(recordName);

      expect(await store.get(recordName)).toBeNull();
    });

    it('deletes a missing record without an error', async () => {
      const { store, recordName } = createClient();

      await expect(store.delete(recordName)).resolves.toBeUndefined();
    });

    it('lists nothing in an unused namespace', async () => {
      expect(await createClient().store.list(null)).toEqual([]);
    });

    it('lists only its own records', async () => {
      await createClientWithRecord();
      const { store, recordName } = await createClientWithRecord();

      expect(await store.list(null)).toEqual([
        { recordName, updatedAt: expect.any(Number) },
      ]);
    });

    it('lists a numeric id unchanged', async () => {
      const { store } = createClient();
      const recordName = `${store.namespace}.0070`;

      await store.put(recordName, BYTES);

      expect(await store.list(null)).toMatchObject([{ recordName }]);
    });

    it.each([
      { offsetMs: 0, expectedCount: 1 },
      { offsetMs: 1, expectedCount: 0 },
    ])(
      'lists $expectedCount records since $offsetMs ms after the write',
      async ({ offsetMs, expectedCount }) => {
        const { store } = await createClientWithRecord();
        const [{ updatedAt }] = await store.list(null);

        expect(await store.list(updatedAt + offsetMs)).toHaveLength(
          expectedCount,
        );
      },
    );

    it('stores a record of the maximum size', async () => {
      const { store, recordName } = createClient();

      await store.put(recordName, new Uint8Array(MAX_BYTE_COUNT));

      expect((await store.get(recordName))?.length).toBe(MAX_BYTE_COUNT);
    });

    it('is refused a larger record', async () => {
      const { store, recordName } = createClient();

      await expect(
        store.put(recordName, new Uint8Array(MAX_BYTE_COUNT + 1)),
      ).rejects.toMatchObject(REFUSAL);
    });

    it.each(['', 'a/b', 'a.html', 'a b', 'a?b', 'é', 'a'.repeat(101)])(
      'is refused the id "%s"',
      async id => {
        const { store } = createClient();

        await expect(
          store.put(`${store.namespace}.${id}`, BYTES),
        ).rejects.toMatchObject(REFUSAL);
      },
    );
  });

  describe('a guest', () => {
    it('gets a record whose name it knows', async () => {
      const { recordName } = await createClientWithRecord();

      expect(await createClient().store.get(recordName)).toEqual(BYTES);
    });

    it('is refused a write', async () => {
      const { store, recordName } = await createClientWithRecord();

      await expect(
        createClient().store.put(recordName, Uint8Array.of(7)),
      ).rejects.toMatchObject(REFUSAL);
      expect(await store.get(recordName)).toEqual(BYTES);
    });

    it('is refused a delete', async () => {
      const { store, recordName } = await createClientWithRecord();

      await expect(
        createClient().store.delete(recordName),
      ).rejects.toMatchObject(REFUSAL);
      expect(await store.get(recordName)).toEqual(BYTES);
    });
  });

  it('loses no record when 50 clients write one namespace concurrently', async () => {
    const accessToken = randomUUID();
    const reader = createRemoteStore(accessToken);
    const indexes = Array.from({ length: 50 }, (_, index) => index);

    await Promise.all(
      indexes.map(index =>
        createRemoteStore(accessToken).put(
          `${reader.namespace}.${index}`,
          Uint8Array.of(index),
        ),
      ),
    );

    const records = await Promise.all(
      indexes.map(index => reader.get(`${reader.namespace}.${index}`)),
    );
    expect(records).toEqual(indexes.map(index => Uint8Array.of(index)));
    expect(await reader.list(null)).toHaveLength(50);
  });
}
