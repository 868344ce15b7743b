import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves `{"lat":number,"lng":number}` as JSON, or null for no result. */
  geocodeAddress(address: string): Promise<string | null>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DoorpinGeocoder');
