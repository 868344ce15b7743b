import { screen } from '@testing-library/react-native';

import { getRuntime } from '../../../../test/support/createTestPhone';
import {
  createOwnerWithPass,
  editCode,
} from '../../../../test/support/guestPasses';
import {
  openUrl,
  renderGuestPhone,
} from '../../../../test/support/passActions';
import {
  renderApp,
  renderUnlockedApp,
} from '../../../../test/support/renderApp';
import {
  changePhoneState,
  pressButton,
  pressControl,
} from '../../../../test/support/userActions';
import { DAY_MS } from '../../../constants/durations';

it('explains passes when there are none', async () => {
  await renderUnlockedApp();

  await pressControl('tab', 'Passes');

  expect(screen.getByText('No passes yet')).toBeOnTheScreen();
});

it.each([
  ['4821', /^No pass link found/],
  ['https://pass.doorpin.example/pass#0123', /^This link is incomplete/],
])(
  'explains why the pasted text "%s" opens nothing',
  async (text, expected) => {
    const phone = await renderUnlockedApp();
    phone.clipboard.text.setValue(text);
    await pressControl('tab', 'Passes');
    await pressButton('Open a pass link');

    await pressButton('Paste and open');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);

describe('a pass shared by you', () => {
  async function renderOwnerTab() {
    const context = await createOwnerWithPass();
    await renderApp(context.owner);
    await pressControl('tab', 'Passes');
    return context;
  }

  it('shows "Old code" after its code is edited', async () => {
    const { owner } = await renderOwnerTab();
    expect(screen.queryByText('Old code')).not.toBeOnTheScreen();

    await changePhoneState(() => editCode(owner, 'door', { value: '9999' }));

    expect(screen.getByText('Old code')).toBeOnTheScreen();
  });

  async function revokePassOffline() {
    const { owner } = await renderOwnerTab();
    await changePhoneState(() => owner.network.isOnline.setValue(false));
    await pressButton('Weekend visit, Maple Court · 1 day left');
    await pressButton('Revoke');
    await pressButton('Revoke pass');
    return owner;
  }

  it('shows "Revoking" while the phone is offline', async () => {
    await revokePassOffline();

    expect(screen.getByText('Revoking')).toBeOnTheScreen();
    expect(screen.getByText('Works until you’re online')).toBeOnTheScreen();
  });

  it('shows "Revoked" once the store confirms', async () => {
    const owner = await revokePassOffline();

    await changePhoneState(() => owner.network.isOnline.setValue(true));

    expect(screen.getByText('Revoked')).toBeOnTheScreen();
  });

  it('ends when it expires', async () => {
    const { owner } = await renderOwnerTab();

    await changePhoneState(() => owner.clock.skipTime(DAY_MS));

    expect(screen.getByText('Ended')).toBeOnTheScreen();
    expect(screen.getByText('Expired')).toBeOnTheScreen();
  });

  it('is not listed as received after you open its link', async () => {
    const { owner, pass } = await renderOwnerTab();

    await openUrl(owner, pass.url);
    await pressButton('Close');

    expect(screen.queryByText('Shared with you')).not.toBeOnTheScreen();
  });
});

describe('a pass shared with you', () => {
  async function renderGuestTab() {
    const context = await createOwnerWithPass();
    const guest = await renderGuestPhone(context.owner);
    guest.clipboard.text.setValue(context.pass.url);
    await pressControl('tab', 'Passes');
    await pressButton('Open a pass link');
    await pressButton('Paste and open');
    await pressButton('Close');
    return { ...context, guest };
  }

  it('is listed once however often it is opened', async () => {
    const { guest, pass } = await renderGuestTab();

    await openUrl(guest, pass.url);
    await pressButton('Close');

    expect(screen.getByText('Shared with you')).toBeOnTheScreen();
    expect(screen.getAllByText('Weekend visit')).toHaveLength(1);
  });

  it('is stored as an encrypted link without its codes', async () => {
    const { guest, pass } = await renderGuestTab();

    const json = JSON.stringify(
      getRuntime(guest).vault.listRecords('receivedPass'),
    );
    const databaseText = Buffer.from(guest.database.flushFile()).toString();

    expect(json).toContain(pass.passKey);
    expect(json).not.toContain('4821#');
    expect(databaseText).toContain('receivedPass');
    expect(databaseText).not.toContain(pass.passKey);
  });

  it('does not count toward the free limit', async () => {
    await renderGuestTab();

    await pressControl('tab', 'Places');

    expect(screen.getByText('0 of 3')).toBeOnTheScreen();
  });

  it('ends when it is reopened after a revocation', async () => {
    const { pass, passes } = await renderGuestTab();
    await changePhoneState(() => passes.revokePass(pass.id));

    await pressButton('Weekend visit, 1 day left');
    await pressButton('Done');

    expect(screen.getByText('Unavailable')).toBeOnTheScreen();
  });

  it('is listed again after a temporary refusal', async () => {
    const { guest } = await renderGuestTab();
    guest.storeConnection.behavior.setValue('refusal');
    await pressButton('Weekend visit, 1 day left');
    await pressButton('Done');
    guest.storeConnection.behavior.setValue('normal');

    await pressButton('Weekend visit, Unavailable');
    await pressButton('Close');

    expect(screen.getByText('Shared with you')).toBeOnTheScreen();
  });

  it('can be removed', async () => {
    await renderGuestTab();
    await pressButton('Weekend visit, 1 day left');

    await pressButton('Remove from Passes');
    await pressButton('Remove');

    expect(screen.getByText('No passes yet')).toBeOnTheScreen();
  });
});
