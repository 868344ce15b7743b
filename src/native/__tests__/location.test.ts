import { AppState } from 'react-native';
import Geolocation from 'react-native-geolocation-service';

import { location } from '../location';

jest.mock('react-native-background-geolocation', () => ({}));
jest.mock('react-native-geolocation-service', () => ({
  clearWatch: jest.fn(),
  watchPosition: jest.fn(() => 0),
}));

function emitAppState(state: string) {
  (AppState.addEventListener as jest.Mock).mock.lastCall[1](state);
}

beforeEach(() => {
  jest.clearAllMocks();
  location.watchFixes(jest.fn());
});

it('keeps one watch through a biometric prompt', () => {
  emitAppState('inactive');
  emitAppState('active');

  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
});

it('stops the watch in the background', () => {
  emitAppState('background');

  expect(Geolocation.clearWatch).toHaveBeenCalledWith(0);
});

it('restarts the watch on return to the foreground', () => {
  emitAppState('background');
  emitAppState('active');

  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
});
