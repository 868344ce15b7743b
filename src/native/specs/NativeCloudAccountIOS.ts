import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Whether `FileManager.ubiquityIdentityToken` is set. */
  isSignedIn(): Promise<boolean>;
}

export default TurboModuleRegistry.get<Spec>('DoorpinCloudAccountIOS');
