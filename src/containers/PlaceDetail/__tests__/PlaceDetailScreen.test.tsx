import { fireEvent, screen } from '@testing-library/react-native';

import { GREEN_DOOR_JPEG } from '../../../../dev/sampleData/samplePhotos';
import { getRuntime } from '../../../../test/support/createTestPhone';
import { renderUnlockedApp } from '../../../../test/support/renderApp';
import { renderPlaceDetail } from '../../../../test/support/renderPlaceDetail';
import {
  advanceTime,
  changePhoneState,
  flushUpdates,
  pressButton,
  pressControl,
} from '../../../../test/support/userActions';

const PIN = { lat: 48.8566, lng: 2.3522 };
const EXPIRED_CODE = {
  label: 'Loading bay',
  value: '2207',
  expiresAt: '2027-01-01T00:00:00.000Z',
};

function getStoredPlace(phone) {
  return getRuntime(phone).vault.listRecords('place')[0];
}

describe('Pin moved', () => {
  it('appears at 28 m from the saved spot', async () => {
    await renderPlaceDetail({ ...PIN, savedLat: 48.85685 });

    expect(screen.queryByText('Pin moved')).toBeOnTheScreen();
  });

  it('does not appear at 22 m from the saved spot', async () => {
    await renderPlaceDetail({ ...PIN, savedLat: 48.8568 });

    expect(screen.queryByText('Pin moved')).not.toBeOnTheScreen();
  });

  it('makes the pin the saved spot on "Keep new spot"', async () => {
    const phone = await renderPlaceDetail({ ...PIN, savedLat: 48.857 });

    await pressButton('Keep new spot');

    expect(getStoredPlace(phone)).toMatchObject({
      lat: 48.8566,
      savedLat: 48.8566,
    });
  });
});

describe('expiry', () => {
  it('shows the time that a code has left', async () => {
    await renderPlaceDetail({
      codes: [{ value: '4821', expiresAt: '2027-01-11T09:41:00.000Z' }],
    });

    expect(screen.getByText('Expires in 3 days')).toBeOnTheScreen();
  });

  it('marks a code that expires while the screen is open', async () => {
    await renderPlaceDetail({
      codes: [{ value: '4821', expiresAt: '2027-01-08T09:41:10.000Z' }],
    });

    await advanceTime(16_000);

    expect(screen.getByText('Expired')).toBeOnTheScreen();
  });

  it('still reveals an expired code', async () => {
    await renderPlaceDetail({ codes: [EXPIRED_CODE] });

    await pressButton('Reveal');

    expect(screen.getByLabelText('2 2 0 7')).toBeOnTheScreen();
  });

  it('deletes an expired code and keeps the other', async () => {
    const phone = await renderPlaceDetail({
      codes: [EXPIRED_CODE, { value: '4821' }],
    });

    await pressButton('Options for Loading bay');
    await pressButton('Delete code');

    expect(getRuntime(phone).vault.listRecords('code')).toMatchObject([
      { value: '4821' },
    ]);
  });
});

it('opens directions to the pin', async () => {
  const phone = await renderPlaceDetail(PIN);

  await pressButton('Directions');

  expect(phone.links.lastDestination.getValue()).toEqual(PIN);
});

it('turns "Show code in the reminder" off', async () => {
  const phone = await renderPlaceDetail(PIN);

  await pressControl('switch', /^Show code in the reminder/);

  expect(getStoredPlace(phone).isCodeShownOnArrival).toBe(false);
});

it('says so when a switch cannot be saved', async () => {
  const phone = await renderPlaceDetail(PIN);
  phone.database.isDiskFull.setValue(true);

  await pressControl('switch', /^Arrival reminder/);

  expect(screen.getByText(/That wasn’t saved/)).toBeOnTheScreen();
});

it('names what a delete removes', async () => {
  await renderPlaceDetail({ photos: [GREEN_DOOR_JPEG, GREEN_DOOR_JPEG] });

  await pressButton('Delete');

  expect(screen.getByText(/its 1 code and 2 photos/)).toBeOnTheScreen();
});

it('returns to the list after a delete', async () => {
  await renderPlaceDetail();

  await pressButton('Delete');
  await pressButton('Delete');

  expect(screen.getByText('Add your first code')).toBeOnTheScreen();
});

it('does not report its own delete as a missing place', async () => {
  await renderPlaceDetail();
  await pressButton('Delete');

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(
    screen.queryByText('This place was deleted', { hidden: true }),
  ).not.toBeOnTheScreen();
  await flushUpdates();
});

it('explains a link to a deleted place', async () => {
  const phone = await renderUnlockedApp();

  await changePhoneState(() => phone.links.openUrl('doorpin://place/missing'));

  expect(screen.getByText('This place was deleted')).toBeOnTheScreen();
});
