import { act, fireEvent, screen } from '@testing-library/react-native';

import type { TestPhone } from './createTestPhone';

/** An effect can start work whose result schedules a further effect. */
const FLUSH_PASS_COUNT = 3;

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs pending promises, effects and zero-delay timers. It takes 3 ms. */
export async function flushUpdates() {
  for (let pass = 0; pass < FLUSH_PASS_COUNT; pass++) {
    await advanceTime(1);
  }
}

/** Changes a fake while the app is rendered. */
export async function changePhoneState(applyChange: () => unknown) {
  await act(async () => {
    applyChange();
  });
  await flushUpdates();
}

export async function pressControl(role: string, name: string | RegExp) {
  const control = screen.getByRole(role, { name });
  await changePhoneState(() => fireEvent.press(control));
}

export async function pressButton(name: string | RegExp) {
  await pressControl('button', name);
}

/** Types into the field with `label`; `index` selects among several. */
export async function typeText(
  label: string | RegExp,
  text: string,
  index = 0,
) {
  const field = screen.getAllByLabelText(label)[index];
  await changePhoneState(() => fireEvent.changeText(field, text));
}

/** Opens a place from its row in the list. */
export async function openPlace(name: string) {
  await pressButton(new RegExp(`^${name},`));
}

/** Moves the app to the background for `durationMs`, then returns to it. */
export async function suspendApp(phone: TestPhone, durationMs: number) {
  await changePhoneState(() => phone.appLifecycle.moveToBackground());
  await changePhoneState(() => phone.clock.skipTime(durationMs));
  await changePhoneState(() => phone.appLifecycle.moveToForeground());
}
