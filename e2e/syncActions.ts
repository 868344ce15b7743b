import type { Preview } from './Preview';

export async function waitUntilSynced(preview: Preview) {
  await preview.getControl('switch', /^Sync, Last synced/).waitFor();
}

/** Turns sync on with a new key, and stays in Settings. */
export async function setUpFirstPhone(preview: Preview) {
  await preview.openTab('Settings');
  await preview.getControl('switch', 'Sync, Off').click();
  await preview.pressButton('This is my first device');
  await waitUntilSynced(preview);
}
