import { FakeDisk } from '../../../../dev/fakes/FakeDisk';
import { FakeKeyValueStorage } from '../../../../dev/fakes/FakeKeyValueStorage';
import { SettingsStore } from '../SettingsStore';

async function createStorage(json: string) {
  const storage = new FakeKeyValueStorage(new FakeDisk());
  await storage.setItem('settings', json);
  return storage;
}

it('loads the stored settings when the first read fails', async () => {
  const storage = await createStorage('{"tintId":6}');
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
  const settings = new SettingsStore(storage);

  await settings.waitUntilLoaded();

  expect(settings.getValue().tintId).toBe(6);
});

it('keeps its value when a write fails', async () => {
  const storage = await createStorage('{"tintId":6}');
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('I/O error'));
  const settings = new SettingsStore(storage);

  await expect(settings.updateSettings({ tintId: 2 })).rejects.toThrow(
    'I/O error',
  );

  expect(settings.getValue().tintId).toBe(6);
});

it('replaces invalid JSON on update', async () => {
  const settings = new SettingsStore(await createStorage('{"tintId":'));

  await settings.updateSettings({ tintId: 2 });

  expect(settings.getValue().tintId).toBe(2);
});
