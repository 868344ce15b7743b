import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** `payloadJson` is a serialized `WidgetPayload`. */
  publishPayload(payloadJson: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DoorpinWidget');
