import { screen } from '@testing-library/react-native';

import { buildPlace } from '../support/buildPlace';
import {
  createTestPhone,
  createUnlockedPhone,
} from '../support/createTestPhone';
import { renderApp } from '../support/renderApp';
import { listAccessibilityViolations } from './listAccessibilityViolations';

it('the lock screen is accessible', async () => {
  await renderApp(await createTestPhone());

  expect(screen.getByText('Get started')).toBeOnTheScreen();
  expect(listAccessibilityViolations()).toEqual([]);
});

it('the recovery screen is accessible', async () => {
  const phone = await createUnlockedPhone({ places: [buildPlace()] });
  phone.keychain.items.setValue({});

  await renderApp(phone);

  expect(screen.getByText('Can’t open your codes')).toBeOnTheScreen();
  expect(listAccessibilityViolations()).toEqual([]);
});
