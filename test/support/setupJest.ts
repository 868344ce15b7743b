import { format } from 'node:util';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

/** react-native-awesome-slider causes this notice in debug builds. */
const SLIDER_NOTICE =
  '[Reanimated] Dependencies should only be used on the web';

let consoleMessages: string[] = [];

function recordConsoleMessage(...parts: unknown[]) {
  const message = format(...parts);
  if (!message.startsWith(SLIDER_NOTICE)) {
    consoleMessages.push(message);
  }
}

beforeEach(() => {
  jest.useFakeTimers({
    now: new Date('2027-01-08T09:41:00Z'),
    doNotFake: ['nextTick', 'queueMicrotask'],
  });
  consoleMessages = [];
  console.error = recordConsoleMessage;
  console.warn = recordConsoleMessage;
});

afterEach(() => {
  if (consoleMessages.length > 0) {
    throw new Error(`Unexpected console output:\n${consoleMessages[0]}`);
  }
});
