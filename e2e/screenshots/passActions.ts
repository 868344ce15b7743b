import { expect } from '../fixtures';
import type { Preview } from '../Preview';

/** 40 characters, the limit. */
export const LONGEST_PASS_LABEL = 'Grandmother Wilhelmina’s midsummer visit';

export async function openShareScreen(preview: Preview, placeName: string) {
  await preview.openPlace(placeName);
  await preview.pressButton('Guest pass');
}

export async function closeShareScreen(preview: Preview) {
  await preview.pressButton('Back');
  await preview.pressButton('Back');
}

/** Submits the share screen's form and resolves the link of the new pass. */
export async function createPass(
  preview: Preview,
  label: string,
  validity: string,
) {
  await preview.getControl('radio', validity).click();
  await preview.typeText('Label', label);
  await preview.pressButton('Create and share');
  await expect(preview.getControl('textbox', 'Label')).toBeEmpty();
  const message = await preview.panel
    .getByLabel('Last shared message')
    .inputValue();
  return message.slice(message.indexOf('https://'));
}

export async function revokePass(preview: Preview, label: string) {
  await preview.pressButton(`Revoke ${label}`);
  await preview.pressButton('Revoke pass');
}

export async function openLink(preview: Preview, link: string) {
  await preview.panel.getByLabel('Link to open').fill(link);
  await preview.pressPanelButton('Open link');
}
