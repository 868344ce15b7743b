import { AUTO_LOCK_TIMEOUT_MS } from '../../constants/durations';
import type { RemoteStoreFactory } from '../../services/RemoteStore';
import type { Services } from '../../services/Services';

/**
 * Wraps `createRemoteStore`: after `AUTO_LOCK_TIMEOUT_MS` in the background, a
 * request waits for the foreground. A run can thus finish when the user leaves
 * the app, and a suspended run does not resume when an arrival wakes the process.
 */
export function createForegroundStoreFactory(
  services: Pick<Services, 'appLifecycle' | 'clock' | 'createRemoteStore'>,
): RemoteStoreFactory {
  const { appLifecycle, clock } = services;
  const resumeCallbacks: (() => void)[] = [];
  let backgroundStartedAt: number | null = null;

  appLifecycle.onStateChange(state => {
    if (state === 'background') {
      backgroundStartedAt ??= clock.getTime();
    } else if (state === 'active') {
      backgroundStartedAt = null;
      resumeCallbacks.splice(0).forEach(resumeRequest => resumeRequest());
    }
  });

  async function deferRequest<Result>(
    sendRequest: () => Promise<Result>,
  ): Promise<Result> {
    if (
      backgroundStartedAt !== null &&
      Math.abs(clock.getTime() - backgroundStartedAt) >= AUTO_LOCK_TIMEOUT_MS
    ) {
      await new Promise<void>(resolve => resumeCallbacks.push(resolve));
    }
    return sendRequest();
  }

  return accessToken => {
    const store = services.createRemoteStore(accessToken);
    return {
      namespace: store.namespace,
      put: (...parameters) => deferRequest(() => store.put(...parameters)),
      get: (...parameters) => deferRequest(() => store.get(...parameters)),
      delete: recordName => deferRequest(() => store.delete(recordName)),
      list: sinceUpdatedAt => deferRequest(() => store.list(sinceUpdatedAt)),
    };
  };
}
