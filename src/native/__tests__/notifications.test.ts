import { Platform } from 'react-native';
import notifee, { EventType } from '@notifee/react-native';

import { NotifeeNotifications } from '../notifications/NotifeeNotifications';

jest.mock('@notifee/react-native', () => ({
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  __esModule: true,
  default: {
    createChannel: jest.fn(),
    displayNotification: jest.fn(),
    getDisplayedNotifications: jest.fn(),
    getInitialNotification: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));

const library = notifee as unknown as Record<string, jest.Mock>;
const handlePress = jest.fn();
let notifications: NotifeeNotifications;

/** Returns what Notifee received. */
async function postReminder(fields = {}) {
  await notifications.postNotification({
    id: 'maple',
    title: 'You’ve arrived',
    body: 'Maple Court: 4821',
    url: 'doorpin://place/maple',
    isSilent: false,
    timeoutMs: 900_000,
    ...fields,
  });
  return library.displayNotification.mock.lastCall[0];
}

function emitEvent(type: EventType, notification: unknown) {
  const [handleEvent] = library.onBackgroundEvent.mock.lastCall;
  return handleEvent({ type, detail: { notification } });
}

beforeEach(() => {
  jest.clearAllMocks();
  notifications = new NotifeeNotifications();
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it.each([
    ['<b>1&2', '&lt;b&gt;1&amp;2'],
    ['&lt;', '&amp;lt;'],
    ['12  34', '12&nbsp; 34'],
  ])('escapes %j, which Notifee parses as HTML', async (text, html) => {
    expect(await postReminder({ title: text, body: text })).toMatchObject({
      title: html,
      body: html,
      android: { style: { text: html } },
    });
  });

  it('posts a local, expiring notification that the lock screen shows', async () => {
    expect((await postReminder()).android).toMatchObject({
      visibility: 1,
      localOnly: true,
      timeoutAfter: 900_000,
      pressAction: { launchActivity: 'app.doorpin.MainActivity' },
    });
  });

  it.each([
    [true, 1],
    [false, undefined],
  ])(
    'with isSilent=%s sets groupAlertBehavior=%s',
    async (isSilent, expected) => {
      const { android } = await postReminder({ isSilent });

      expect(android.groupAlertBehavior).toBe(expected);
    },
  );

  it('delivers a tap once when it also launched the Activity', async () => {
    const notification = await postReminder();
    library.getInitialNotification.mockResolvedValue({ notification });
    notifications.onPress(handlePress);

    await notifications.deliverLaunchPress();
    await emitEvent(EventType.PRESS, notification);

    expect(handlePress.mock.calls).toEqual([['doorpin://place/maple']]);
  });

  it('converts the string date of a displayed notification', async () => {
    library.getDisplayedNotifications.mockResolvedValue([
      { id: 'maple', date: '1799401260000' },
    ]);

    expect(await notifications.listNotifications()).toEqual([
      { id: 'maple', postedAt: 1_799_401_260_000 },
    ]);
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it('does not escape text', async () => {
    expect((await postReminder({ body: '<b>1&2' })).body).toBe('<b>1&2');
  });

  it.each([
    [true, 'passive'],
    [false, 'active'],
  ])('with isSilent=%s uses the %s level', async (isSilent, expected) => {
    const { ios } = await postReminder({ isSilent });

    expect(ios.interruptionLevel).toBe(expected);
  });
});

it('holds a tap until there is a listener', async () => {
  await emitEvent(EventType.PRESS, await postReminder());

  notifications.onPress(handlePress);

  expect(handlePress).toHaveBeenCalledWith('doorpin://place/maple');
});

it('delivers a tap on each post with the same id', async () => {
  notifications.onPress(handlePress);

  await emitEvent(EventType.PRESS, await postReminder());
  await emitEvent(EventType.PRESS, await postReminder());

  expect(handlePress).toHaveBeenCalledTimes(2);
});

it('ignores a dismissal', async () => {
  notifications.onPress(handlePress);

  await emitEvent(EventType.DISMISSED, await postReminder());

  expect(handlePress).not.toHaveBeenCalled();
});
