import { RefreshControl } from 'react-native';
import { fireEvent, screen } from '@testing-library/react-native';

import { buildPin, buildPlace } from '../../../../test/support/buildPlace';
import { createUnlockedPhone } from '../../../../test/support/createTestPhone';
import {
  renderApp,
  renderUnlockedApp,
} from '../../../../test/support/renderApp';
import { createSyncedPhone } from '../../../../test/support/syncPhones';
import {
  changePhoneState,
  pressButton,
  pressControl,
  typeText,
} from '../../../../test/support/userActions';

const HOME = buildPlace({
  name: 'Maple Court',
  category: 'home',
  tags: ['family'],
});
const OFFICE = buildPlace({
  name: 'Studio 4B',
  category: 'office',
  tags: ['work'],
});

function listRowNames() {
  return screen
    .queryAllByRole('button', { name: /^(Maple Court|Studio 4B),/ })
    .map(row => row.props.accessibilityLabel.split(',')[0]);
}

async function runDeleteAction(name: string) {
  const row = screen.getByRole('button', { name: new RegExp(`^${name},`) });
  await changePhoneState(() =>
    fireEvent(row, 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    }),
  );
}

it('invites the user to add a code when there are none', async () => {
  await renderUnlockedApp();

  expect(screen.getByText('Add your first code')).toBeOnTheScreen();
});

it('syncs when the empty list is pulled down', async () => {
  const phone = await createSyncedPhone();
  await renderApp(phone);
  await createSyncedPhone({ cloud: phone.cloud, places: [HOME] });

  await changePhoneState(() =>
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'),
  );

  expect(listRowNames()).toEqual(['Maple Court']);
});

it('counts the free codes in use', async () => {
  await renderUnlockedApp({ places: [HOME, OFFICE] });

  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
});

it('marks a place whose codes have all expired', async () => {
  const codes = [{ value: '4821', expiresAt: '2027-01-01T00:00:00.000Z' }];

  await renderUnlockedApp({ places: [buildPlace({ ...buildPin(0), codes })] });

  expect(screen.getByText('Expired')).toBeOnTheScreen();
});

it('filters by category', async () => {
  await renderUnlockedApp({ places: [HOME, OFFICE] });

  await pressControl('radio', 'Offices');

  expect(listRowNames()).toEqual(['Studio 4B']);
});

it('filters by tag', async () => {
  await renderUnlockedApp({ places: [HOME, OFFICE] });

  await pressButton('Filter by tag');
  await pressControl('radio', 'family');

  expect(listRowNames()).toEqual(['Maple Court']);
});

it('offers to add a name that has no results', async () => {
  await renderUnlockedApp({ places: [HOME] });

  await typeText('Search name or tag', 'cabin');

  expect(screen.getByRole('button', { name: 'Add “cabin”' })).toBeOnTheScreen();
});

it('deletes a place after confirmation', async () => {
  await renderUnlockedApp({ places: [HOME, OFFICE] });

  await runDeleteAction('Maple Court');
  await pressButton('Delete');

  expect(listRowNames()).toEqual(['Studio 4B']);
});

it('keeps a place when the confirmation is declined', async () => {
  await renderUnlockedApp({ places: [HOME] });

  await runDeleteAction('Maple Court');
  await pressButton('Keep it');

  expect(listRowNames()).toEqual(['Maple Court']);
});

it('closes the confirmation on Android back', async () => {
  const phone = await renderUnlockedApp({ places: [HOME] });
  await runDeleteAction('Maple Court');

  await changePhoneState(() => phone.backButton.pressButton());

  expect(listRowNames()).toEqual(['Maple Court']);
});

it('reports a damaged record', async () => {
  const phone = await createUnlockedPhone({ places: [HOME] });
  phone.database.execute("UPDATE records SET blob = x'00' WHERE type = 'code'");

  await renderApp(phone);

  expect(screen.getByText('1 item can’t be read')).toBeOnTheScreen();
});
