import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export interface Spec extends TurboModule {
  getPrice(productId: string): Promise<string>;
  /** Resolves `purchased`, `pending` or `cancelled`. */
  buyProduct(productId: string): Promise<string>;
  restorePurchase(productId: string): Promise<boolean>;
  queryEntitlement(productId: string): Promise<boolean>;
  readonly onEntitlementChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DoorpinBilling');
