import { hasAccountChanged, selectAccount } from '../account/accountSlice';
import { billingSubscriptionReceived, tierCleared } from './entitlementSlice';
import { selectIsConfirmationOverdue, selectTier } from './tierRules';
import { getUnexpiredTier, includesTier } from './tiers';

const isSubscriptionActive = subscription => getUnexpiredTier(subscription) !== 'free';

/** Caches an active subscription, unless the current tier is higher. */
const cacheSubscription = subscription => (dispatch, getState) => {
  if (includesTier(subscription.tier, selectTier(getState()))) {
    dispatch(billingSubscriptionReceived(subscription));
  }
};

/** Resolves to `success`, `nothingToRestore`, `cancelled`, `refused` or `unavailable`. */
const acquireSubscription =
  requestSubscription =>
  async (dispatch, getState, { billing }) => {
    try {
      const subscription = await requestSubscription(billing);
      if (!isSubscriptionActive(subscription)) {
        return 'nothingToRestore';
      }
      dispatch(cacheSubscription(subscription));
      return 'success';
    } catch (error) {
      return ['cancelled', 'refused'].includes(error.code) ? error.code : 'unavailable';
    }
  };

export const purchaseTier = tier => acquireSubscription(billing => billing.purchaseTier(tier));

export const restorePurchases = () => acquireSubscription(billing => billing.restorePurchases());

/** Asks billing to confirm or renew the cached tier. A failure keeps the cache. */
export const checkBillingSubscription =
  () =>
  async (dispatch, getState, { billing }) => {
    const requestState = getState();
    const subscription = await billing.getCurrentEntitlement().catch(() => null);
    if (!subscription || hasAccountChanged(requestState, getState())) {
      return;
    }
    if (isSubscriptionActive(subscription)) {
      dispatch(cacheSubscription(subscription));
    } else if (selectAccount(getState()).user === null && selectIsConfirmationOverdue(getState())) {
      // Only an account can hold a tier that billing does not know about.
      dispatch(tierCleared());
    }
  };
