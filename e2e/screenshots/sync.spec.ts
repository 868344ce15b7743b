import { test } from '../fixtures';
import type { Preview } from '../Preview';
import { submitQuickAdd } from '../submitQuickAdd';
import { setUpFirstPhone } from '../syncActions';
import {
  captureAllSizes,
  captureMainScreen,
  captureState,
} from './captureState';

/** Places upload and codes never finish, so a run stays in progress. */
async function stallCodeUploads({ page }: Preview) {
  await page.evaluate(() => {
    const { storeConnection } = window.fakePhone;
    const createStore = storeConnection.createRemoteStore.bind(storeConnection);
    storeConnection.createRemoteStore = accessToken => {
      const store = createStore(accessToken);
      return {
        ...store,
        put: (recordName, bytes) =>
          recordName.includes('.code-')
            ? new Promise(() => undefined)
            : store.put(recordName, bytes),
      };
    };
  });
}

test('sync setup and progress', async ({ preview }) => {
  await preview.openTab('Settings');
  await preview.pressButton('Devices and sync key');
  await captureState(preview, 'sync-off');

  await preview.selectPanelOption('Cloud account', 'Signed out');
  await captureState(preview, 'sync-signed-out');
  await preview.selectPanelOption('Cloud account', 'Account A');

  await preview.getControl('switch', 'Sync, Off').click();
  await captureAllSizes(preview, 'sync-setup');

  await stallCodeUploads(preview);
  await preview.pressButton('This is my first device');
  await preview.waitForText(/^Syncing… \d+%$/);
  await captureState(preview, 'sync-progress');
  await preview.pressButton('Back');
  await preview.openTab('Places');
  await captureState(preview, 'sync-banner-progress');
});

test('sync key', async ({ preview }) => {
  await setUpFirstPhone(preview);
  await preview.pressButton('Devices and sync key');
  await captureMainScreen(preview, 'sync');

  await preview.pressButton('Show sync key');
  await captureState(preview, 'sync-key-revealed');

  await preview.pressButton(/^Enter a sync key/);
  await captureAllSizes(preview, 'sync-key-form');
  await preview.typeText(
    'Sync key',
    '000G 40R4 0M30 E209 185G R38E 1W81 24GK WYQ8',
  );
  await preview.pressButton('Link this phone');
  await captureState(preview, 'sync-key-mistyped');
});

test('sync with unreadable records', async ({ preview }) => {
  await setUpFirstPhone(preview);
  await preview.startFreshInstall();
  await preview.setPanelCheckbox('Account owns Plus', true);
  await preview.selectPanelOption('Record store', 'Returns null');
  await preview.openTab('Settings');
  await preview.pressButton('Devices and sync key');
  await preview.getControl('switch', 'Sync, Off').click();
  await preview.waitForText(/synced items couldn’t be read$/);
  await captureState(preview, 'sync-unreadable');
});

test('sync failures', async ({ preview }) => {
  await setUpFirstPhone(preview);
  await preview.setPanelCheckbox('Online', false);
  await preview.openTab('Places');
  await submitQuickAdd(preview, 'Boat shed', '7305');
  await preview.getControl('button', /^Sync pending/).waitFor();
  await captureState(preview, 'sync-banner-pending');
  await preview.pressButton(/^Sync pending/);
  await captureState(preview, 'sync-offline');

  await preview.selectPanelOption('Record store', 'Fails');
  await preview.setPanelCheckbox('Online', true);
  await captureState(preview, 'sync-unreachable');

  await preview.selectPanelOption('Record store', 'Refuses');
  await preview.pressButton('Try again');
  await captureState(preview, 'sync-refused');

  await preview.selectPanelOption('Cloud account', 'Signed out');
  await captureState(preview, 'sync-signed-out-while-on');

  await preview.selectPanelOption('Cloud account', 'Account B');
  await captureState(preview, 'sync-missing-key');

  await preview.page.evaluate(() =>
    window.fakePhone.syncedKeychain.writeSyncSecret(new Uint8Array(20)),
  );
  await preview.pressButton('Try again');
  await captureState(preview, 'sync-changed-key');

  await preview.pressButton('Back');
  await preview.pressPanelButton('Leave');
  await captureAllSizes(preview, 'sync-banner-failed');
});
