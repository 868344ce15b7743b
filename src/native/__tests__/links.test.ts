import { Linking, Platform } from 'react-native';

import NativeLinkQueueIOS from '../specs/NativeLinkQueueIOS';
import { SystemLinks } from '../SystemLinks';

jest.mock('../specs/NativeLinkQueueIOS', () => ({
  drainUrls: jest.fn(async () => []),
  onUrlQueued: jest.fn(),
}));

const nativeQueue = NativeLinkQueueIOS as unknown as Record<string, jest.Mock>;
const linking = Linking as unknown as Record<string, jest.Mock>;
const handleUrl = jest.fn();

function createLinks(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  return new SystemLinks();
}

beforeEach(() => {
  jest.clearAllMocks();
});

it('holds an iOS cold-start URL until there is a listener', async () => {
  nativeQueue.drainUrls.mockResolvedValueOnce(['doorpin://place/a']);
  const links = createLinks('ios');
  await jest.advanceTimersByTimeAsync(0);

  links.onUrl(handleUrl);

  expect(handleUrl.mock.calls).toEqual([['doorpin://place/a']]);
});

it('drains the iOS queue when a URL is queued', async () => {
  createLinks('ios').onUrl(handleUrl);
  nativeQueue.drainUrls.mockResolvedValueOnce(['doorpin://pass#a.b']);

  await nativeQueue.onUrlQueued.mock.lastCall[0]();

  expect(handleUrl.mock.calls).toEqual([['doorpin://pass#a.b']]);
});

it('delivers the Android launch URL once across subscriptions', async () => {
  linking.getInitialURL.mockResolvedValue('doorpin://place/a');
  const links = createLinks('android');
  await links.deliverLaunchUrl();

  const unsubscribe = links.onUrl(handleUrl);
  unsubscribe();
  links.onUrl(handleUrl);

  expect(handleUrl.mock.calls).toEqual([['doorpin://place/a']]);
});

it('delivers an Android URL that arrives while the app runs', () => {
  createLinks('android').onUrl(handleUrl);

  linking.addEventListener.mock.lastCall[1]({ url: 'doorpin://place/a' });

  expect(handleUrl.mock.calls).toEqual([['doorpin://place/a']]);
});

it.each([
  ['ios', 'https://maps.apple.com/?daddr=51.477900,-0.000001'],
  ['android', 'geo:51.477900,-0.000001?q=51.477900,-0.000001'],
] as const)('opens directions on %s', async (platform, expectedUrl) => {
  await createLinks(platform).openDirections({ lat: 51.4779, lng: -9e-7 });

  expect(linking.openURL).toHaveBeenCalledWith(expectedUrl);
});
