import { AppRegistry, Platform } from 'react-native';
import { render } from '@testing-library/react-native';

import type { NativeServices } from '../createNativeServices';
import { startApp } from '../startApp';

jest.mock('../../App', () => () => null);
jest.mock('../../core/Runtime', () => ({ startRuntime: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({ readDir: async () => [] }));

function startProcess(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  const registerComponent = jest
    .spyOn(AppRegistry, 'registerComponent')
    .mockImplementation();
  const eventSource = {
    registerHeadlessTask: jest.fn(),
    startListening: jest.fn(),
  };
  startApp({
    geofencing: { eventSource },
    links: { deliverLaunchUrl: jest.fn() },
    notifications: { deliverLaunchPress: jest.fn() },
  } as unknown as NativeServices);
  const [, getComponent] = registerComponent.mock.lastCall!;
  return { eventSource, Root: getComponent() };
}

it('listens for geofences on iOS with no component mounted', () => {
  const { eventSource } = startProcess('ios');

  expect(eventSource.startListening).toHaveBeenCalledTimes(1);
});

it('only registers the headless task on Android with no Activity', () => {
  const { eventSource } = startProcess('android');

  expect(eventSource.registerHeadlessTask).toHaveBeenCalledTimes(1);
  expect(eventSource.startListening).not.toHaveBeenCalled();
});

it('listens for geofences in each Android Activity', () => {
  const { eventSource, Root } = startProcess('android');

  render(<Root />).unmount();
  render(<Root />);

  expect(eventSource.startListening).toHaveBeenCalledTimes(2);
});
