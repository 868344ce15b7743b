import { screen } from '@testing-library/react-native';

import { buildPlace } from '../../../../test/support/buildPlace';
import { getRuntime } from '../../../../test/support/createTestPhone';
import { renderUnlockedApp } from '../../../../test/support/renderApp';
import {
  pressButton,
  pressControl,
  typeText,
} from '../../../../test/support/userActions';
import { lockAppDuringPicker, pressButtonAndDeriveKey } from './backupActions';

async function renderBackup(place = buildPlace()) {
  const phone = await renderUnlockedApp({ places: [place] });
  await pressButton('Back up');
  return phone;
}

async function submitPassphrase(
  passphrase = 'correct horse battery',
  confirmation = passphrase,
) {
  await typeText('Passphrase', passphrase);
  await typeText('Passphrase again', confirmation);
  await pressButtonAndDeriveKey('Save backup');
}

describe('BackupScreen', () => {
  it('saves a file and shows its time in Settings', async () => {
    const phone = await renderBackup();

    await submitPassphrase();
    await pressButton('Done');
    await pressControl('tab', 'Settings');

    expect(phone.files.savedFiles).toHaveLength(1);
    expect(screen.getByText(/^Last backup today at 0?9:41/)).toBeOnTheScreen();
  });

  it('saves no file after a failed prompt', async () => {
    const phone = await renderBackup();
    phone.keychain.nextPromptResult.setValue('notRecognized');

    await submitPassphrase();

    expect(phone.files.savedFiles).toHaveLength(0);
  });

  it.each([
    ['', '', 'Use at least 10 characters.'],
    ['correct horse', 'correct house', 'The two passphrases don’t match.'],
  ])('refuses %j with %j', async (passphrase, confirmation, message) => {
    await renderBackup();

    await submitPassphrase(passphrase, confirmation);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('shows progress until the picker closes', async () => {
    const phone = await renderBackup();
    phone.files.onPickerOpen = () => new Promise(() => undefined);

    await submitPassphrase();

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
      now: 100,
    });
  });

  it('finishes when the picker outlasts the auto-lock', async () => {
    lockAppDuringPicker(await renderBackup());

    await submitPassphrase();

    expect(screen.getByText('1 place · 1 code')).toBeOnTheScreen();
  });

  it('reports a failed write', async () => {
    const phone = await renderBackup();
    phone.files.onPickerOpen = () => Promise.reject(new Error('ENOSPC'));

    await submitPassphrase();

    expect(screen.getByText('The backup wasn’t saved')).toBeOnTheScreen();
  });

  it('offers a backup without photos above the size limit', async () => {
    const phone = await renderBackup(
      buildPlace({ photos: [Uint8Array.of(1)] }),
    );
    jest
      .spyOn(getRuntime(phone).vault, 'readPhotoBytes')
      .mockReturnValue(new Uint8Array(50_000_001));
    await submitPassphrase();

    await pressButtonAndDeriveKey('Save without photos');

    expect(screen.getByText('1 place · 1 code')).toBeOnTheScreen();
  });
});

describe('BackupSuggestionBanner', () => {
  it('disappears when dismissed', async () => {
    await renderUnlockedApp({ places: [buildPlace()] });
    const title = screen.getByText('Your codes are only on this phone');

    await pressButton('Not now');

    expect(title).not.toBeOnTheScreen();
  });
});
