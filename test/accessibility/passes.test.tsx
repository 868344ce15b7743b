import { screen } from '@testing-library/react-native';

import { createOwnerWithPass } from '../support/guestPasses';
import {
  openShareScreen,
  openUrl,
  renderGuestPhone,
} from '../support/passActions';
import { renderApp, renderUnlockedApp } from '../support/renderApp';
import { pressButton, pressControl } from '../support/userActions';
import { listAccessibilityViolations } from './listAccessibilityViolations';

it('the empty Passes tab is accessible', async () => {
  await renderUnlockedApp();

  await pressControl('tab', 'Passes');

  expect(screen.getByText('No passes yet')).toBeOnTheScreen();
  expect(listAccessibilityViolations()).toEqual([]);
});

it.each([
  ['Shared by you', []],
  ['Share again', [/^Weekend visit,/]],
  ['Revoke pass', [/^Weekend visit,/, 'Revoke']],
  ['Paste and open', ['Open a pass link']],
])(
  'the Passes tab is accessible with "%s"',
  async (expectedText, buttonNames) => {
    await renderApp((await createOwnerWithPass()).owner);
    await pressControl('tab', 'Passes');

    for (const name of buttonNames) {
      await pressButton(name);
    }

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(listAccessibilityViolations()).toEqual([]);
  },
);

it('Share guest pass is accessible', async () => {
  await renderApp((await createOwnerWithPass()).owner);

  await openShareScreen();

  expect(screen.getByText('Active passes')).toBeOnTheScreen();
  expect(listAccessibilityViolations()).toEqual([]);
});

it.each([
  ['Inner gate', 'normal'],
  ['Opening the pass…', 'timeout'],
  ['Couldn’t load the pass', 'serverError'],
  ['This pass is no longer available', 'returnNull'],
] as const)(
  'the pass viewer is accessible with "%s"',
  async (expectedText, storeBehavior) => {
    const { owner, pass } = await createOwnerWithPass({
      codeIds: ['door', 'gate'],
    });
    const guest = await renderGuestPhone(owner);
    guest.storeConnection.behavior.setValue(storeBehavior);

    await openUrl(guest, pass.url);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(listAccessibilityViolations()).toEqual([]);
  },
);
