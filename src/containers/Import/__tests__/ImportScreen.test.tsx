import { screen } from '@testing-library/react-native';

import { buildPlace } from '../../../../test/support/buildPlace';
import {
  getRuntime,
  type PhoneSetup,
  type TestPhone,
} from '../../../../test/support/createTestPhone';
import { renderUnlockedApp } from '../../../../test/support/renderApp';
import {
  changePhoneState,
  pressButton,
  pressControl,
  suspendApp,
  typeText,
} from '../../../../test/support/userActions';
import { encodeUtf8 } from '../../../core/encoding/utf8';

const FOUR_LINES = 'Anna: 1111\nBen: 2222\nCleo: 3333\nDan: 4444';

async function renderImport(setup?: PhoneSetup) {
  const phone = await renderUnlockedApp(setup);
  await pressControl('tab', 'Settings');
  await pressButton(/^Import codes/);
  return phone;
}

async function submitNotes(text: string) {
  await typeText('Your notes', text);
  await pressButton('Find codes');
}

async function chooseCsvFile(phone: TestPhone, text: string) {
  phone.files.fileToPick = { name: 'codes.csv', bytes: encodeUtf8(text) };
  await pressButton(/^Choose a CSV file/);
}

function listSavedValues(phone: TestPhone) {
  return getRuntime(phone)
    .vault.listRecords('code')
    .map(code => code.value);
}

describe('ImportScreen', () => {
  it('saves the checked rows and opens the list', async () => {
    const phone = await renderImport();
    await submitNotes('Mum: 0070\nDad: 5555');

    await pressControl('checkbox', /^Dad/);
    await pressButton('Save 1 code');

    expect(listSavedValues(phone)).toEqual(['0070']);
    expect(screen.getByRole('button', { name: /^Mum,/ })).toBeOnTheScreen();
  });

  it('saves an edited row', async () => {
    const phone = await renderImport();
    await submitNotes('Mum: 4821');

    await pressButton(/^Edit Mum/);
    await typeText('Code', ' 4821# ');
    await pressButton('Done');
    await pressButton('Save 1 code');

    expect(listSavedValues(phone)).toEqual(['4821#']);
  });

  it('lists a duplicate unchecked', async () => {
    await renderImport({ places: [buildPlace()] });

    await submitNotes('Maple Court: 4821');

    expect(
      screen.getByRole('checkbox', { name: /Duplicate$/ }),
    ).not.toBeChecked();
  });

  it('discloses no duplicate after a cancelled prompt', async () => {
    const phone = await renderImport({ places: [buildPlace()] });
    await changePhoneState(() => phone.clock.skipTime(61_000));
    phone.keychain.nextPromptResult.setValue('cancelled');

    await submitNotes('Maple Court: 4821');

    expect(
      screen.queryByRole('checkbox', { name: /Duplicate$/ }),
    ).not.toBeOnTheScreen();
  });

  it('saves the chosen part of an ambiguous line', async () => {
    const phone = await renderImport();
    await submitNotes('Storage 214 5580');

    await pressButton('5580');
    await pressButton('Save 1 code');

    expect(listSavedValues(phone)).toEqual(['5580']);
  });

  it('names the place that it suggests for an ambiguous line', async () => {
    await renderImport();

    await submitNotes('Mum gate 1111\nAlarm 2222');

    expect(screen.getByText('Is this a code for “Mum”?')).toBeOnTheScreen();
  });

  it('fills the editor with the candidate of an ambiguous line', async () => {
    await renderImport();
    await submitNotes('Mum gate 1111\nAlarm 2222');

    await pressButton('Edit');

    expect(screen.getByDisplayValue('2222')).toBeOnTheScreen();
  });

  it('requires a name for a candidate that has none', async () => {
    await renderImport();
    await submitNotes('Hi! Your code is 482913');

    await pressButton('482913');
    await pressButton('Done');

    expect(screen.getByText('Give this place a name.')).toBeOnTheScreen();
  });

  it('asks before it saves without an ambiguous line', async () => {
    const phone = await renderImport();
    await submitNotes('Mum: 4821\nWillow Park 2048 7315');

    await pressButton('Save 1 code');
    await pressButton('Save the rest');

    expect(listSavedValues(phone)).toEqual(['4821']);
  });

  it('keeps the preview when the free limit opens Upgrade', async () => {
    const phone = await renderImport();
    await submitNotes(FOUR_LINES);

    await pressButton('Save 4 codes');
    await pressButton('Close');
    await pressControl('checkbox', /^Ben/);
    await pressButton('Save 3 codes');

    expect(listSavedValues(phone)).toEqual(['1111', '3333', '4444']);
  });

  it('keeps the preview of a file through a lock', async () => {
    const phone = await renderImport();
    await chooseCsvFile(phone, 'name;code\nMum;0070');

    await suspendApp(phone, 120_000);
    await pressButton('Save 1 code');

    expect(listSavedValues(phone)).toEqual(['0070']);
  });

  it('keeps the preview when the save fails', async () => {
    const phone = await renderImport();
    await submitNotes('Mum: 4821');
    phone.database.isDiskFull.setValue(true);

    await pressButton('Save 1 code');

    expect(screen.getByText(/^That wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /^Mum/ })).toBeChecked();
  });

  it('reports a place that was added for excess notes', async () => {
    const phone = await renderImport({
      places: [buildPlace({ notes: 'a'.repeat(500) })],
    });
    await chooseCsvFile(phone, 'name,code,notes\nMaple Court,1111,Ring twice');

    await pressButton('Save 1 code');

    expect(screen.getByText(/^Saved, with 1 extra place/)).toBeOnTheScreen();
  });

  it('names a missing column', async () => {
    const phone = await renderImport();

    await chooseCsvFile(phone, 'name,label\nMum,Gate');

    expect(screen.getByText(/^It has no “code” column/)).toBeOnTheScreen();
  });

  it('returns from the preview to the notes on Android back', async () => {
    const phone = await renderImport();
    await submitNotes('Mum: 4821');

    await changePhoneState(() => phone.backButton.pressButton());

    expect(screen.getByDisplayValue('Mum: 4821')).toBeOnTheScreen();
  });

  it('returns from an edited preview to the notes after a confirmation', async () => {
    await renderImport();
    await submitNotes('Mum: 4821');
    await pressControl('checkbox', /^Mum/);

    await pressButton('Back');
    await pressButton('Go back');

    expect(screen.getByDisplayValue('Mum: 4821')).toBeOnTheScreen();
  });

  it('returns to the notes when every line is skipped', async () => {
    await renderImport();
    await submitNotes('Storage 214 5580');

    await pressButton('Skip');

    expect(screen.getByDisplayValue('Storage 214 5580')).toBeOnTheScreen();
  });

  it('asks before it discards typed notes', async () => {
    await renderImport();
    await typeText('Your notes', 'Mum: 4821');

    await pressButton('Back');

    expect(screen.getByText('Discard this import?')).toBeOnTheScreen();
  });
});
