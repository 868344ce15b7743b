import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves `notPaired`, `notSetUp` or `ready`. */
  getStatus(): Promise<string>;
  /** `payloadJson` is a serialized `WatchPayload` of at most 60 kB. */
  publishPayload(payloadJson: string): Promise<void>;
  clearPayload(): Promise<void>;
  readonly onStatusChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DoorpinWatch');
