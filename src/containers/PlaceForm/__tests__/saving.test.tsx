import { fireEvent, screen } from '@testing-library/react-native';

import { buildPlace } from '../../../../test/support/buildPlace';
import {
  getRuntime,
  type TestPhone,
} from '../../../../test/support/createTestPhone';
import {
  listStoredCodes,
  openCodesStep,
  openDetailsStep,
} from '../../../../test/support/placeFormActions';
import { renderUnlockedApp } from '../../../../test/support/renderApp';
import {
  changePhoneState,
  pressButton,
  suspendApp,
  typeText,
} from '../../../../test/support/userActions';

const PLACE_AT_FREE_LIMIT = buildPlace({
  codes: [{ value: '1111' }, { value: '2222' }, { value: '3333' }],
});

function readDiskText(phone: TestPhone) {
  return (
    Buffer.from(phone.database.flushFile()).toString('latin1') +
    JSON.stringify(phone.keyValueStorage.items.getValue())
  );
}

it('says that a write failed', async () => {
  const phone = await renderUnlockedApp();
  await openDetailsStep();
  phone.database.isDiskFull.setValue(true);

  await pressButton('Save');

  expect(screen.getByText(/^That wasn’t saved/)).toBeOnTheScreen();
});

it('saves the same form on a retry after a failed write', async () => {
  const phone = await renderUnlockedApp();
  await openDetailsStep();
  phone.database.isDiskFull.setValue(true);
  await pressButton('Save');

  phone.database.isDiskFull.setValue(false);
  await pressButton('Save');

  expect(listStoredCodes(phone)).toMatchObject([{ value: '7310' }]);
});

it('commits once on a double tap', async () => {
  const phone = await renderUnlockedApp();
  await openDetailsStep();
  const handleVaultEvent = jest.fn();
  getRuntime(phone).vault.subscribe(handleVaultEvent);
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await changePhoneState(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(handleVaultEvent).toHaveBeenCalledTimes(1);
});

it('keeps the form when Upgrade is closed without a purchase', async () => {
  await renderUnlockedApp({ places: [PLACE_AT_FREE_LIMIT] });
  await openDetailsStep();
  await pressButton('Save');

  await pressButton('Close');
  await pressButton('Back');

  expect(screen.getByLabelText('Code')).toHaveDisplayValue('7310');
});

it('completes the save after a purchase', async () => {
  await renderUnlockedApp({ places: [PLACE_AT_FREE_LIMIT] });
  await openDetailsStep();
  await pressButton('Save');

  await pressButton('Buy for $9.99');

  expect(screen.getByRole('heading', { name: 'Elm Court' })).toBeOnTheScreen();
});

it('keeps the step and the values through a lock', async () => {
  const phone = await renderUnlockedApp();
  await openCodesStep();
  await typeText('Code', '73');
  phone.keychain.nextPromptResult.setValue('cancelled');

  await suspendApp(phone, 31_000);
  await pressButton(/^Unlock/);

  expect(screen.getByLabelText('Code')).toHaveDisplayValue('73');
  await pressButton('Back');
  await pressButton('Back');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Elm Court');
});

it('writes no part of a draft to disk on a lock', async () => {
  const phone = await renderUnlockedApp();
  await openDetailsStep('HERON73');

  await suspendApp(phone, 31_000);

  expect(readDiskText(phone)).toContain('SQLite format 3');
  expect(readDiskText(phone)).not.toMatch(/Elm Court|HERON73/);
});
