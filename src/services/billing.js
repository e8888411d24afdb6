/** @typedef {{tier: 'free' | 'pro' | 'allstar', expiresAt: string | null}} Subscription */

/**
 * A failed call rejects with an Error whose `code` is `cancelled`, `unavailable` or `refused`.
 * Without a purchase, the subscription's tier is `free`.
 * @typedef {object} BillingService
 * @property {() => Promise<{tier: string, displayPrice: string, period: string}[]>} getProducts
 * @property {(tier: string) => Promise<Subscription>} purchaseTier
 * @property {() => Promise<Subscription>} restorePurchases
 * @property {() => Promise<Subscription>} getCurrentEntitlement
 */

async function rejectAsUnavailable() {
  throw Object.assign(new Error('This build has no billing provider.'), { code: 'unavailable' });
}

/**
 * Release builds include no billing provider, so every call reports `unavailable`.
 * @returns {BillingService}
 */
export function createBilling() {
  return {
    getProducts: rejectAsUnavailable,
    purchaseTier: rejectAsUnavailable,
    restorePurchases: rejectAsUnavailable,
    getCurrentEntitlement: rejectAsUnavailable,
  };
}
