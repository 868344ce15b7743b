import { buildPin } from '../../../../test/support/buildPlace';
import type { TestPhone } from '../../../../test/support/createTestPhone';
import {
  advanceTime,
  changePhoneState,
} from '../../../../test/support/userActions';

/** Moves the phone to `buildPin(northM)` and waits for the next fix. */
export async function movePhone(phone: TestPhone, northM: number) {
  await changePhoneState(() =>
    phone.location.position.setValue(buildPin(northM)),
  );
  await advanceTime(1000);
}
