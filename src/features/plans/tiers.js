/** Lowest first. Each tier includes those before it. */
export const TIERS = ['free', 'pro', 'allstar'];

const MINIMUM_TIER_BY_FEATURE = { schedule: 'pro', watch: 'pro', announcer: 'allstar' };

export function includesTier(tier, otherTier) {
  return TIERS.indexOf(tier) >= TIERS.indexOf(otherTier);
}

export function getHigherTier(firstTier, secondTier) {
  return includesTier(firstTier, secondTier) ? firstTier : secondTier;
}

export function hasFeature(tier, feature) {
  return includesTier(tier, MINIMUM_TIER_BY_FEATURE[feature]);
}

/**
 * The lowest tier above `currentTier` that removes `restriction` and includes `cachedTier`, which
 * after a lapse is the tier to renew. Undefined at the top tier.
 */
export function findUpgradeTier(currentTier, restriction, cachedTier) {
  const minimumTier = getHigherTier(MINIMUM_TIER_BY_FEATURE[restriction] ?? 'pro', cachedTier);
  return TIERS.find(tier => !includesTier(currentTier, tier) && includesTier(tier, minimumTier));
}

/** The subscription's tier, or free once it has expired. */
export function getUnexpiredTier({ tier, expiresAt }) {
  return expiresAt !== null && Date.parse(expiresAt) <= Date.now() ? 'free' : tier;
}
