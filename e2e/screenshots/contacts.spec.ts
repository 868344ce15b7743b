import { test } from '../fixtures';
import type { Preview } from '../Preview';
import { captureAllSizes, captureState } from './captureState';

async function reopenContacts(preview: Preview) {
  await preview.pressButton('Back');
  await preview.pressButton('From contact');
}

test.beforeEach(async ({ preview }) => {
  await preview.pressButton('Add a place');
  await preview.pressButton('From contact');
});

test('selecting a contact', async ({ preview }) => {
  await captureState(preview, 'contacts-permission');

  await preview.pressButton('Continue');
  await captureAllSizes(preview, 'contacts');

  await preview.getControl('searchbox', 'Search contacts').fill('Zoe');
  await captureState(preview, 'contacts-no-results');
  await preview.pressButton('Clear search');

  await preview.pressButton(/^Léa Moreau/);
  await captureState(preview, 'contacts-address-sheet');

  await preview.pressButton(/^82 Mill Lane/);
  await captureState(preview, 'contacts-pinned');

  await preview.pressButton('From contact');
  await preview.pressButton(/^Grandad/);
  await captureState(preview, 'contacts-address-not-found');

  await preview.pressButton('From contact');
  await preview.pressButton(/^Tom Lindqvist/);
  await captureState(preview, 'contacts-no-address');
});

test('denied permission', async ({ preview }) => {
  await preview.selectPanelOption('Answer to prompts', 'Denied');
  await preview.pressButton('Continue');
  await captureState(preview, 'contacts-denied');
});

test('slow, empty and failing services', async ({ preview }) => {
  await preview.pressButton('Continue');
  await preview.page.evaluate(() => {
    window.fakePhone.geocoder.geocodeAddress = () => new Promise(() => {});
  });
  await preview.pressButton(/^Amara Okafor/);
  await captureState(preview, 'contacts-geocoding');

  await preview.page.evaluate(() =>
    window.fakePhone.contacts.entries.setValue([]),
  );
  await reopenContacts(preview);
  await captureState(preview, 'contacts-empty');

  await preview.selectPanelOption('Contacts', 'Denied');
  await preview.pressPanelButton('Background');
  await preview.pressPanelButton('Open app');
  await preview.waitForText('Couldn’t open your contacts');
  await captureState(preview, 'contacts-failed');

  await preview.selectPanelOption('Contacts', 'Granted');
  await preview.page.evaluate(() => {
    window.fakePhone.contacts.listContacts = () => new Promise(() => {});
  });
  await reopenContacts(preview);
  await captureState(preview, 'contacts-loading');
});
