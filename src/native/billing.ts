import type { Billing, PurchaseResult } from '../services/Billing';
import NativeBilling from './specs/NativeBilling';

const PRODUCT_ID = 'app.doorpin.plus';

export const billing: Billing = {
  getPrice: () => NativeBilling.getPrice(PRODUCT_ID),
  buy: () => NativeBilling.buyProduct(PRODUCT_ID) as Promise<PurchaseResult>,
  restore: () => NativeBilling.restorePurchase(PRODUCT_ID),
  queryEntitlement: () => NativeBilling.queryEntitlement(PRODUCT_ID),

  onEntitlementChange(listener) {
    const subscription = NativeBilling.onEntitlementChange(listener);
    return () => subscription.remove();
  },
};
