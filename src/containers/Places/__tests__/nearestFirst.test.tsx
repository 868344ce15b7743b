import { fireEvent, screen } from '@testing-library/react-native';

import { buildPin, buildPlace } from '../../../../test/support/buildPlace';
import { createUnlockedPhone } from '../../../../test/support/createTestPhone';
import { renderApp } from '../../../../test/support/renderApp';
import { advanceTime, pressButton } from '../../../../test/support/userActions';
import { movePhone } from './movePhone';

const PLACES = [
  buildPlace({
    name: 'Alder Row',
    ...buildPin(1200),
    codes: [{ value: '9035' }],
  }),
  buildPlace({ name: 'Bike lock' }),
  buildPlace({ name: 'Maple Court', ...buildPin(300) }),
];

async function renderPlaces(languageTag = 'en-GB') {
  const phone = await createUnlockedPhone({
    places: PLACES,
    hasReminderPermissions: true,
  });
  phone.locale.languageTag = languageTag;
  await renderApp(phone);
  return phone;
}

/** FlashList recycles its cells, so tree order is not display order. */
function getCellIndex(element) {
  return element.props.index ?? getCellIndex(element.parent);
}

function listRowLabels() {
  return screen
    .getAllByRole('button', { name: /, Other/ })
    .sort((first, second) => getCellIndex(first) - getCellIndex(second))
    .map(row => row.props.accessibilityLabel);
}

it('sorts by distance, with places without a pin last', async () => {
  await renderPlaces();

  expect(listRowLabels()).toEqual([
    'Maple Court, Other · 300 m',
    'Alder Row, Other · 1.2 km',
    'Bike lock, Other, No pin',
  ]);
});

it('shows miles in a locale that uses them', async () => {
  await renderPlaces('en-US');

  expect(listRowLabels()[1]).toBe('Alder Row, Other · 0.7 mi');
});

it('sorts by name when the user chooses it', async () => {
  await renderPlaces();

  await pressButton(/^Sorted: Nearest first/);

  expect(listRowLabels().map(label => label.split(',')[0])).toEqual([
    'Alder Row',
    'Bike lock',
    'Maple Court',
  ]);
});

it('reorders as the phone moves', async () => {
  const phone = await renderPlaces();

  await movePhone(phone, 1000);

  expect(listRowLabels()[0]).toBe('Alder Row, Other · 200 m');
});

it('does not reorder during a touch', async () => {
  const phone = await renderPlaces();

  fireEvent(screen.getByText('All places'), 'touchStart');
  await movePhone(phone, 1000);
  await advanceTime(10_000);

  expect(listRowLabels()[0]).toBe('Maple Court, Other · 300 m');
});

it('applies a fix from during a touch 3 s after the touch ends', async () => {
  const phone = await renderPlaces();
  fireEvent(screen.getByText('All places'), 'touchStart');
  await movePhone(phone, 1000);
  phone.location.isSwitchedOn.setValue(false);

  fireEvent(screen.getByText('All places'), 'touchEnd');
  await advanceTime(4000);

  expect(listRowLabels()[0]).toBe('Alder Row, Other · 200 m');
});
