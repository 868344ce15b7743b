import { screen } from '@testing-library/react-native';

import type { TestPhone } from './createTestPhone';
import { renderUnlockedApp } from './renderApp';
import { changePhoneState, openPlace, pressButton } from './userActions';

export async function openShareScreen() {
  await openPlace('Maple Court');
  await pressButton('Guest pass');
}

/** Returns the link on the last line of the last shared message. */
export function getSharedUrl(phone: TestPhone) {
  return phone.shareSheet.lastMessage.getValue()!.split('\n').pop()!;
}

export async function openUrl(phone: TestPhone, url: string) {
  await changePhoneState(() => phone.links.openUrl(url));
}

/** Renders a phone with no places that uses the same store as `owner`. */
export function renderGuestPhone(owner: TestPhone) {
  return renderUnlockedApp({ cloud: owner.cloud });
}

/** Replaces the rendered app of `owner` with that of a guest. */
export function switchToGuestPhone(owner: TestPhone) {
  screen.unmount();
  return renderGuestPhone(owner);
}
