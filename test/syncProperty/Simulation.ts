import { InMemoryCloud } from '../../dev/fakes/FakeCloud';
import { relaunchAndUnlock } from '../support/createTestPhone';
import { listStoredRecords } from '../support/storedRecords';
import { createSyncedPhone } from '../support/syncPhones';
import type { Command } from './commands';
import { flushPromises, SimulatedDevice } from './SimulatedDevice';
import { buildUserEdit } from './userEdits';

const MAX_TIME_STEP_MS = 20_000;

/** Devices that run the app's runtime against one record store. */
export class Simulation {
  readonly cloud = new InMemoryCloud();
  readonly devices: SimulatedDevice[] = [];
  private snapshot: [string, unknown][] = [];

  async addDevice(clockOffsetMs: number) {
    const phone = await createSyncedPhone({ cloud: this.cloud });
    phone.clock.offsetMs.setValue(clockOffsetMs);
    this.devices.push(new SimulatedDevice(phone));
  }

  async runCommand(command: Command) {
    await this.dispatchCommand(command);
    await flushPromises();
  }

  /** Does not relaunch, which would hide a fault in a device's memory state. */
  async syncEachDevice() {
    for (const device of this.devices) {
      device.phone.network.isOnline.setValue(true);
      await device.runSyncWithoutFaults();
    }
  }

  releaseResources() {
    for (const { phone } of this.devices) {
      phone.appLifecycle.terminateProcess();
      phone.database.replaceFile(null);
    }
    jest.clearAllTimers();
  }

  private async dispatchCommand(command: Command) {
    const { name, operand } = command;
    const device = this.devices[command.deviceIndex];
    const { phone, runtime } = device;
    const { isOnline } = phone.network;

    switch (name) {
      case 'startRun':
        runtime.sync.runSync();
        return;
      case 'finishRun':
        return device.deliverAllRequests();
      case 'deliverRequest':
        return device.settleRequest(operand, 'delivered');
      case 'dropRequest':
        return device.settleRequest(operand, 'requestDropped');
      case 'dropResponse':
        return device.settleRequest(operand, 'responseDropped');
      case 'toggleConnection':
        return isOnline.setValue(!isOnline.getValue());
      case 'failWrite':
        phone.database.isDiskFull.setValue(true);
        await device.deliverAllRequests();
        return phone.database.isDiskFull.setValue(false);
      case 'crashProcess':
        return relaunchAndUnlock(phone);
      case 'lockAndUnlock':
        runtime.vaultLock.lockVault();
        await device.settleRequest(operand, 'delivered');
        return runtime.vaultLock.unlockVault();
      case 'setClock':
        return phone.clock.offsetMs.setValue(operand);
      case 'advanceTime':
        return jest.advanceTimersByTime(operand % MAX_TIME_STEP_MS);
      case 'wipeStore':
        return this.replaceStore([]);
      case 'snapshotStore':
        this.snapshot = listStoredRecords(this.cloud);
        return;
      case 'rollBackStore':
        return this.replaceStore(this.snapshot);
      default:
        return device.commitChanges(
          buildUserEdit(runtime.vault, command, phone.clock.getTime()) ?? {},
        );
    }
  }

  private replaceStore(entries: [string, unknown][]) {
    const { values } = this.cloud;
    listStoredRecords(this.cloud).forEach(([key]) => values.delete(key));
    entries.forEach(([key, value]) => values.set(key, value));
  }
}
