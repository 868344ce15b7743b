import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** `iconId` is 1 to 12; 1 is the primary icon. */
  setIcon(iconId: number): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DoorpinAppIcon');
