import type { ValueStore } from '../../src/core/events/ValueStore';
import type { IconId } from '../../src/models/settings';
import type { AppIcon } from '../../src/services/AppIcon';
import type { FakeSystem } from './FakeSystem';

export class FakeAppIcon implements AppIcon {
  readonly iconId: ValueStore<IconId>;

  constructor({ disk }: FakeSystem) {
    this.iconId = disk.createStore<IconId>('appIcon.iconId', 1);
  }

  async setIcon(iconId: IconId): Promise<void> {
    this.iconId.setValue(iconId);
  }
}
