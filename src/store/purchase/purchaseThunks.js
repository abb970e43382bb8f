import { sortOffers } from '../../domain/offers';
import { rethrowProgrammingError } from '../../domain/rethrowProgrammingError';
import { selectIsPro } from '../entitlement/entitlementSlice';
import { refreshEntitlement, storeEntitlement } from '../entitlement/entitlementThunks';

/** Resolves to the offers in display order, or to none when Billing cannot supply them. */
export function loadOffers() {
  return (dispatch, getState, { billing }) => billing.getOffers().then(sortOffers, () => []);
}

/** Resolves to purchased, unconfirmed, cancelled, pending, refused, unreachable or unknown. */
export function purchaseOffer(offerId) {
  return async (dispatch, getState, { billing }) => {
    const { status } = await billing.purchase(offerId).catch(error => {
      rethrowProgrammingError(error);
      return { status: error.code };
    });
    if (status !== 'purchased') {
      return status;
    }
    // Stored first, so that the user has what they paid for even if the check cannot be made.
    await dispatch(storeEntitlement({ isPro: true, expiresAt: null }));
    await dispatch(refreshEntitlement());
    return selectIsPro(getState()) ? 'purchased' : 'unconfirmed';
  };
}

/** Resolves to restored, nothingToRestore, restoreCancelled, unreachable or unknown. */
export function restorePurchases() {
  return async (dispatch, getState, { billing }) => {
    try {
      const entitlement = await billing.restore();
      await dispatch(storeEntitlement(entitlement));
      return entitlement.isPro ? 'restored' : 'nothingToRestore';
    } catch (error) {
      rethrowProgrammingError(error);
      return error.code === 'cancelled' ? 'restoreCancelled' : error.code;
    }
  };
}

/** Resolves to whether the store's page opened. On iOS it is a sheet, with no foreground event. */
export function manageSubscription() {
  return async (dispatch, getState, { billing }) => {
    try {
      await billing.openSubscriptionManagement();
    } catch (error) {
      rethrowProgrammingError(error);
      return false;
    }
    await dispatch(refreshEntitlement());
    return true;
  };
}
