import { noop } from 'lodash-es';
import { ENTITLEMENT_CACHE_DURATION_MS, getOfflineEntitlement } from '../../domain/entitlement';
import { selectEntitlement, setEntitlement } from './entitlementSlice';

function applyEntitlement(entitlement) {
  return (dispatch, getState, { clock, tasks }) => {
    dispatch(setEntitlement(entitlement));
    if (entitlement.isPro) {
      const cacheExpiresAt = entitlement.lastCheckedAt + ENTITLEMENT_CACHE_DURATION_MS;
      tasks.startTimer('entitlementExpiry', cacheExpiresAt - clock.getCurrentTime(), () =>
        dispatch(refreshEntitlement()),
      );
    }
  };
}

/** Accepts an answer from Billing. If the keychain refuses it, the next check saves it again. */
export function storeEntitlement({ isPro, expiresAt }) {
  return async (dispatch, getState, { clock, entitlementStorage }) => {
    const entitlement = { isPro, expiresAt, lastCheckedAt: clock.getCurrentTime() };
    dispatch(applyEntitlement(entitlement));
    await entitlementStorage.saveEntitlement(entitlement).catch(noop);
  };
}

export function loadCachedEntitlement() {
  return async (dispatch, getState, { clock, entitlementStorage }) => {
    // An unreadable cache counts as absent.
    const cachedEntitlement = await entitlementStorage.loadEntitlement().catch(noop);
    if (cachedEntitlement) {
      dispatch(applyEntitlement(getOfflineEntitlement(cachedEntitlement, clock.getCurrentTime())));
    }
  };
}

export function refreshEntitlement() {
  return (dispatch, getState, { billing, clock, tasks }) =>
    tasks.runCoalesced('refreshEntitlement', async () => {
      const entitlement = await billing.getEntitlement().catch(noop);
      if (entitlement) {
        await dispatch(storeEntitlement(entitlement));
      } else {
        const lastEntitlement = selectEntitlement(getState());
        dispatch(applyEntitlement(getOfflineEntitlement(lastEntitlement, clock.getCurrentTime())));
      }
    });
}
