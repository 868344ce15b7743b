import { test } from '../fixtures';
import type { Preview } from '../Preview';
import { captureAllSizes, captureState } from './captureState';

async function openReminderCheck(preview: Preview) {
  await preview.openTab('Settings');
  await preview.pressButton(/^Location,/);
}

test('reminder check', async ({ preview }) => {
  await preview.pressPanelButton('Arrive at Maple Court');
  await preview.selectPanelOption('Location always', 'Denied');
  await captureState(preview, 'reminders-banner');

  await preview.pressButton('Check reminders');
  await captureAllSizes(preview, 'reminders-one-problem');

  await preview.pressButton('Allow “Always”');
  await preview.waitForText('Watching 3 of 5 places');
  await captureState(preview, 'reminders-ready');

  await preview.pressPanelButton('Add edge cases');
  await preview.waitForText('Watching 5 of 7 places');
  await preview.getControl('button', /^Lisbon flat/).scrollIntoViewIfNeeded();
  await captureState(preview, 'reminders-places');
  await preview.pressButton('Send a test reminder');
  await captureState(preview, 'reminders-test-sent');
});

test('reminders with blocked permissions', async ({ preview }) => {
  await preview.selectPanelOption('Notifications', 'Blocked');
  await preview.selectPanelOption('Location while using', 'Blocked');
  await captureState(preview, 'reminders-banner-location-denied');

  await openReminderCheck(preview);
  await captureState(preview, 'reminders-blocked');

  await preview.selectPanelOption('Location while using', 'Granted');
  await preview.setPanelCheckbox('Precise location', false);
  await captureState(preview, 'reminders-approximate');

  await preview.setPanelCheckbox('Precise location', true);
  await preview.setPanelCheckbox('Location switched on', false);
  await preview.waitForText('Switched off');
  await captureState(preview, 'reminders-location-off');
});

test('reminder check with many places', async ({ preview }) => {
  await preview.pressPanelButton('Add 300 places');
  await openReminderCheck(preview);
  await preview.waitForText(/^Your phone watches the nearest/);
  await captureState(preview, 'reminders-many-places');
});

test('reminder check with no places', async ({ preview }) => {
  await preview.startFreshInstall();
  await openReminderCheck(preview);
  await captureState(preview, 'reminders-empty');
});

test('reminder check when geofencing fails', async ({ preview }) => {
  await preview.page.evaluate(() => {
    window.fakePhone.geofencing.listRegions = () =>
      Promise.reject(new Error('Geofencing unavailable'));
  });
  await openReminderCheck(preview);
  await captureState(preview, 'reminders-error');

  await preview.page.evaluate(() => {
    window.fakePhone.geofencing.listRegions = () =>
      new Promise(() => undefined);
  });
  await preview.pressButton('Try again');
  await captureState(preview, 'reminders-loading');
});

test('reminder permission sheets', async ({ preview }) => {
  await preview.selectPanelOption('Notifications', 'Not asked');
  await preview.selectPanelOption('Location always', 'Not asked');
  await preview.pressButton('Add a place');
  await preview.typeText('Name', 'Elm Court');
  await preview.pressButton('Next');
  await preview.getControl('button', 'Remove pin').waitFor();
  await preview.pressButton('Next');
  await preview.typeText('Code', '4821#');
  await preview.pressButton('Next');
  await preview.selectPanelOption('Location while using', 'Not asked');
  await preview.pressButton('Save');

  await preview.waitForText('Get the code on arrival');
  await captureState(preview, 'reminders-permission-notifications');
  await preview.pressButton('Continue');
  await captureState(preview, 'reminders-permission-location');
  await preview.pressButton('Continue');
  await captureAllSizes(preview, 'reminders-permission-background');
});
