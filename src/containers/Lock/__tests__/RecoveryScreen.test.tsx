import { screen } from '@testing-library/react-native';

import { buildPlace } from '../../../../test/support/buildPlace';
import { createUnlockedPhone } from '../../../../test/support/createTestPhone';
import { renderApp } from '../../../../test/support/renderApp';
import { pressButton } from '../../../../test/support/userActions';

async function renderAppWithoutKeys() {
  const places = ['Maple Court', 'Studio 4B', 'Gym'].map(name =>
    buildPlace({ name }),
  );
  const phone = await createUnlockedPhone({ places });
  const originalKeys = phone.keychain.items.getValue();
  const originalBytes = phone.database.flushFile();
  phone.keychain.items.setValue({});
  await renderApp(phone);
  return { phone, originalKeys, originalBytes };
}

async function confirmStartOver() {
  await pressButton('Start over');
  await pressButton('Start over');
}

it('appears instead of an empty list when the key is missing', async () => {
  await renderAppWithoutKeys();

  expect(screen.getByText('Can’t open your codes')).toBeOnTheScreen();
});

it('leaves the ciphertext untouched', async () => {
  const { phone, originalBytes } = await renderAppWithoutKeys();

  await pressButton('Try again');

  expect(phone.database.flushFile()).toEqual(originalBytes);
});

it('writes no new key', async () => {
  const { phone } = await renderAppWithoutKeys();

  await pressButton('Try again');

  expect(phone.keychain.items.getValue()).toEqual({});
});

it('opens the list when the second key read succeeds', async () => {
  const { phone, originalKeys } = await renderAppWithoutKeys();
  phone.keychain.items.setValue(originalKeys);

  await pressButton('Try again');

  expect(screen.getByText('Studio 4B')).toBeOnTheScreen();
});

describe('Start over', () => {
  it('opens an empty list', async () => {
    await renderAppWithoutKeys();

    await confirmStartOver();

    expect(screen.getByText('Add your first code')).toBeOnTheScreen();
  });

  it('moves the old database aside', async () => {
    const { phone, originalBytes } = await renderAppWithoutKeys();

    await confirmStartOver();

    expect(phone.database.archivedFiles.getValue()).toEqual([originalBytes]);
  });

  it('does not overwrite the key of the old database', async () => {
    const { phone, originalKeys } = await renderAppWithoutKeys();
    phone.keychain.items.setValue(originalKeys);

    await confirmStartOver();

    expect(phone.keychain.items.getValue()).toMatchObject({
      'masterKey.1': originalKeys['masterKey.1'],
      'masterKey.2': { protection: 'userPresence' },
    });
  });
});

describe('with a corrupt database file', () => {
  async function renderAppWithCorruptFile() {
    const phone = await createUnlockedPhone({ places: [buildPlace()] });
    // Overwrites every page after the first, which holds the schema.
    phone.database.replaceFile(phone.database.flushFile().fill(1, 4096));
    await renderApp(phone);
  }

  it('says that the data is damaged', async () => {
    await renderAppWithCorruptFile();

    expect(screen.getByText(/on this phone is damaged/)).toBeOnTheScreen();
  });

  it('opens an empty list after Start over', async () => {
    await renderAppWithCorruptFile();

    await confirmStartOver();

    expect(screen.getByText('Add your first code')).toBeOnTheScreen();
  });
});
