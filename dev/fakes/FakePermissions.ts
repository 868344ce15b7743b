import { ValueStore } from '../../src/core/events/ValueStore';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../src/services/Permissions';
import type { FakeAppLifecycle } from './FakeAppLifecycle';
import type { FakeDisk } from './FakeDisk';
import { setEntry } from './storeEntries';

type PermissionStatuses = Record<PermissionName, PermissionStatus>;

export class FakePermissions implements Permissions {
  readonly statuses: ValueStore<PermissionStatuses>;
  readonly isPrecise: ValueStore<boolean>;
  /** The user's answer to each system prompt. */
  readonly promptAnswer = new ValueStore<'granted' | 'denied' | 'blocked'>(
    'granted',
  );
  readonly requestedNames: PermissionName[] = [];

  constructor(
    disk: FakeDisk,
    private readonly appLifecycle: FakeAppLifecycle,
  ) {
    this.statuses = disk.createStore<PermissionStatuses>(
      'permissions.statuses',
      {
        location: 'undetermined',
        backgroundLocation: 'undetermined',
        notifications: 'undetermined',
        contacts: 'undetermined',
        camera: 'undetermined',
      },
    );
    this.isPrecise = disk.createStore('permissions.isPrecise', true);
  }

  async getStatus(name: PermissionName): Promise<PermissionStatus> {
    return this.getEffectiveStatus(name);
  }

  async requestPermission(name: PermissionName): Promise<PermissionStatus> {
    this.requestedNames.push(name);
    const status = this.getEffectiveStatus(name);
    const canPrompt =
      (status === 'undetermined' || status === 'denied') &&
      (name !== 'backgroundLocation' || this.isGranted('location'));
    if (canPrompt) {
      this.setStatus(name, this.promptAnswer.getValue());
    }
    return this.getEffectiveStatus(name);
  }

  async isLocationPrecise(): Promise<boolean> {
    return this.isGranted('location') && this.isPrecise.getValue();
  }

  async openAppSettings(): Promise<void> {
    this.appLifecycle.moveToBackground();
  }

  isGranted(name: PermissionName): boolean {
    return this.getEffectiveStatus(name) === 'granted';
  }

  setStatus(name: PermissionName, status: PermissionStatus): void {
    setEntry(this.statuses, name, status);
  }

  grantReminderPermissions(): void {
    this.setStatus('location', 'granted');
    this.setStatus('backgroundLocation', 'granted');
    this.setStatus('notifications', 'granted');
  }

  private getEffectiveStatus(name: PermissionName): PermissionStatus {
    const statuses = this.statuses.getValue();
    return name === 'backgroundLocation' && statuses.location !== 'granted'
      ? statuses.location
      : statuses[name];
  }
}
