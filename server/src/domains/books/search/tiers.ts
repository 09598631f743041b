/** The popularity rank at which each search tier but the last ends. Each tier has its own index. */
export const TIER_END_RANKS = [2000, 16_000, 160_000];
export const LAST_TIER = TIER_END_RANKS.length;
export const TIERS = Array.from({ length: LAST_TIER + 1 }, (_value, tier) => tier);
