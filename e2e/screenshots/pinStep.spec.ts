import { test } from '../fixtures';
import type { Preview } from '../Preview';
import { captureAllSizes, captureState } from './captureState';

async function openPinStep(preview: Preview) {
  await preview.pressButton('Add a place');
  await preview.typeText('Name', 'Elm Court');
  await preview.pressButton('Next');
}

async function reopenPinStep(preview: Preview) {
  await preview.pressButton('Back');
  await preview.pressButton('Next');
}

test('without a precise fix', async ({ preview }) => {
  await preview.selectPanelOption('Fix accuracy', '34 m');
  await openPinStep(preview);
  await preview.waitForText('±35 m');
  await captureState(preview, 'add-2-searching');

  await preview.pressPanelButton('+1 minute');
  await preview.waitForText('Can’t find your exact spot');
  await captureAllSizes(preview, 'add-2-imprecise-fix');

  await preview.page.evaluate(() => {
    window.fakePhone.location.measureFix = () => null;
  });
  await reopenPinStep(preview);
  await preview.waitForText('Can’t find you');
  await captureState(preview, 'add-2-no-fix');
});

test('without location access', async ({ preview }) => {
  await preview.startFreshInstall();
  await openPinStep(preview);
  await preview.waitForText('At the door now?');
  await captureState(preview, 'add-2-location-not-asked');

  await preview.selectPanelOption('Location while using', 'Denied');
  await reopenPinStep(preview);
  await captureState(preview, 'add-2-location-denied');

  await preview.selectPanelOption('Location while using', 'Blocked');
  await reopenPinStep(preview);
  await captureState(preview, 'add-2-location-blocked');

  await preview.setPanelCheckbox('Precise location', false);
  await preview.selectPanelOption('Location while using', 'Granted');
  await reopenPinStep(preview);
  await captureState(preview, 'add-2-location-approximate');

  await preview.setPanelCheckbox('Location switched on', false);
  await reopenPinStep(preview);
  await captureState(preview, 'add-2-location-off');
});
