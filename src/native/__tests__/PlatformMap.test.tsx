import { fireEvent, render, screen } from '@testing-library/react-native';

import { PlatformMap } from '../views/PlatformMap';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');

  function MockMap({ ref, onMapReady }: Record<string, unknown>) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View testID='map' onMapReady={onMapReady} />;
  }
  return { __esModule: true, default: MockMap };
});

function buildMap(lat: number) {
  return (
    <PlatformMap
      center={{ lat, lng: 0 }}
      pin={null}
      radiusM={100}
      tintColor='#FFB000'
      isDark={false}
    />
  );
}

function listCameraLatitudes() {
  return mockAnimateToRegion.mock.calls.map(([region]) => region.latitude);
}

beforeEach(() => {
  render(buildMap(51));
  fireEvent(screen.getByTestId('map'), 'mapReady');
  mockAnimateToRegion.mockClear();
});

it('moves the camera to a new center', () => {
  screen.rerender(buildMap(52));

  expect(listCameraLatitudes()).toEqual([52]);
});

it('does not move the camera for an equal center', () => {
  screen.rerender(buildMap(51));

  expect(listCameraLatitudes()).toEqual([]);
});

it('moves the camera again when Android reattaches the map', () => {
  fireEvent(screen.getByTestId('map'), 'mapReady');

  expect(listCameraLatitudes()).toEqual([51]);
});
