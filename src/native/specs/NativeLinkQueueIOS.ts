import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

/** Queues scene and App Intent URLs, which `Linking` drops under UIScene. */
export interface Spec extends TurboModule {
  /** Removes and resolves the queued URLs, oldest first. */
  drainUrls(): Promise<string[]>;
  readonly onUrlQueued: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.get<Spec>('DoorpinLinkQueueIOS');
