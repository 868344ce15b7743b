import { dragHorizontally } from '../dragHorizontally';
import { expect, test } from '../fixtures';

test('a dragged pin is reported as moved and can be moved back', async ({
  preview,
}) => {
  await preview.openPlace('Maple Court');
  await preview.pressButton('Map. Edit the pin');
  await preview.getControl('slider', 'Remind me within').waitFor();

  await dragHorizontally(preview.phone.getByTestId('map').last(), 0.5, 0.6);
  await preview.pressButton('Save');

  const banner = preview.phone.getByText('It’s 40 m from the spot you saved.');
  await expect(banner).toBeVisible();
  await preview.pressButton('Move back');
  await expect(banner).toBeHidden();
});

test('dragging the slider to its end sets a radius of 500 m', async ({
  preview,
}) => {
  await preview.openPlace('Maple Court');
  await preview.pressButton('Map. Edit the pin');

  await dragHorizontally(
    preview.getControl('slider', 'Remind me within'),
    0.14,
    1,
  );
  await preview.pressButton('Save');

  await expect(preview.phone.getByText('Within 500 m')).toBeVisible();
});

test('typing continues behind a character inserted at the cursor', async ({
  preview,
}) => {
  const { keyboard } = preview.page;
  const field = preview.getControl('textbox', 'Code');
  await preview.pressButton('Quick add');
  await field.pressSequentially('075');

  await keyboard.press('ArrowLeft');
  await preview.pressButton('Type B');
  await keyboard.type('1');

  await expect(field).toHaveValue('07B15');
});

test('a wizard step starts scrolled to the top', async ({ preview }) => {
  await preview.page.setViewportSize({ width: 320, height: 568 });
  await preview.pressButton('Add a place');
  await preview.typeText('Name', 'Elm Court');
  await preview.pressButton('Next');
  await preview.getControl('button', 'Remove pin').scrollIntoViewIfNeeded();
  await expect(
    preview.getControl('heading', 'Where’s the door?'),
  ).not.toBeInViewport();

  await preview.pressButton('Back');

  await expect(
    preview.getControl('heading', 'What’s this place?'),
  ).toBeInViewport({ ratio: 1 });
});

test('a tap on a masked code reveals and focuses it', async ({ preview }) => {
  await preview.openPlace('Bike lock');
  await preview.pressButton('Edit');
  await preview.openTab('Codes');

  await preview.pressButton('Code hidden. Reveal it to edit');

  await expect(preview.getControl('textbox', 'Code')).toBeFocused();
});
