import { screen } from '@testing-library/react-native';

import {
  editCode,
  listPasses,
  PASS_PLACE,
} from '../../../../test/support/guestPasses';
import { openShareScreen } from '../../../../test/support/passActions';
import { renderUnlockedApp } from '../../../../test/support/renderApp';
import {
  changePhoneState,
  pressButton,
  pressControl,
  suspendApp,
  typeText,
} from '../../../../test/support/userActions';

const PAST_EXPIRY = { expiresAt: '2027-01-01T00:00:00.000Z' };

async function renderShareScreen() {
  const phone = await renderUnlockedApp({ places: [PASS_PLACE] });
  await openShareScreen();
  return phone;
}

it('shares the first code for 1 day by default', async () => {
  const phone = await renderShareScreen();

  await pressButton('Create and share');

  expect(phone.shareSheet.lastMessage.getValue()).toMatch(
    /^Here’s your guest pass, valid until tomorrow at 9:41\. It opens in the Doorpin app\.\nhttps:\/\/pass\.doorpin\.example\/pass#[\w.-]{98}$/,
  );
  expect(screen.getByText('1 code · 1 day left')).toBeOnTheScreen();
});

it('creates a pass with the chosen codes, duration and label', async () => {
  const phone = await renderShareScreen();
  await pressControl('checkbox', 'Inner gate');
  await pressControl('radio', '30 days');
  await typeText('Label', ' Dog walker ');

  await pressButton('Create and share');

  expect(listPasses(phone)).toMatchObject([{ label: 'Dog walker' }]);
  expect(screen.getByText('2 codes · 30 days left')).toBeOnTheScreen();
});

it('creates a pass that ends with a custom date', async () => {
  const phone = await renderShareScreen();
  await pressControl('radio', 'Date');
  await pressButton('15 January 2027');
  await pressButton('Done');

  await pressButton('Create and share');

  expect(screen.getByText(/^Ends Fri,? 15 Jan at 23:59\./)).toBeOnTheScreen();
  expect(listPasses(phone)).toMatchObject([
    { expiresAt: '2027-01-16T00:00:00.000Z' },
  ]);
});

it('says when a code ends the pass early', async () => {
  const phone = await renderShareScreen();

  await changePhoneState(() =>
    editCode(phone, 'door', { expiresAt: '2027-01-08T12:00:00.000Z' }),
  );

  expect(
    screen.getByText(/^Ends today at 12:00, when a code in it expires/),
  ).toBeOnTheScreen();
});

it('does not offer an expired code', async () => {
  const phone = await renderShareScreen();

  await changePhoneState(() => editCode(phone, 'gate', PAST_EXPIRY));

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Street door');
});

it('explains that a place has only expired codes', async () => {
  const phone = await renderShareScreen();

  await changePhoneState(() => {
    editCode(phone, 'door', PAST_EXPIRY);
    editCode(phone, 'gate', PAST_EXPIRY);
  });

  expect(screen.getByText('No code to share')).toBeOnTheScreen();
});

it('requires a code', async () => {
  await renderShareScreen();
  await pressControl('checkbox', 'Street door');

  await pressButton('Create and share');

  expect(screen.getByText('Choose at least one code.')).toBeOnTheScreen();
});

it('refuses a label of 41 characters', async () => {
  const phone = await renderShareScreen();
  await typeText('Label', 'a'.repeat(41));

  await pressButton('Create and share');

  expect(screen.getByText('Use 40 characters or fewer.')).toBeOnTheScreen();
  expect(listPasses(phone)).toEqual([]);
});

it('keeps the form when the phone is offline', async () => {
  const phone = await renderShareScreen();
  await typeText('Label', 'Plumber');
  await changePhoneState(() => phone.network.isOnline.setValue(false));

  await pressButton('Create and share');

  expect(screen.getByText(/^You’re offline/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Plumber');
});

it('shares nothing when the upload fails', async () => {
  const phone = await renderShareScreen();
  phone.storeConnection.behavior.setValue('serverError');

  await pressButton('Create and share');

  expect(screen.getByText(/no pass was created/)).toBeOnTheScreen();
  expect(phone.shareSheet.lastMessage.getValue()).toBeNull();
});

it('keeps the form across a lock', async () => {
  const phone = await renderShareScreen();
  await typeText('Label', 'Plumber');

  await suspendApp(phone, 60_000);

  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Plumber');
  expect(screen.getByRole('checkbox', { name: 'Street door' })).toBeChecked();
});

it('reports that the share sheet failed to open', async () => {
  const phone = await renderShareScreen();
  jest.spyOn(phone.shareSheet, 'shareText').mockRejectedValueOnce(new Error());

  await pressButton('Create and share');

  expect(screen.getByText(/^Couldn’t open sharing/)).toBeOnTheScreen();
});

it('requires a prompt to create a pass after 60 seconds', async () => {
  const phone = await renderShareScreen();
  await changePhoneState(() => phone.clock.skipTime(61_000));
  phone.keychain.nextPromptResult.setValue('cancelled');

  await pressButton('Create and share');

  expect(listPasses(phone)).toEqual([]);
});

describe('an active pass', () => {
  async function renderPassDetails() {
    const phone = await renderShareScreen();
    await pressButton('Create and share');
    phone.shareSheet.lastMessage.setValue(null);
    await pressButton('Guest pass, 1 code · 1 day left');
    return phone;
  }

  it('can be shared again', async () => {
    const phone = await renderPassDetails();

    await pressButton('Share again');

    expect(phone.shareSheet.lastMessage.getValue()).toContain('/pass#');
  });

  it('requires a prompt to be shared again after 60 seconds', async () => {
    const phone = await renderPassDetails();
    await changePhoneState(() => phone.clock.skipTime(61_000));
    phone.keychain.nextPromptResult.setValue('cancelled');

    await pressButton('Share again');

    expect(phone.shareSheet.lastMessage.getValue()).toBeNull();
  });
});
