import { join } from 'node:path';

import { TINT_IDS, type TintId } from '../../src/models/settings';
import type { Preview } from '../Preview';

export const OUTPUT_DIRECTORY = join(__dirname, '../../build/screenshots');
/** Longer than a sheet's transition. */
const RENDER_DELAY_MS = 400;

async function saveScreenshot(preview: Preview, variant: string, name: string) {
  await preview.page.waitForTimeout(RENDER_DELAY_MS);
  await preview.phone.screenshot({
    path: join(OUTPUT_DIRECTORY, variant, `${name}.png`),
    style: '.phone { border-radius: 0 !important }',
  });
}

async function setTint({ page }: Preview, tintId: TintId) {
  await page.evaluate(
    changes =>
      window.fakePhone.runtime.getValue()?.settings.updateSettings(changes),
    { tintId },
  );
}

/** Captures the phone at 390 by 844, in light and in dark. */
export async function captureState(preview: Preview, name: string) {
  await saveScreenshot(preview, 'light', name);
  await preview.page.emulateMedia({ colorScheme: 'dark' });
  await saveScreenshot(preview, 'dark', name);
  await preview.page.emulateMedia({ colorScheme: 'light' });
}

/** Also captures 320 by 568, and that size at 200% text. */
export async function captureAllSizes(preview: Preview, name: string) {
  await captureState(preview, name);

  const smallPhoneStyle = await preview.page.addStyleTag({
    content: '.phone { width: 320px !important; height: 568px !important }',
  });
  await saveScreenshot(preview, 'small', name);
  await preview.selectPanelOption('Text size', 'Largest');
  await saveScreenshot(preview, 'large-text', name);
  await preview.selectPanelOption('Text size', 'Default');
  await smallPhoneStyle.evaluate(element => (element as Element).remove());
}

/** Captures all sizes and every tint. */
export async function captureMainScreen(preview: Preview, name: string) {
  const [defaultTintId, ...otherTintIds] = TINT_IDS;
  for (const tintId of otherTintIds) {
    await setTint(preview, tintId);
    await saveScreenshot(preview, 'tints', `${name}-${tintId}`);
  }
  await setTint(preview, defaultTintId);
  await captureAllSizes(preview, name);
}
