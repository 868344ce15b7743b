import type { LocationFix } from '../models/coordinates';
import type { Services } from '../services/Services';
import { ValueStore } from './events/ValueStore';
import type { PositionStore } from './location/PositionStore';
import { SettingsStore } from './settings/SettingsStore';
import { BackgroundIndex } from './vault/BackgroundIndex';
import { BackgroundKey } from './vault/BackgroundKey';
import { Vault } from './vault/Vault';
import { VaultLock } from './vault/VaultLock';

/** The state that the features of one process share. */
export interface CoreState {
  settings: SettingsStore;
  position: PositionStore;
  backgroundKey: BackgroundKey;
  backgroundIndex: BackgroundIndex;
  vault: Vault;
  vaultLock: VaultLock;
}

export function createCoreState(
  services: Pick<
    Services,
    'clock' | 'cryptography' | 'database' | 'keychain' | 'keyValueStorage'
  >,
): CoreState {
  const backgroundKey = new BackgroundKey(services);
  const backgroundIndex = new BackgroundIndex(services.database, backgroundKey);
  const vault = new Vault(services, backgroundIndex);
  return {
    settings: new SettingsStore(services.keyValueStorage),
    position: new ValueStore<LocationFix | null>(null),
    backgroundKey,
    backgroundIndex,
    vault,
    vaultLock: new VaultLock(services, vault, backgroundKey),
  };
}
