import { addMonths } from 'date-fns/addMonths';

/** The default comes first. */
export const BILLING_OUTCOMES = ['success', 'cancelled', 'unavailable', 'refused'];

const PRODUCTS = [
  { tier: 'pro', displayPrice: '$2.99', period: 'month' },
  { tier: 'allstar', displayPrice: '$4.99', period: 'month' },
];

/**
 * A BillingService with fixed products. `unavailable` fails every call; `cancelled` and `refused`
 * fail only the calls that would show the store's own sheet.
 */
export class FakeBilling {
  constructor({ outcome = 'success', subscription = { tier: 'free', expiresAt: null } } = {}) {
    this.outcome = outcome;
    this.subscription = subscription;
  }

  setOutcome(outcome) {
    this.outcome = outcome;
  }

  throwOutcomeIf(isFailure) {
    if (isFailure) {
      const error = new Error(`The FakeBilling outcome is ${this.outcome}.`);
      throw Object.assign(error, { code: this.outcome });
    }
  }

  async getProducts() {
    this.throwOutcomeIf(this.outcome === 'unavailable');
    return PRODUCTS;
  }

  async purchaseTier(tier) {
    this.throwOutcomeIf(this.outcome !== 'success');
    this.subscription = { tier, expiresAt: addMonths(Date.now(), 1).toISOString() };
    return this.subscription;
  }

  async restorePurchases() {
    this.throwOutcomeIf(this.outcome !== 'success');
    return this.subscription;
  }

  async getCurrentEntitlement() {
    this.throwOutcomeIf(this.outcome === 'unavailable');
    return this.subscription;
  }
}
