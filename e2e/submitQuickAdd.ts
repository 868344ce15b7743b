import type { Preview } from './Preview';

export async function submitQuickAdd(
  preview: Preview,
  name: string,
  code: string,
) {
  await preview.pressButton('Quick add');
  await preview.typeText('Name', name);
  await preview.typeText('Code', code);
  await preview.pressButton('Save');
}
