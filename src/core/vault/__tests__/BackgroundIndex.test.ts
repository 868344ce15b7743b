import { buildPin, buildPlace } from '../../../../test/support/buildPlace';
import {
  createUnlockedPhone,
  getRuntime,
  relaunchAndUnlock,
} from '../../../../test/support/createTestPhone';
import { updatePlace } from '../../places/updatePlace';

const CODE_CONTENT = { label: '', value: '4821' };

function createHomePhone(fields = {}) {
  return createUnlockedPhone({
    places: [buildPlace({ id: 'home', ...buildPin(0), ...fields })],
  });
}

async function readCodeContent(phone) {
  const entry = await getRuntime(phone).backgroundIndex.readEntry('home');
  return entry.codes[0].content;
}

it('is readable in a background launch', async () => {
  const phone = await createHomePhone();

  phone.appLifecycle.terminateProcess();
  phone.appLifecycle.startProcess();

  expect(await readCodeContent(phone)).toEqual(CODE_CONTENT);
});

it.each([{ reminderOn: false }, { isCodeShownOnArrival: false }])(
  'holds no code for a place with %j',
  async fields => {
    const phone = await createHomePhone(fields);

    expect(await readCodeContent(phone)).toBeNull();
  },
);

it('drops a place whose pin is removed', async () => {
  const { backgroundIndex, vault } = getRuntime(await createHomePhone());

  updatePlace(vault, 'home', { lat: null, lng: null });

  expect(await backgroundIndex.listEntries()).toEqual([]);
});

it('keeps its entry when a write fails', async () => {
  const phone = await createHomePhone();
  const { backgroundIndex, vault } = getRuntime(phone);
  phone.database.isDiskFull.setValue(true);

  expect(() => updatePlace(vault, 'home', { name: 'Elm Court' })).toThrow();

  expect(await backgroundIndex.listEntries()).toMatchObject([
    { name: 'Maple Court' },
  ]);
});

it('is rebuilt at unlock after its key is lost', async () => {
  const phone = await createHomePhone();
  await phone.keychain.deleteSecret('backgroundKey');

  await relaunchAndUnlock(phone);

  expect(await readCodeContent(phone)).toEqual(CODE_CONTENT);
});

it('is rebuilt at the unlock after a damaged row is read', async () => {
  const phone = await createHomePhone();
  phone.database.execute("UPDATE background_index SET blob = x'00'");
  await expect(readCodeContent(phone)).rejects.toThrow();

  await getRuntime(phone).vaultLock.unlockVault();

  expect(await readCodeContent(phone)).toEqual(CODE_CONTENT);
});
