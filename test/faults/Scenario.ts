import type { TestPhone } from '../support/createTestPhone';

export interface PhoneState {
  /** By name. A test photo is one byte, and `photos` holds those bytes. */
  places: Record<string, { codes: string[]; photos: number[] }>;
  /** The guest passes whose record is in the store. */
  storedPassCount: number;
  archivedFileCount: number;
  syncOn: boolean;
}

/** One user action, and the states that a relaunch can find after it. */
export interface Scenario {
  name: string;
  createPhone: () => Promise<TestPhone>;
  /** Does what the screen does. It throws when the screen shows an error. */
  runOperation: (phone: TestPhone) => unknown;
  oldState: PhoneState;
  /** Omitted when the operation is atomic: an error then means `oldState`. */
  intermediateStates?: PhoneState[];
  newState: PhoneState;
  /** The keychain has no vault key during the operation, and has it afterwards. */
  isKeyLost?: boolean;
  /** The code values, by place name, that another device gets after success. */
  syncedCodes?: Record<string, string[]>;
}

export const EMPTY_STATE: PhoneState = {
  places: {},
  storedPassCount: 0,
  archivedFileCount: 0,
  syncOn: false,
};
