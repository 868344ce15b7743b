import { act } from '@testing-library/react-native';

import { nodeCryptography } from '../../../../dev/fakes/nodeCryptography';
import type { TestPhone } from '../../../../test/support/createTestPhone';
import {
  flushUpdates,
  pressButton,
  typeText,
} from '../../../../test/support/userActions';
import {
  GOLDEN_PASSPHRASE,
  readGoldenFile,
} from '../../../core/backup/__tests__/goldenBackup';

/** scrypt runs on another thread, which fake timers do not wait for. */
export async function pressButtonAndDeriveKey(name: string) {
  const deriveKey = jest.spyOn(nodeCryptography, 'deriveScryptKey');
  await pressButton(name);
  await act(() =>
    Promise.all(deriveKey.mock.results.map(result => result.value)),
  );
  deriveKey.mockRestore();
  await flushUpdates();
  await flushUpdates();
}

export async function chooseFile(phone: TestPhone, bytes: Uint8Array) {
  phone.files.fileToPick = { name: 'backup.doorpin', bytes };
  await pressButton('Choose backup file');
}

export async function openGoldenBackup(
  phone: TestPhone,
  passphrase = GOLDEN_PASSPHRASE,
) {
  await chooseFile(phone, readGoldenFile());
  await typeText('Passphrase', passphrase);
  await pressButtonAndDeriveKey('Open backup');
}

/** Makes the file picker keep the app in the background until it locks. */
export function lockAppDuringPicker(phone: TestPhone) {
  phone.files.onPickerOpen = async () => {
    phone.appLifecycle.moveToBackground();
    phone.clock.skipTime(120_000);
    phone.appLifecycle.moveToForeground();
  };
}
