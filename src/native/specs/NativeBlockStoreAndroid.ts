import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  isEndToEndEncryptionAvailable(): Promise<boolean>;
  readValue(key: string): Promise<string | null>;
  writeValue(key: string, value: string): Promise<void>;
}

export default TurboModuleRegistry.get<Spec>('DoorpinBlockStoreAndroid');
