import { fireEvent, screen } from '@testing-library/react-native';

import { createUnlockedPhone } from '../../../../test/support/createTestPhone';
import { fillQuickAdd } from '../../../../test/support/placeFormActions';
import { renderApp } from '../../../../test/support/renderApp';
import {
  changePhoneState,
  pressButton,
} from '../../../../test/support/userActions';

async function fireFieldEvent(eventName: string, nativeEvent = {}) {
  const field = screen.getByLabelText('Code');
  await changePhoneState(() => fireEvent(field, eventName, { nativeEvent }));
}

async function renderCodeField(value: string, platform = 'ios') {
  const phone = await createUnlockedPhone();
  Object.assign(phone.config, { platform });
  await renderApp(phone);
  await fillQuickAdd('Gate', value);
  await fireFieldEvent('focus');
}

it('turns off autocorrect, suggestions and autofill', async () => {
  await renderCodeField('HERON42');

  expect(screen.getByDisplayValue('HERON42').props).toMatchObject({
    autoCapitalize: 'none',
    autoComplete: 'off',
    autoCorrect: false,
    importantForAutofill: 'no',
    spellCheck: false,
    textContentType: 'none',
  });
});

it('appends the character of a key', async () => {
  await renderCodeField('4821');

  await pressButton('Type #');

  expect(screen.getByLabelText('Code')).toHaveDisplayValue('4821#');
});

it('inserts consecutive keys at the cursor', async () => {
  await renderCodeField('0715');
  await fireFieldEvent('selectionChange', { selection: { start: 2, end: 2 } });

  await pressButton('Type A');
  await pressButton('Type B');

  expect(screen.getByLabelText('Code')).toHaveDisplayValue('07AB15');
});

it('replaces the selection with the character of a key', async () => {
  await renderCodeField('0715');
  await fireFieldEvent('selectionChange', { selection: { start: 1, end: 3 } });

  await pressButton('Type *');

  expect(screen.getByLabelText('Code')).toHaveDisplayValue('0*5');
});

it.each([
  ['ios', 'default'],
  ['android', 'visible-password'],
])(
  'on %s switches from the number pad to %s',
  async (platform, keyboardType) => {
    await renderCodeField('', platform);
    expect(screen.getByLabelText('Code')).toHaveProp(
      'keyboardType',
      'number-pad',
    );

    await pressButton('Use the full keyboard');

    expect(screen.getByLabelText('Code')).toHaveProp(
      'keyboardType',
      keyboardType,
    );
  },
);
