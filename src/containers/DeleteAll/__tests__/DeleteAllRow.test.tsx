import { screen } from '@testing-library/react-native';

import { buildPlace } from '../../../../test/support/buildPlace';
import {
  createUnlockedPhone,
  type TestPhone,
} from '../../../../test/support/createTestPhone';
import { failRequests } from '../../../../test/support/interceptRequests';
import { renderApp } from '../../../../test/support/renderApp';
import {
  createSyncedPair,
  listCodesByPlace,
  syncPhones,
} from '../../../../test/support/syncPhones';
import {
  pressButton,
  pressControl,
} from '../../../../test/support/userActions';

const CODES = { 'Maple Court': ['4821'] };

async function openDeleteAll(phone: TestPhone) {
  await renderApp(phone);
  await pressControl('tab', 'Settings');
  await pressButton('Delete all data');
}

describe('with sync off', () => {
  let phone: TestPhone;

  beforeEach(async () => {
    phone = await createUnlockedPhone({ places: [buildPlace()] });
    await openDeleteAll(phone);
  });

  it('returns to the first run after confirmation', async () => {
    await pressButton('Delete everything');
    await pressButton('Get started');

    expect(screen.getByText('Add your first code')).toBeOnTheScreen();
  });

  it('keeps the data when the user declines', async () => {
    await pressButton('Keep my data');

    expect(listCodesByPlace(phone)).toEqual(CODES);
  });

  it('keeps the data when the prompt fails', async () => {
    phone.keychain.nextPromptResult.setValue('notRecognized');

    await pressButton('Delete everything');

    expect(listCodesByPlace(phone)).toEqual(CODES);
  });
});

describe('with sync on', () => {
  let phone: TestPhone;
  let otherPhone: TestPhone;

  beforeEach(async () => {
    [phone, otherPhone] = await createSyncedPair([buildPlace()]);
    await openDeleteAll(phone);
  });

  it('leaves the other phone as it is for "This phone only"', async () => {
    await pressButton(/^This phone only/);
    await pressButton('Delete from this phone');
    await syncPhones(otherPhone);

    expect(screen.getByText('Get started')).toBeOnTheScreen();
    expect(listCodesByPlace(otherPhone)).toEqual(CODES);
  });

  it('empties the other phone for "Every device"', async () => {
    await pressButton(/^Every device/);
    await pressButton('Delete from every device');
    await syncPhones(otherPhone);

    expect(screen.getByText('Get started')).toBeOnTheScreen();
    expect(listCodesByPlace(otherPhone)).toEqual({});
  });

  it('explains that "Every device" cannot start without the store', async () => {
    phone.storeConnection.behavior.setValue('serverError');

    await pressButton(/^Every device/);
    await pressButton('Delete from every device');

    expect(screen.getByText('Deletion didn’t start')).toBeOnTheScreen();
  });

  it('explains that "Every device" did not reach the other devices', async () => {
    failRequests(phone, 'refused', ({ method }) => method === 'put');

    await pressButton(/^Every device/);
    await pressButton('Delete from every device');

    expect(screen.getByText('Not deleted everywhere yet')).toBeOnTheScreen();
  });
});
