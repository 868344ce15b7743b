import { Platform } from 'react-native';
import notifee from '@notifee/react-native';
import * as PermissionsLibrary from 'react-native-permissions';

import { FakeDisk } from '../../../dev/fakes/FakeDisk';
import { FakeKeyValueStorage } from '../../../dev/fakes/FakeKeyValueStorage';
import { createPermissions } from '../permissions/createPermissions';

jest.mock('@notifee/react-native', () => ({ isChannelBlocked: jest.fn() }));
jest.mock('react-native-permissions', () => ({
  check: jest.fn(),
  checkLocationAccuracy: jest.fn(),
  checkNotifications: async () => ({ status: 'granted' }),
  request: jest.fn(),
  requestMultiple: jest.fn(),
}));

const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';
const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';

const library = PermissionsLibrary as unknown as Record<string, jest.Mock>;
let storage: FakeKeyValueStorage;

function createAdapter(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  return createPermissions(storage);
}

beforeEach(() => {
  storage = new FakeKeyValueStorage(new FakeDisk());
  library.check.mockResolvedValue('denied');
  library.request.mockReset().mockResolvedValue('blocked');
});

describe('on iOS', () => {
  it.each([
    ['denied', 'undetermined'],
    ['limited', 'granted'],
    ['blocked', 'blocked'],
    ['unavailable', 'blocked'],
  ])('maps %s to %s', async (libraryStatus, expected) => {
    library.check.mockResolvedValue(libraryStatus);

    expect(await createAdapter('ios').getStatus('contacts')).toBe(expected);
  });

  it.each([
    ['granted', 'full', true],
    ['granted', 'reduced', false],
    ['blocked', 'full', false],
  ])(
    'with %s location and %s accuracy reports precise=%s',
    async (status, accuracy, expected) => {
      library.check.mockResolvedValue(status);
      library.checkLocationAccuracy.mockResolvedValue(accuracy);

      expect(await createAdapter('ios').isLocationPrecise()).toBe(expected);
    },
  );

  it.each([
    ['granted', [['ios.permission.LOCATION_ALWAYS']]],
    ['denied', []],
  ])(
    'with location %s, a background request makes the calls %j',
    async (status, expectedCalls) => {
      library.check.mockResolvedValue(status);

      await createAdapter('ios').requestPermission('backgroundLocation');

      expect(library.request.mock.calls).toEqual(expectedCalls);
    },
  );
});

describe('on Android', () => {
  it.each([
    [0, 'undetermined'],
    [1, 'denied'],
    [2, 'blocked'],
  ])(
    'after %i refusals a new process reports %s',
    async (refusalCount, expected) => {
      for (let index = 0; index < refusalCount; index++) {
        await createAdapter('android').requestPermission('contacts');
      }

      expect(await createAdapter('android').getStatus('contacts')).toBe(
        expected,
      );
    },
  );

  it('discards a refusal once the permission has been granted', async () => {
    const permissions = createAdapter('android');
    await permissions.requestPermission('camera');
    library.check.mockResolvedValueOnce('granted');

    await permissions.getStatus('camera');

    expect(await permissions.getStatus('camera')).toBe('undetermined');
  });

  it('requests approximate and precise location together', async () => {
    library.requestMultiple.mockResolvedValue({ [COARSE_LOCATION]: 'denied' });

    await createAdapter('android').requestPermission('location');

    expect(library.requestMultiple).toHaveBeenCalledWith([
      COARSE_LOCATION,
      FINE_LOCATION,
    ]);
  });

  it('reports approximate location as granted but not precise', async () => {
    library.check.mockImplementation(async permission =>
      permission === COARSE_LOCATION ? 'granted' : 'denied',
    );
    const permissions = createAdapter('android');

    expect(await permissions.getStatus('location')).toBe('granted');
    expect(await permissions.isLocationPrecise()).toBe(false);
  });

  it.each([
    [true, 'blocked'],
    [false, 'granted'],
  ])(
    'with isChannelBlocked=%s reports notifications as %s',
    async (isBlocked, expected) => {
      jest.mocked(notifee.isChannelBlocked).mockResolvedValue(isBlocked);

      const status = await createAdapter('android').getStatus('notifications');

      expect(status).toBe(expected);
    },
  );
});
