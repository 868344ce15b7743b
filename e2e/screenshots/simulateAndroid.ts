import type { Preview } from '../Preview';

/** Makes the screens that render next show their Android text and behavior. */
export async function simulateAndroid({ page }: Preview) {
  await page.evaluate(() => {
    window.fakePhone.config.platform = 'android';
  });
}
