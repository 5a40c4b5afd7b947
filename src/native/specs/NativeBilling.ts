import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

/**
 * - `owned`: a completed purchase exists. The module finishes or acknowledges it.
 * - `pending`: Android only. The payment has not completed.
 * - `revoked`: iOS only. The purchase was refunded.
 * - `notOwned`: on Android the query succeeded and holds no purchase, which is
 *   also how a refund appears. On iOS it can be an empty offline cache, so it
 *   never implies a refund.
 */
type Entitlement = 'owned' | 'notOwned' | 'pending' | 'revoked';

type PurchaseResult = 'owned' | 'pending' | 'cancelled';

/**
 * StoreKit 2 and Play Billing, for one non-consumable product.
 *
 * Rejection codes: `unreachable` (network or store outage), `unavailable`
 * (purchases are disabled, or the store does not list `productId`), `failed`.
 */
export interface Spec extends TurboModule {
  /** Resolves with the price as the store formats it, such as `¥600`. */
  getLocalizedPrice(productId: string): Promise<string>;
  /** Shows no UI. Call it on every foreground: Play refunds a purchase that it has not acknowledged in 3 days. */
  getEntitlement(productId: string): Promise<Entitlement>;
  /** Shows the store's purchase sheet. A `pending` purchase completes through `onEntitlementChange`. */
  purchase(productId: string): Promise<PurchaseResult>;
  /** On iOS it prompts for the Apple Account, and rejects with `cancelled` if the prompt is dismissed. */
  restore(productId: string): Promise<Entitlement>;
  /** Emitted when the store reports a transaction outside `purchase`. Call `getEntitlement` for the result. */
  readonly onEntitlementChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('FudebakoBilling');
