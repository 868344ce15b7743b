import { screen } from '@testing-library/react-native';

import { buildPlace } from '../../../../test/support/buildPlace';
import {
  createTestPhone,
  createUnlockedPhone,
} from '../../../../test/support/createTestPhone';
import { renderApp } from '../../../../test/support/renderApp';
import {
  advanceTime,
  changePhoneState,
  pressButton,
} from '../../../../test/support/userActions';

async function createUsedPhone() {
  const phone = await createUnlockedPhone({ places: [buildPlace()] });
  phone.keychain.promptCount = 0;
  return phone;
}

describe('on first run', () => {
  it('waits for the user before it prompts', async () => {
    const phone = await createTestPhone();

    await renderApp(phone);

    expect(phone.keychain.promptCount).toBe(0);
  });

  it('opens the empty list after "Get started"', async () => {
    await renderApp(await createTestPhone());

    await pressButton('Get started');

    expect(screen.getByText('Add your first code')).toBeOnTheScreen();
  });

  it('tells a phone without a screen lock to set one', async () => {
    const phone = await createTestPhone();
    phone.keychain.authenticationMethod.setValue('none');

    await renderApp(phone);

    expect(screen.getByText('Set a screen lock first')).toBeOnTheScreen();
  });
});

it('prompts once by itself at a cold start', async () => {
  const phone = await createUsedPhone();

  await renderApp(phone);

  expect(screen.getByText('Maple Court')).toBeOnTheScreen();
  expect(phone.keychain.promptCount).toBe(1);
});

it('does not prompt again after a cancel', async () => {
  const phone = await createUsedPhone();
  phone.keychain.nextPromptResult.setValue('cancelled');

  await renderApp(phone);

  expect(screen.getByRole('button', { name: 'Unlock' })).toBeEnabled();
  expect(phone.keychain.promptCount).toBe(1);
});

it('stays unlocked when "active" arrives 3 s after the prompt', async () => {
  const phone = await createUsedPhone();
  await renderApp(phone);

  await changePhoneState(() => phone.appLifecycle.state.setValue('inactive'));
  await advanceTime(3000);
  await changePhoneState(() => phone.appLifecycle.state.setValue('active'));

  expect(screen.getByText('Maple Court')).toBeOnTheScreen();
  expect(phone.keychain.promptCount).toBe(1);
});

it('opens the codes after a fingerprint is enrolled', async () => {
  const phone = await createUsedPhone();
  phone.keychain.authenticationMethod.setValue('fingerprint');

  await renderApp(phone);
  await pressButton(/^Maple Court/);
  await pressButton('Reveal');

  expect(screen.getByLabelText('4 8 2 1')).toBeOnTheScreen();
});

it('offers the passcode when no biometrics are enrolled', async () => {
  const phone = await createUsedPhone();
  phone.keychain.authenticationMethod.setValue('passcode');
  phone.keychain.nextPromptResult.setValue('cancelled');

  await renderApp(phone);

  expect(
    screen.getByRole('button', { name: 'Unlock with passcode' }),
  ).toBeEnabled();
});

it.each([
  ['notRecognized', 'That didn’t match'],
  ['lockedOut', 'Too many tries'],
])('explains the prompt result %s', async (result, expectedTitle) => {
  const phone = await createUsedPhone();
  phone.keychain.nextPromptResult.setValue(result);

  await renderApp(phone);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it('refuses a database from a newer version without changing it', async () => {
  const phone = await createUsedPhone();
  phone.database.execute('PRAGMA user_version = 99');
  const expectedBytes = phone.database.flushFile();

  await renderApp(phone);

  expect(screen.getByText('Update Doorpin')).toBeOnTheScreen();
  expect(phone.database.flushFile()).toEqual(expectedBytes);
});

it('unlocks while the storage is full', async () => {
  const phone = await createUsedPhone();
  phone.database.isDiskFull.setValue(true);

  await renderApp(phone);

  expect(screen.getByText('Maple Court')).toBeOnTheScreen();
});
