/** Lowest first. Each tier includes those before it. */
export const TIERS = ['free', 'pro', 'allstar'];

const MINIMUM_TIER_BY_FEATURE = { schedule: 'pro', watch: 'pro', announcer: 'allstar' };

export function getHigherTier(firstTier, secondTier) {
  return TIERS.indexOf(firstTier) >= TIERS.indexOf(secondTier) ? firstTier : secondTier;
}

export function hasFeature(tier, feature) {
  return getHigherTier(tier, MINIMUM_TIER_BY_FEATURE[feature]) === tier;
}
