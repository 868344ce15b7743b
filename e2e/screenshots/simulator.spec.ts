import { join } from 'node:path';

import { test } from '../fixtures';
import type { Preview } from '../Preview';
import { captureState, OUTPUT_DIRECTORY } from './captureState';

async function captureWindow({ page }: Preview, name: string) {
  await page.screenshot({
    path: join(OUTPUT_DIRECTORY, 'simulator', `${name}.png`),
  });
}

test('simulator panel', async ({ preview }) => {
  await preview.waitForText(/^You’re here/);
  await captureWindow(preview, 'desktop');

  await preview.page.setViewportSize({ width: 390, height: 844 });
  await captureWindow(preview, 'phone-width-app');

  await preview.page.getByRole('button', { name: 'Simulator' }).click();
  await captureWindow(preview, 'phone-width-panel');
});

test('arrival with the app closed', async ({ preview }) => {
  await preview.waitForText(/^You’re here/);
  await preview.pressPanelButton('Close app');
  await preview.pressPanelButton('Arrive at Maple Court');
  await preview.waitForText('You’ve arrived');
  await captureState(preview, 'arrival-notification');
});
