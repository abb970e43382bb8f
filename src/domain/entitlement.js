import { millisecondsInDay } from 'date-fns/constants';

export const ENTITLEMENT_CACHE_DURATION_MS = 7 * millisecondsInDay;

export const FREE_ENTITLEMENT = { isPro: false, expiresAt: null, lastCheckedAt: null };

/** Returns the entitlement that applies at `currentTime` while Billing is unreachable. */
export function getOfflineEntitlement(cachedEntitlement, currentTime) {
  // The absolute value stops a clock that was set back from extending the cache.
  const cacheAgeMs = Math.abs(currentTime - cachedEntitlement.lastCheckedAt);
  return {
    ...cachedEntitlement,
    isPro: cachedEntitlement.isPro && cacheAgeMs < ENTITLEMENT_CACHE_DURATION_MS,
  };
}
