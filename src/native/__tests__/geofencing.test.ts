import { Platform } from 'react-native';
import BackgroundGeolocation from 'react-native-background-geolocation';

import { BackgroundGeofencing } from '../geofencing/BackgroundGeofencing';

jest.mock('react-native-background-geolocation', () => ({
  __esModule: true,
  LogLevel: { Off: 0 },
  PersistMode: { None: 0 },
  default: {},
}));

const POSITION = {
  coords: { latitude: 51.5, longitude: -0.1, accuracy: 12 },
  timestamp: '2027-01-08T09:41:00.000Z',
};
const MOVEMENT_GEOFENCE = {
  identifier: 'significantChange',
  latitude: 51.5,
  longitude: -0.1,
  radius: 500,
  notifyOnEntry: false,
  notifyOnExit: true,
};

function mockLibrary() {
  const state = { enabled: false };
  return Object.assign(BackgroundGeolocation as object, {
    addGeofence: jest.fn().mockResolvedValue(true),
    addGeofences: jest.fn(),
    destroyLocations: jest.fn(),
    getCurrentPosition: jest.fn().mockResolvedValue(POSITION),
    getGeofences: jest.fn(),
    getState: async () => state,
    logger: { destroyLog: jest.fn() },
    onGeofence: jest.fn(),
    onProviderChange: jest.fn(),
    ready: jest.fn().mockResolvedValue(state),
    registerHeadlessTask: jest.fn(),
    removeGeofences: jest.fn(),
    startBackgroundTask: async () => 7,
    startGeofences: jest.fn(() => Object.assign(state, { enabled: true })),
    stop: jest.fn(() => Object.assign(state, { enabled: false })),
    stopBackgroundTask: jest.fn(),
  });
}

let library: ReturnType<typeof mockLibrary>;
let geofencing: BackgroundGeofencing;
const getStatus = jest.fn();
const handleEvent = jest.fn();

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  library = mockLibrary();
  getStatus.mockResolvedValue('granted');
  geofencing = new BackgroundGeofencing({ getStatus });
  geofencing.setEventHandler(handleEvent.mockReset());
});

describe('while listening', () => {
  beforeEach(() => {
    geofencing.eventSource.startListening();
  });

  it('configures monitoring that outlives the app and stores no history', () => {
    expect(library.ready.mock.calls[0][0]).toMatchObject({
      app: { stopOnTerminate: false, startOnBoot: true, enableHeadless: true },
      geolocation: { geofenceInitialTriggerEntry: false },
      logger: { logLevel: 0 },
      persistence: { persistMode: 0, disableProviderChangeRecord: true },
    });
  });

  it.each([
    ['ENTER', 'enter'],
    ['EXIT', 'exit'],
  ])('reports %s as %s', async (action, type) => {
    await library.onGeofence.mock.calls[0][0]({ identifier: 'a', action });

    expect(handleEvent).toHaveBeenCalledWith({ type, regionId: 'a' });
  });

  it('ends the iOS background task when the handler rejects', async () => {
    handleEvent.mockRejectedValue(new Error('Handler failed'));

    await library.onProviderChange.mock.calls[0][0]();

    expect(library.stopBackgroundTask).toHaveBeenCalledWith(7);
  });

  it('reports and recenters an exit from the movement geofence', async () => {
    await library.onGeofence.mock.calls[0][0]({
      identifier: 'significantChange',
      action: 'EXIT',
      location: POSITION,
    });

    expect(handleEvent).toHaveBeenCalledWith({ type: 'significantChange' });
    expect(library.addGeofence).toHaveBeenCalledWith(MOVEMENT_GEOFENCE);
  });

  it('starts the library once', async () => {
    await geofencing.startMonitoring();
    await geofencing.startMonitoring();

    expect(library.startGeofences).toHaveBeenCalledTimes(1);
  });

  it('makes no call that prompts without background permission', async () => {
    getStatus.mockResolvedValue('undetermined');

    await geofencing.startMonitoring();
    await geofencing.getFreshFix();

    expect(library.startGeofences).not.toHaveBeenCalled();
    expect(library.getCurrentPosition).not.toHaveBeenCalled();
  });

  it('converts a position to a fix', async () => {
    expect(await geofencing.getFreshFix()).toEqual({
      lat: 51.5,
      lng: -0.1,
      accuracyM: 12,
      timestamp: 1_799_401_260_000,
    });
  });

  it('resolves null when the position request times out', async () => {
    library.getCurrentPosition.mockRejectedValue(408);

    expect(await geofencing.getFreshFix()).toBeNull();
  });

  it('resolves null for a position that is over 60 seconds old', async () => {
    jest.advanceTimersByTime(60_001);

    expect(await geofencing.getFreshFix()).toBeNull();
  });

  it.each([
    ['android', [[[MOVEMENT_GEOFENCE]]]],
    ['ios', []],
  ] as const)(
    'adds stored geofences again only on Android: platform=%s',
    async (platform, expectedCalls) => {
      jest.replaceProperty(Platform, 'OS', platform);
      library.getGeofences.mockResolvedValue([
        { ...MOVEMENT_GEOFENCE, vertices: [] },
      ]);

      await library.onProviderChange.mock.calls[0][0]();

      expect(library.addGeofences.mock.calls).toEqual(expectedCalls);
    },
  );

  it('centers the movement geofence on a fix while monitoring', async () => {
    await geofencing.startMonitoring();

    await geofencing.getFreshFix();

    expect(library.addGeofence).toHaveBeenCalledWith(MOVEMENT_GEOFENCE);
  });

  it('stores no position while monitoring is stopped', async () => {
    await geofencing.getFreshFix();

    expect(library.addGeofence).not.toHaveBeenCalled();
  });

  it('lists the added regions without the movement geofence', async () => {
    const region = { id: 'a', lat: 1, lng: 2, radiusM: 100 };
    await geofencing.addRegions([region]);
    const [geofences] = library.addGeofences.mock.calls[0];
    library.getGeofences.mockResolvedValue([MOVEMENT_GEOFENCE, ...geofences]);

    expect(await geofencing.listRegions()).toEqual([region]);
  });

  it('never passes an empty list, which would remove every region', async () => {
    await geofencing.removeRegions([]);
    await geofencing.removeRegions(['a']);

    expect(library.removeGeofences.mock.calls).toEqual([[['a']]]);
  });

  it('erases geofences, locations and the log when it stops', async () => {
    await geofencing.stopMonitoring();

    expect(library.removeGeofences).toHaveBeenCalledWith();
    expect(library.destroyLocations).toHaveBeenCalled();
    expect(library.logger.destroyLog).toHaveBeenCalled();
  });
});

describe('in a headless task', () => {
  function runHeadlessTask(name: string) {
    geofencing.eventSource.registerHeadlessTask();
    const [runTask] = library.registerHeadlessTask.mock.calls[0];
    return runTask({ name, params: { identifier: 'a', action: 'ENTER' } });
  }

  it.each([
    ['geofence', [{ type: 'enter', regionId: 'a' }]],
    ['boot', [{ type: 'availabilityChange' }]],
    ['providerchange', [{ type: 'availabilityChange' }]],
    ['location', []],
  ])('translates the %s event', async (name, expectedEvents) => {
    await runHeadlessTask(name);

    expect(handleEvent.mock.calls.flat()).toEqual(expectedEvents);
  });

  it('lets the handler request a fix without calling ready', async () => {
    handleEvent.mockImplementation(() => geofencing.getFreshFix());

    await runHeadlessTask('boot');

    expect(library.getCurrentPosition).toHaveBeenCalled();
    expect(library.ready).not.toHaveBeenCalled();
  });
});
