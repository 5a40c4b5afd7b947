import type { BillingResult } from '../../types/premium';

/**
 * Whether `result` proves that the account has no purchase. A failure never does,
 * and on iOS neither does `notOwned`, which can come from an empty offline cache.
 */
export function isConfirmedUnowned(
  result: BillingResult,
  platform: 'ios' | 'android',
): boolean {
  return (
    result === 'revoked' || (result === 'notOwned' && platform === 'android')
  );
}
