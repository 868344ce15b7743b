import { test } from '../fixtures';
import { chooseCsvFile, openImport, submitNotes } from '../importActions';
import {
  captureAllSizes,
  captureMainScreen,
  captureState,
} from './captureState';

const NOTES = `Alder Court
- Street door 4821#
- Inner gate 07B15

Gym locker 36-24-12
Bike lock 0042
Storage 214 5580`;

test('source', async ({ preview }) => {
  await openImport(preview);
  await captureAllSizes(preview, 'import-source-empty');

  await submitNotes(preview, 'Buy milk');
  await preview.waitForText(/^No codes found/);
  await captureState(preview, 'import-no-codes');

  await preview.typeText('Your notes', NOTES);
  await captureState(preview, 'import-source-filled');

  await preview.pressButton('Paste');
  await preview.waitForText(/^There’s nothing to paste/);
  await captureState(preview, 'import-clipboard-empty');

  await preview.pressButton('Back');
  await captureState(preview, 'import-discard');
});

test('file errors', async ({ preview }) => {
  const files = {
    'missing-column': 'name,label\nMum,Gate',
    'stray-quote': 'name,code\n"Mum,4821',
    encoding: 'name,code\0',
    'too-large': 'a'.repeat(2_000_001),
    'too-many-rows': `name,code\n${'Mum,4821\n'.repeat(10_001)}`,
  };
  await openImport(preview);

  for (const [name, text] of Object.entries(files)) {
    await chooseCsvFile(preview, text);
    await preview.waitForText('Can’t import this file');
    await captureState(preview, `import-file-${name}`);
  }
});

test('preview', async ({ preview }) => {
  await openImport(preview);
  await submitNotes(preview, NOTES);
  await preview.waitForText('Found 4 codes');
  await captureMainScreen(preview, 'import-preview');

  await preview.pressButton(/^Edit Gym/);
  await captureState(preview, 'import-editor');

  await preview.pressButton('Done');
  await preview.pressButton(/^Save \d codes/);
  await captureState(preview, 'import-unreviewed-lines');

  await preview.pressButton('Save the rest');
  await preview.waitForText(/codes saved/);
  await captureState(preview, 'import-saved');
});

test('review', async ({ preview }) => {
  await openImport(preview);
  await submitNotes(
    preview,
    [
      'Hi Sam! Check-in is from 3pm. The door code is 4829 and the lockbox is 0913. Enjoy your stay!',
      'Silver Lake gate 1593 (no longer works)',
      'The gate code is the last digits of your phone',
    ].join('\n'),
  );
  await preview.waitForText('Check these lines');
  await captureAllSizes(preview, 'import-review');

  await preview.pressButton('4829');
  await preview.pressButton('Done');
  await captureState(preview, 'import-editor-error');
});

test('longest text, a duplicate and invalid cells', async ({ preview }) => {
  await openImport(preview);
  await chooseCsvFile(
    preview,
    [
      'name,label,code,latitude,longitude',
      `The Old Coach House behind Saint Bartholomew’s Parish Church,Deliveries entrance by the bin,${'4821'.repeat(16)}`,
      'Mum,,0070',
      'Mum,,0070',
      'Depot,,4.82E+11',
      'Lake house,Gate,7781,591,18',
    ].join('\n'),
  );
  await preview.waitForText('Found 3 codes');
  await captureAllSizes(preview, 'import-longest-text');
});

test('long list over the free limit', async ({ preview }) => {
  const lines = Array.from(
    { length: 24 },
    (_, index) => `${index + 1} Mill Lane keysafe ${4821 + index * 37}`,
  );
  await preview.startFreshInstall();
  await openImport(preview);
  await submitNotes(preview, lines.join('\n'));
  await preview.waitForText('Found 24 codes');
  await captureAllSizes(preview, 'import-free-limit');

  await preview.pressButton('Select none');
  await captureState(preview, 'import-none-selected');

  await preview.pressButton('Back');
  await captureState(preview, 'import-return-to-source');
});

test('failed save', async ({ preview }) => {
  await openImport(preview);
  await submitNotes(preview, 'Mum: 0070');
  await preview.setPanelCheckbox('Storage full', true);
  await preview.pressButton('Save 1 code');
  await preview.waitForText(/^That wasn’t saved/);
  await captureState(preview, 'import-save-failed');
});
