import type { FakePhone } from '../fakes/createFakePhone';

declare global {
  interface Window {
    /** The preview's phone, for Playwright and the browser console. */
    fakePhone: FakePhone;
  }
}
