import { test } from '../fixtures';
import { submitQuickAdd } from '../submitQuickAdd';
import {
  captureAllSizes,
  captureMainScreen,
  captureState,
} from './captureState';

test.beforeEach(async ({ preview }) => {
  await preview.setPanelCheckbox('Account owns Plus', false);
});

test('upgrade at the free limit', async ({ preview }) => {
  await submitQuickAdd(preview, 'Boat shed', '7305');
  await preview.waitForText('Buy for $9.99');
  await captureMainScreen(preview, 'upgrade');
});

test('upgrade from Settings', async ({ preview }) => {
  await preview.selectPanelOption('Billing service', 'Failing');
  await preview.openTab('Settings');
  await preview.pressButton(/^Doorpin Plus/);
  await captureAllSizes(preview, 'upgrade-unavailable');

  await preview.selectPanelOption('Billing service', 'Unresponsive');
  await preview.pressButton('Try again');
  await captureState(preview, 'upgrade-loading');
  await preview.selectPanelOption('Billing service', 'Available');

  await preview.pressButton('Restore purchase');
  await captureState(preview, 'upgrade-nothing-to-restore');

  for (const result of ['Cancelled', 'Failed', 'Pending']) {
    await preview.selectPanelOption('Purchase result', result);
    await preview.pressButton('Buy for $9.99');
    await captureState(preview, `upgrade-${result.toLowerCase()}`);
  }

  await preview.selectPanelOption('Purchase result', 'Purchased');
  await preview.selectPanelOption('Billing service', 'Unresponsive');
  await preview.pressButton('Buy for $9.99');
  await captureState(preview, 'upgrade-buying');
  await preview.selectPanelOption('Billing service', 'Available');
  await captureState(preview, 'upgrade-purchased');
});
