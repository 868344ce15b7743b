import type { Unsubscribe } from './Unsubscribe';

export type PurchaseResult = 'purchased' | 'pending' | 'cancelled';

/** The one-time Plus purchase. Every promise rejects when the store fails. */
export interface Billing {
  /** The localized price, such as `$9.99`. */
  getPrice(): Promise<string>;
  buy(): Promise<PurchaseResult>;
  /** Can prompt for the store account. Resolves whether Plus is owned. */
  restore(): Promise<boolean>;
  /** Never prompts. Resolves whether Plus is owned. */
  queryEntitlement(): Promise<boolean>;
  /** Reports a change outside `buy`, such as an approval or a refund. */
  onEntitlementChange(listener: () => void): Unsubscribe;
}
