import type { Services } from '../services/Services';
import { startEntitlementMonitor } from './billing/entitlement';
import { startCompanions } from './companions/startCompanions';
import { createCoreState, type CoreState } from './CoreState';
import { createForegroundStoreFactory } from './events/createForegroundStoreFactory';
import { PassManager } from './passes/PassManager';
import { ReminderEngine } from './reminders/ReminderEngine';
import { SyncEngine } from './sync/SyncEngine';
import { startAutoLock } from './vault/startAutoLock';

/** Everything that runs for the life of the process, with or without screens. */
export interface Runtime extends CoreState {
  passes: PassManager;
  reminders: ReminderEngine;
  sync: SyncEngine;
}

/** Call once per process, before any screen mounts. It never prompts. */
export function startRuntime(services: Omit<Services, 'views'>): Runtime {
  const state = createCoreState(services);
  const createRemoteStore = createForegroundStoreFactory(services);
  const passes = new PassManager({ ...services, createRemoteStore }, state);
  const reminders = new ReminderEngine(services, state);
  const sync = new SyncEngine({ ...services, createRemoteStore }, state);

  // First, so that later lifecycle listeners see the vault already locked.
  startAutoLock(services, state.vaultLock);
  startEntitlementMonitor(services, state.settings);
  startCompanions(services, state);
  passes.startListening();
  reminders.startListening();
  sync.startListening();

  return { ...state, passes, reminders, sync };
}
