import { Buffer } from 'node:buffer';

import type { Preview } from './Preview';

export async function openImport(preview: Preview) {
  await preview.openTab('Settings');
  await preview.pressButton(/^Import codes/);
}

export async function submitNotes(preview: Preview, text: string) {
  await preview.typeText('Your notes', text);
  await preview.pressButton('Find codes');
}

export async function chooseCsvFile(preview: Preview, text: string) {
  const fileChooserEvent = preview.page.waitForEvent('filechooser');
  await preview.pressButton(/^Choose a CSV file/);
  const fileChooser = await fileChooserEvent;
  await fileChooser.setFiles({
    name: 'codes.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  });
}
