import { test } from '../fixtures';
import type { Preview } from '../Preview';
import {
  captureAllSizes,
  captureMainScreen,
  captureState,
} from './captureState';
import {
  closeShareScreen,
  createPass,
  LONGEST_PASS_LABEL,
  openLink,
  openShareScreen,
  revokePass,
} from './passActions';

async function replaceCodeValues({ page }: Preview) {
  await page.evaluate(() => {
    const { vault } = window.fakePhone.runtime.getValue()!;
    const codes = vault.listRecords('code');
    vault.commitChanges({
      saved: codes.map(code => ({ ...code, value: '7305' })),
    });
  });
}

test('share guest pass', async ({ preview }) => {
  await openShareScreen(preview, 'Maple Court');
  await captureMainScreen(preview, 'share-pass');

  await preview.getControl('radio', 'Date').click();
  await captureState(preview, 'share-pass-date');
  await preview.pressButton('Done');

  await createPass(preview, 'Plumber', '1 day');
  await createPass(preview, 'Dog walker', '30 days');
  await preview.setPanelCheckbox('Online', false);
  await preview.pressButton('Revoke Plumber');
  await captureState(preview, 'share-pass-revoke');
  await preview.pressButton('Revoke pass');
  await captureAllSizes(preview, 'share-pass-active');
});

test('share guest pass errors', async ({ preview }) => {
  await openShareScreen(preview, 'Lisbon flat');
  await captureState(preview, 'share-pass-no-code');
  await closeShareScreen(preview);

  await openShareScreen(preview, 'Studio 4B');
  await createPass(preview, LONGEST_PASS_LABEL, '7 days');
  await replaceCodeValues(preview);
  await preview.setPanelCheckbox('Online', false);
  await preview.pressButton('Create and share');
  await captureAllSizes(preview, 'share-pass-offline');

  await preview.setPanelCheckbox('Online', true);
  await preview.selectPanelOption('Record store', 'Times out');
  await preview.pressButton('Create and share');
  await captureState(preview, 'share-pass-uploading');
  await preview.waitForText(/^The server didn’t answer/);
  await captureState(preview, 'share-pass-timeout');

  await preview.getControl('checkbox', /^Main entrance/).click();
  await preview.typeText('Label', `${LONGEST_PASS_LABEL}!`);
  await captureState(preview, 'share-pass-invalid');
});

test('passes tab when empty', async ({ preview }) => {
  await preview.openTab('Passes');
  await captureAllSizes(preview, 'passes-empty');

  await preview.pressButton('Open a pass link');
  await captureState(preview, 'passes-link');
  await preview.pressButton('Paste and open');
  await captureState(preview, 'passes-link-missing');
});

test('passes tab with every status', async ({ preview, openPhone }) => {
  const host = await openPhone();
  await host.pressPanelButton('Reset to samples');
  await openShareScreen(host, 'Maple Court');
  const link = await createPass(host, 'Dune Cottage', '7 days');
  await host.page.close();
  await openLink(preview, link);
  await preview.waitForText('Dune Cottage');
  await preview.pressButton('Close');

  await openShareScreen(preview, 'Maple Court');
  await createPass(preview, 'Weekend visit', '1 h');
  await createPass(preview, 'Plumber', '1 day');
  await createPass(preview, LONGEST_PASS_LABEL, '7 days');
  await replaceCodeValues(preview);
  await createPass(preview, 'Dog walker', '30 days');
  await preview.setPanelCheckbox('Online', false);
  await revokePass(preview, 'Plumber');
  await closeShareScreen(preview);
  await preview.pressPanelButton('+2 hours');
  await preview.openTab('Passes');
  await captureMainScreen(preview, 'passes');

  await preview.pressButton(/^Dog walker,/);
  await captureState(preview, 'passes-details');
  await preview.pressPanelButton('Android back');
  await preview.pressButton(/Old code$/);
  await captureAllSizes(preview, 'passes-details-old-code');
});
