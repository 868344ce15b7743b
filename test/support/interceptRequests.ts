import {
  RemoteStoreError,
  type RemoteStore,
} from '../../src/services/RemoteStore';
import type { TestPhone } from './createTestPhone';

interface StoreRequest {
  method: 'put' | 'get' | 'delete' | 'list';
  /** Empty for `list`. */
  recordName: string;
  sendRequest: () => Promise<unknown>;
}

/** Routes later runs' requests through `handleRequest`. Returns the undo. */
export function interceptRequests(
  phone: TestPhone,
  handleRequest: (request: StoreRequest) => Promise<unknown>,
) {
  const { createRemoteStore } = phone;

  phone.createRemoteStore = accessToken => {
    const store = createRemoteStore(accessToken);
    function wrapMethod(method: StoreRequest['method']) {
      return (...parameters: unknown[]) =>
        handleRequest({
          method,
          recordName: String(parameters[0] ?? ''),
          sendRequest: () => Reflect.apply(store[method], store, parameters),
        });
    }
    return {
      namespace: store.namespace,
      put: wrapMethod('put'),
      get: wrapMethod('get'),
      delete: wrapMethod('delete'),
      list: wrapMethod('list'),
    } as RemoteStore;
  };

  return () => {
    phone.createRemoteStore = createRemoteStore;
  };
}

/** Returns live counts of the requests that later runs send. */
export function countRequests(phone: TestPhone) {
  const requestCounts = { list: 0, get: 0, put: 0, delete: 0 };
  interceptRequests(phone, ({ method, sendRequest }) => {
    requestCounts[method] += 1;
    return sendRequest();
  });
  return requestCounts;
}

/** Delays the requests that `isMatch` selects. Returns the release function. */
export function delayRequests(
  phone: TestPhone,
  isMatch: (request: StoreRequest) => boolean,
) {
  let releaseRequests!: () => void;
  const release = new Promise<void>(resolve => (releaseRequests = resolve));
  interceptRequests(phone, async request => {
    if (isMatch(request)) {
      await release;
    }
    return request.sendRequest();
  });
  return releaseRequests;
}

/** Fails the requests that `isMatch` selects. Returns the undo. */
export function failRequests(
  phone: TestPhone,
  reason: RemoteStoreError['reason'],
  isMatch: (request: StoreRequest) => boolean = () => true,
) {
  return interceptRequests(phone, async request => {
    if (isMatch(request)) {
      throw new RemoteStoreError(reason, `method=${request.method}`);
    }
    return request.sendRequest();
  });
}
