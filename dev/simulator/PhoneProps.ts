import type { FakePhone } from '../fakes/createFakePhone';

export interface PhoneProps {
  phone: FakePhone;
}
