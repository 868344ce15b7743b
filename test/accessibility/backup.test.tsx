import { screen } from '@testing-library/react-native';

import {
  chooseFile,
  openGoldenBackup,
} from '../../src/containers/Backup/__tests__/backupActions';
import { readGoldenFile } from '../../src/core/backup/__tests__/goldenBackup';
import { buildPlace } from '../support/buildPlace';
import { renderUnlockedApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';
import { listAccessibilityViolations } from './listAccessibilityViolations';

async function renderBackup() {
  const phone = await renderUnlockedApp({ places: [buildPlace()] });
  await pressButton('Back up');
  return phone;
}

async function renderRestore() {
  const phone = await renderBackup();
  await pressButton('Restore a backup');
  return phone;
}

it('the backup form is accessible', async () => {
  await renderBackup();

  expect(screen.getByText('Save backup')).toBeOnTheScreen();
  expect(listAccessibilityViolations()).toEqual([]);
});

it('the file step of Restore is accessible', async () => {
  await renderRestore();

  expect(screen.getByText('Choose backup file')).toBeOnTheScreen();
  expect(listAccessibilityViolations()).toEqual([]);
});

it('the passphrase step of Restore is accessible', async () => {
  await chooseFile(await renderRestore(), readGoldenFile());

  expect(screen.getByText('Enter your passphrase')).toBeOnTheScreen();
  expect(listAccessibilityViolations()).toEqual([]);
});

it('the preview step of Restore is accessible', async () => {
  await openGoldenBackup(await renderRestore());

  expect(screen.getByText('Björkvägen 5')).toBeOnTheScreen();
  expect(listAccessibilityViolations()).toEqual([]);
});
