import { screen } from '@testing-library/react-native';

import { renderUnlockedApp } from '../support/renderApp';
import { pressButton, pressControl, typeText } from '../support/userActions';
import { listAccessibilityViolations } from './listAccessibilityViolations';

async function renderImport() {
  await renderUnlockedApp();
  await pressControl('tab', 'Settings');
  await pressButton(/^Import codes/);
}

async function renderPreview() {
  await renderImport();
  await typeText('Your notes', 'Mum: 4821\nStorage 214 5580');
  await pressButton('Find codes');
}

it('the source step of Import is accessible', async () => {
  await renderImport();

  expect(screen.getByText('Find codes')).toBeOnTheScreen();
  expect(listAccessibilityViolations()).toEqual([]);
});

it('the preview step of Import is accessible', async () => {
  await renderPreview();

  expect(screen.getByText('Needs a look')).toBeOnTheScreen();
  expect(listAccessibilityViolations()).toEqual([]);
});

it('the entry form of Import is accessible', async () => {
  await renderPreview();

  await pressButton(/^Edit Mum/);

  expect(screen.getByText('Edit code')).toBeOnTheScreen();
  expect(listAccessibilityViolations()).toEqual([]);
});
