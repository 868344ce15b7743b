import { fireEvent, screen } from '@testing-library/react-native';

import { buildPin } from '../../../../test/support/buildPlace';
import {
  createUnlockedPhone,
  type TestPhone,
} from '../../../../test/support/createTestPhone';
import {
  dragPin,
  listStoredPlaces,
  openPinStep,
  saveFromPinStep,
  tapMap,
} from '../../../../test/support/placeFormActions';
import { renderApp } from '../../../../test/support/renderApp';
import {
  advanceTime,
  changePhoneState,
  pressButton,
} from '../../../../test/support/userActions';

async function renderPinStep(setUpPhone?: (phone: TestPhone) => void) {
  const phone = await createUnlockedPhone({ hasReminderPermissions: true });
  setUpPhone?.(phone);
  await renderApp(phone);
  await openPinStep();
  await advanceTime(1000);
  return phone;
}

function renderImprecisePinStep() {
  return renderPinStep(phone => phone.location.accuracyM.setValue(35));
}

async function savePlace(phone: TestPhone) {
  await saveFromPinStep();
  return listStoredPlaces(phone)[0];
}

async function runAccessibilityAction(label: string, actionName: string) {
  const element = screen.getByLabelText(label);
  await changePhoneState(() =>
    fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

describe('fix', () => {
  it.each([
    [20, 51.5462],
    [21, null],
  ])('at an accuracy of %i m saves the latitude %p', async (accuracyM, lat) => {
    const phone = await renderPinStep(({ location }) =>
      location.accuracyM.setValue(accuracyM),
    );

    expect(await savePlace(phone)).toMatchObject({ lat });
  });

  it('shows the accuracy until the timeout', async () => {
    await renderImprecisePinStep();

    await advanceTime(13_000);

    expect(screen.getByText('±35 m')).toBeOnTheScreen();
  });

  it('offers the approximate location after 15 seconds', async () => {
    const phone = await renderImprecisePinStep();

    await advanceTime(14_100);
    await pressButton('Use approximate location');

    expect(await savePlace(phone)).toMatchObject({ lat: 51.5462 });
  });

  it('offers manual placement after 15 seconds', async () => {
    const phone = await renderImprecisePinStep();

    await advanceTime(14_100);
    await pressButton('Place it myself');
    await tapMap(60);

    expect(await savePlace(phone)).toMatchObject(buildPin(60));
  });

  it('does not move a dragged pin', async () => {
    const phone = await renderImprecisePinStep();
    await dragPin(30);

    phone.location.accuracyM.setValue(5);
    await advanceTime(2000);

    expect(await savePlace(phone)).toMatchObject(buildPin(30));
  });

  it('moves a dragged pin after the locate button is pressed', async () => {
    const phone = await renderPinStep();
    await dragPin(30);

    await pressButton('Move the pin to my location');
    await advanceTime(1000);

    expect(await savePlace(phone)).toMatchObject({ lat: 51.5462 });
  });

  it('does not restore a removed pin when the step reopens', async () => {
    const phone = await renderPinStep();
    await pressButton('Remove pin');

    await pressButton('Back');
    await pressButton('Next');
    await advanceTime(2000);

    expect(await savePlace(phone)).toMatchObject({ lat: null });
  });
});

describe('location access', () => {
  it('is explained before it is requested', async () => {
    const phone = await renderPinStep(({ permissions }) =>
      permissions.setStatus('location', 'undetermined'),
    );

    expect(screen.getByText(/^Doorpin uses your location/)).toBeOnTheScreen();
    expect(phone.permissions.requestedNames).toEqual([]);
  });

  it('sets the pin once it is granted', async () => {
    const phone = await renderPinStep(({ permissions }) =>
      permissions.setStatus('location', 'undetermined'),
    );

    await pressButton('Allow location');
    await advanceTime(1000);

    expect(phone.permissions.requestedNames).toEqual(['location']);
    expect(await savePlace(phone)).toMatchObject({ lat: 51.5462 });
  });

  it.each(['denied', 'blocked'] as const)(
    'allows a manual pin when %s',
    async status => {
      const phone = await renderPinStep(({ permissions }) =>
        permissions.setStatus('location', status),
      );

      await tapMap(0);
      await dragPin(40);

      expect(screen.getByText('Location isn’t allowed')).toBeOnTheScreen();
      expect(await savePlace(phone)).toMatchObject(buildPin(40));
    },
  );

  it('is read again on return from Settings', async () => {
    const phone = await renderPinStep(({ permissions }) =>
      permissions.setStatus('location', 'blocked'),
    );

    await pressButton('Open Settings');
    phone.permissions.setStatus('location', 'granted');
    await changePhoneState(() => phone.appLifecycle.moveToForeground());
    await advanceTime(1000);

    expect(await savePlace(phone)).toMatchObject({ lat: 51.5462 });
  });

  it('is reported when it is approximate only', async () => {
    await renderPinStep(phone => phone.permissions.isPrecise.setValue(false));

    expect(screen.getByText('Precise location is off')).toBeOnTheScreen();
  });

  it('is reported until the location switch is on', async () => {
    const phone = await renderPinStep(({ location }) =>
      location.isSwitchedOn.setValue(false),
    );
    expect(screen.getByText('Location is off')).toBeOnTheScreen();

    await changePhoneState(() => phone.location.isSwitchedOn.setValue(true));
    await advanceTime(2000);

    expect(screen.queryByText('Location is off')).not.toBeOnTheScreen();
  });
});

it('moves the pin 10 m on an accessibility action of the map', async () => {
  const phone = await renderPinStep();

  await runAccessibilityAction('Map', 'north');

  expect((await savePlace(phone)).lat).toBeCloseTo(51.54629, 6);
});

describe('radius', () => {
  it('increases by 50 m on the increment action', async () => {
    const phone = await renderPinStep();

    await runAccessibilityAction('Remind me within', 'increment');

    expect(await savePlace(phone)).toMatchObject({ radiusM: 150 });
  });

  it('does not decrease below 50 m', async () => {
    const phone = await renderPinStep();

    await runAccessibilityAction('Remind me within', 'decrement');
    await runAccessibilityAction('Remind me within', 'decrement');

    expect(await savePlace(phone)).toMatchObject({ radiusM: 50 });
  });
});
