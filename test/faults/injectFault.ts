import { KeychainError } from '../../src/services/Keychain';
import type { TestPhone } from '../support/createTestPhone';

/** With `processDeath`, the call and every later call have no effect. */
export type FaultMode = 'failure' | 'failureAfterEffect' | 'processDeath';

export interface Fault {
  mode: FaultMode;
  /** Counts the calls of all `STORAGE_METHODS`, in order. */
  callIndex: number;
}

const STORAGE_METHODS = {
  database: ['execute', 'archiveFile', 'countArchivedFiles', 'deleteFiles'],
  keychain: ['readSecret', 'writeSecret', 'deleteSecret'],
  keyValueStorage: ['getItem', 'setItem', 'removeItem'],
  syncedKeychain: ['isCloudAvailable', 'readSyncSecret', 'writeSyncSecret'],
};

/** They never fail, but a terminated process cannot call them. */
const OUTPUT_METHODS = {
  cloud: ['writeValue', 'deleteValue'],
  geofencing: ['addRegions', 'removeRegions', 'stopMonitoring'],
};

type CallHandler = (callName: string, callMethod: () => unknown) => unknown;

/** Returns one undo function per replaced method. */
function interceptCalls(
  phone: TestPhone,
  methodsByService: Record<string, string[]>,
  handleCall: CallHandler,
) {
  return Object.entries(methodsByService).flatMap(([serviceName, names]) =>
    names.map(name => {
      const service = phone[serviceName];
      const method = service[name];
      service[name] = (...parameters: unknown[]) =>
        handleCall(
          `${serviceName}.${name}(${JSON.stringify(parameters[0]) ?? ''})`,
          () => method.apply(service, parameters),
        );
      return () => (service[name] = method);
    }),
  );
}

function failCall(
  mode: FaultMode,
  callName: string,
  callMethod: () => unknown,
) {
  const error = callName.startsWith('keychain.')
    ? new KeychainError('unavailable')
    : new Error(`Injected fault: mode=${mode}`);
  const result = mode === 'failureAfterEffect' ? callMethod() : undefined;
  // The only synchronous method, so it cannot suspend its caller.
  if (callName.startsWith('database.execute')) {
    throw error;
  }
  return mode === 'processDeath'
    ? new Promise(() => undefined)
    : Promise.resolve(result).then(() => Promise.reject(error));
}

/** Applies `fault` to the calls that precede `removeFault`. */
export function injectFault(phone: TestPhone, { mode, callIndex }: Fault) {
  let callCount = 0;
  let failedCall: string | null = null;

  const handleOutputCall: CallHandler = (callName, callMethod) =>
    mode === 'processDeath' && failedCall !== null
      ? failCall(mode, callName, callMethod)
      : callMethod();

  const handleStorageCall: CallHandler = (callName, callMethod) => {
    if (callCount++ !== callIndex) {
      return handleOutputCall(callName, callMethod);
    }
    failedCall = callName;
    return failCall(mode, callName, callMethod);
  };

  const undoFunctions = [
    ...interceptCalls(phone, STORAGE_METHODS, handleStorageCall),
    ...interceptCalls(phone, OUTPUT_METHODS, handleOutputCall),
  ];
  return {
    /** Returns null when there was no call at `callIndex`. */
    getFailedCall: () => failedCall,
    removeFault: () => undoFunctions.forEach(restoreMethod => restoreMethod()),
  };
}
