import { RefreshControl } from 'react-native';
import { fireEvent, screen } from '@testing-library/react-native';

import { buildPlace } from '../../../../test/support/buildPlace';
import { delayRequests } from '../../../../test/support/interceptRequests';
import { renderApp } from '../../../../test/support/renderApp';
import {
  addPlaces,
  buildNumberedPlaces,
  createSyncedPhone,
  replaceCode,
} from '../../../../test/support/syncPhones';
import {
  advanceTime,
  changePhoneState,
  pressButton,
} from '../../../../test/support/userActions';

async function renderSyncedPlaces() {
  const phone = await createSyncedPhone({ places: [buildPlace()] });
  await renderApp(phone);
  return phone;
}

/** Applies an edit and waits until its run has started. */
async function saveEdit(applyEdit: () => void) {
  await changePhoneState(applyEdit);
  await advanceTime(500);
}

async function pullToRefresh() {
  const control = screen.UNSAFE_getByType(RefreshControl);
  await changePhoneState(() => fireEvent(control, 'refresh'));
}

function queryBanner() {
  return screen.queryByRole('button', { name: /^Sync/ });
}

it('shows nothing when everything is synced', async () => {
  await renderSyncedPlaces();

  expect(queryBanner()).not.toBeOnTheScreen();
});

it('shows nothing during a slow upload of one edit', async () => {
  const phone = await renderSyncedPlaces();
  delayRequests(phone, ({ method }) => method !== 'list');

  await saveEdit(() => replaceCode(phone, '4821', '1111'));
  await advanceTime(5000);

  expect(queryBanner()).not.toBeOnTheScreen();
});

it('shows the progress of a long run', async () => {
  const phone = await renderSyncedPlaces();
  delayRequests(phone, ({ recordName }) => recordName.includes('.code-'));

  await saveEdit(() => addPlaces(phone, buildNumberedPlaces(5)));
  await advanceTime(5000);

  expect(queryBanner()).toHaveTextContent('Syncing… 50%');
});

it('shows "Sync pending" from an offline edit until the reconnect', async () => {
  const phone = await renderSyncedPlaces();
  await changePhoneState(() => phone.network.isOnline.setValue(false));
  await saveEdit(() => replaceCode(phone, '4821', '1111'));
  expect(queryBanner()).toHaveTextContent('Sync pending · 1 change');

  await changePhoneState(() => phone.network.isOnline.setValue(true));

  expect(queryBanner()).not.toBeOnTheScreen();
});

it('shows "Sync pending" when the store is unreachable', async () => {
  const phone = await renderSyncedPlaces();
  phone.storeConnection.behavior.setValue('serverError');

  await saveEdit(() => replaceCode(phone, '4821', '1111'));

  expect(queryBanner()).toHaveTextContent('Sync pending · 1 change');
});

it('shows a failure until a retry succeeds', async () => {
  const phone = await renderSyncedPlaces();
  phone.storeConnection.behavior.setValue('refusal');
  await saveEdit(() => replaceCode(phone, '4821', '1111'));
  expect(queryBanner()).toHaveTextContent('Sync failed');

  phone.storeConnection.behavior.setValue('normal');
  await pressButton('Retry sync');

  expect(queryBanner()).not.toBeOnTheScreen();
});

describe('pull to refresh', () => {
  it('lists a place from another phone', async () => {
    const { cloud } = await renderSyncedPlaces();
    await createSyncedPhone({ cloud, places: [buildPlace({ name: 'Gym' })] });

    await pullToRefresh();

    expect(screen.getByRole('button', { name: /^Gym,/ })).toBeOnTheScreen();
  });

  it('says that the phone is offline, with no banner when nothing is pending', async () => {
    const phone = await renderSyncedPlaces();
    await changePhoneState(() => phone.network.isOnline.setValue(false));

    await pullToRefresh();

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    expect(queryBanner()).not.toBeOnTheScreen();
  });
});
