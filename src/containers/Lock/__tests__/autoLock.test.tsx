import { screen } from '@testing-library/react-native';

import { buildPlace } from '../../../../test/support/buildPlace';
import { renderUnlockedApp } from '../../../../test/support/renderApp';
import {
  changePhoneState,
  openPlace,
  pressButton,
  suspendApp,
} from '../../../../test/support/userActions';

/** The next automatic prompt is cancelled, so that a lock stays visible. */
async function renderAppWithCancelledPrompt() {
  const phone = await renderUnlockedApp({
    places: [buildPlace({ id: 'home', tags: ['family'] })],
  });
  phone.keychain.nextPromptResult.setValue('cancelled');
  return phone;
}

function queryButton(name: string) {
  return screen.queryByRole('button', { name });
}

it('locks after 30 s in the background', async () => {
  const phone = await renderAppWithCancelledPrompt();

  await suspendApp(phone, 30_000);

  expect(queryButton('Unlock')).toBeOnTheScreen();
});

it('stays unlocked after 29 s in the background', async () => {
  const phone = await renderAppWithCancelledPrompt();

  await suspendApp(phone, 29_000);

  expect(queryButton('Unlock')).not.toBeOnTheScreen();
});

it('does not restart the timeout on a repeated background event', async () => {
  const phone = await renderAppWithCancelledPrompt();
  await changePhoneState(() => phone.appLifecycle.moveToBackground());
  await changePhoneState(() => phone.clock.skipTime(20_000));

  await suspendApp(phone, 10_000);

  expect(queryButton('Unlock')).toBeOnTheScreen();
});

it('locks when the clock moved backwards in the background', async () => {
  const phone = await renderAppWithCancelledPrompt();
  await changePhoneState(() => phone.appLifecycle.moveToBackground());

  phone.clock.setTime(Date.parse('2027-01-08T09:00:00Z'));
  await changePhoneState(() => phone.appLifecycle.moveToForeground());

  expect(queryButton('Unlock')).toBeOnTheScreen();
});

it('does not lock while the app is only inactive', async () => {
  const phone = await renderAppWithCancelledPrompt();

  await changePhoneState(() => phone.appLifecycle.state.setValue('inactive'));
  await changePhoneState(() => phone.clock.skipTime(120_000));
  await changePhoneState(() => phone.appLifecycle.moveToForeground());

  expect(queryButton('Unlock')).not.toBeOnTheScreen();
});

it('leaves no control of a screen or sheet accessible while locked', async () => {
  const phone = await renderAppWithCancelledPrompt();
  await pressButton('Filter by tag');

  await suspendApp(phone, 30_000);

  expect(screen.getAllByRole('button')).toEqual([queryButton('Unlock')]);
});

it('returns to the same screen after unlock', async () => {
  const phone = await renderAppWithCancelledPrompt();
  await openPlace('Maple Court');
  await suspendApp(phone, 30_000);

  await pressButton('Unlock');

  expect(queryButton('Guest pass')).toBeOnTheScreen();
});

it('holds a link until unlock', async () => {
  const phone = await renderAppWithCancelledPrompt();
  await suspendApp(phone, 30_000);
  await changePhoneState(() => phone.links.openUrl('doorpin://place/home'));
  expect(queryButton('Guest pass')).not.toBeOnTheScreen();

  await pressButton('Unlock');

  expect(queryButton('Guest pass')).toBeOnTheScreen();
});
