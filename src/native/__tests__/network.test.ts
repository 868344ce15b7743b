import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from '../createNetwork';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

const library = NetInfo as unknown as Record<string, jest.Mock>;

it('disables the reachability request', () => {
  createNetwork();

  expect(library.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});

it('reports only changes of the connection', () => {
  const handleChange = jest.fn();
  createNetwork().onConnectionChange(handleChange);
  const [emitState] = library.addEventListener.mock.lastCall;

  for (const isConnected of [null, true, false, false, true, true]) {
    emitState({ isConnected });
  }

  expect(handleChange.mock.calls).toEqual([[false], [true]]);
});
