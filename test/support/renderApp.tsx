import { render } from '@testing-library/react-native';

import { FakePhoneApp } from '../../dev/FakePhoneApp';
import {
  createUnlockedPhone,
  type PhoneSetup,
  type TestPhone,
} from './createTestPhone';
import { flushUpdates } from './userActions';

/** Cold-starts the app on `phone`. Unless it is the first run, it prompts. */
export async function renderApp(phone: TestPhone) {
  await jest.advanceTimersByTimeAsync(0);
  phone.appLifecycle.relaunchApp();
  render(<FakePhoneApp phone={phone} />);
  await flushUpdates();
  await flushUpdates();
}

/** Renders the app on the Places tab of a new phone. */
export async function renderUnlockedApp(setup: PhoneSetup = {}) {
  const phone = await createUnlockedPhone(setup);
  await renderApp(phone);
  return phone;
}
