import type { BillingResult, PriceResult } from '../types/premium';
import type { Subscribe } from '../utils/emitter';

/** The one-time Premium purchase. No method rejects: a failure is a result. */
export interface Billing {
  getPrice(): Promise<PriceResult>;
  /** Shows no UI. It also acknowledges a completed purchase to the store. */
  getPremium(): Promise<BillingResult>;
  /** Shows the store's purchase sheet. */
  purchase(): Promise<BillingResult>;
  /** Can prompt for the store account, so call it only for a tap. */
  restore(): Promise<BillingResult>;
  /** Fires when a purchase completes outside `purchase`, such as a pending one. */
  onGranted: Subscribe;
  /** Fires when the store reports a refund while the app runs, which only iOS does. */
  onRevoked: Subscribe;
}
