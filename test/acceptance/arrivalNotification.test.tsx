import { screen } from '@testing-library/react-native';

import { buildPin } from '../support/buildPlace';
import { buildHome, listNotificationBodies } from '../support/reminderActions';
import { renderUnlockedApp } from '../support/renderApp';
import {
  changePhoneState,
  flushUpdates,
  openPlace,
  pressControl,
} from '../support/userActions';

it('Arrival notification', async () => {
  const phone = await renderUnlockedApp({
    places: [buildHome({ reminderOn: false })],
    hasReminderPermissions: true,
  });
  await openPlace('Maple Court');
  await pressControl('switch', /^Arrival reminder/);
  await changePhoneState(() => phone.appLifecycle.terminateProcess());
  const earlierRequestCount = phone.network.requests.length;

  await changePhoneState(() => phone.location.position.setValue(buildPin(950)));

  expect(listNotificationBodies(phone)).toEqual(['Maple Court: 4821']);
  expect(phone.network.requests.slice(earlierRequestCount)).toEqual([]);
});

it('opens the place when its notification is pressed', async () => {
  const phone = await renderUnlockedApp({
    places: [buildHome()],
    hasReminderPermissions: true,
  });
  await changePhoneState(() => phone.appLifecycle.terminateProcess());
  await changePhoneState(() => phone.location.position.setValue(buildPin(950)));
  const [notification] = phone.notifications.displayed.getValue();

  await changePhoneState(() =>
    phone.notifications.pressNotification(notification),
  );
  await flushUpdates();

  expect(
    screen.getByRole('heading', { name: 'Maple Court' }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});
