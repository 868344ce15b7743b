import { screen } from '@testing-library/react-native';

import { buildPlace } from '../../../../test/support/buildPlace';
import { renderUnlockedApp } from '../../../../test/support/renderApp';
import {
  changePhoneState,
  pressButton,
  pressControl,
} from '../../../../test/support/userActions';

const SHORTCUTS_SWITCH_NAME = /^Open places by voice/;
const WATCH_SWITCH_NAME = /^Show codes on watch/;

async function renderCompanionsScreen() {
  const phone = await renderUnlockedApp({ places: [buildPlace()] });
  await pressControl('tab', 'Settings');
  await pressButton('Shortcuts, widget and watch');
  return phone;
}

it('says where place names go before shortcuts are enabled', async () => {
  await renderCompanionsScreen();

  expect(
    screen.getByRole('switch', { name: /Place names go to Siri and Apple/ }),
  ).not.toBeChecked();
});

it('shows a phrase with a saved place once shortcuts are enabled', async () => {
  await renderCompanionsScreen();

  await pressControl('switch', SHORTCUTS_SWITCH_NAME);

  expect(screen.getByText('“Open Maple Court in Doorpin”')).toBeOnTheScreen();
});

it('reports a setting that could not be saved', async () => {
  const phone = await renderCompanionsScreen();
  jest
    .spyOn(phone.keyValueStorage, 'setItem')
    .mockRejectedValue(new Error('Disk full'));

  await pressControl('switch', SHORTCUTS_SWITCH_NAME);

  expect(screen.getByText(/^That wasn’t saved/)).toBeOnTheScreen();
});

it('sends the codes to the watch after a successful prompt', async () => {
  const phone = await renderCompanionsScreen();
  await changePhoneState(() => phone.clock.skipTime(61_000));

  await pressControl('switch', WATCH_SWITCH_NAME);

  expect(phone.watch.payload.getValue()?.places[0].codes[0].value).toBe('4821');
});

it('sends nothing to the watch after a failed prompt', async () => {
  const phone = await renderCompanionsScreen();
  await changePhoneState(() => phone.clock.skipTime(61_000));
  phone.keychain.nextPromptResult.setValue('notRecognized');

  await pressControl('switch', WATCH_SWITCH_NAME);

  expect(phone.watch.payload.getValue()).toBeNull();
});

it('disables the watch without a prompt', async () => {
  const phone = await renderCompanionsScreen();
  await pressControl('switch', WATCH_SWITCH_NAME);
  await changePhoneState(() => phone.clock.skipTime(61_000));
  phone.keychain.nextPromptResult.setValue('notRecognized');

  await pressControl('switch', WATCH_SWITCH_NAME);

  expect(phone.watch.payload.getValue()).toBeNull();
});

it.each([
  ['ready', 'Your watch is ready'],
  ['notSetUp', 'Open Doorpin on your watch'],
  ['notPaired', 'No watch found'],
] as const)('shows the watch status %s', async (status, expectedText) => {
  const phone = await renderCompanionsScreen();
  await pressControl('switch', WATCH_SWITCH_NAME);

  await changePhoneState(() => phone.watch.status.setValue(status));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('retries a failed watch status query', async () => {
  const phone = await renderCompanionsScreen();
  jest
    .spyOn(phone.watch, 'getStatus')
    .mockRejectedValueOnce(new Error('Session inactive'));
  await pressControl('switch', WATCH_SWITCH_NAME);

  await pressButton(/^Couldn’t check your watch/);

  expect(screen.getByText('Your watch is ready')).toBeOnTheScreen();
});
