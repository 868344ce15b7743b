import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  copySecret(text: string, timeoutMs: number): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DoorpinSecureClipboard');
