import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { purchaseOffer, restorePurchases } from '../../store/purchase/purchaseThunks';

/** Runs one purchase or restore at a time, and holds the `outcome` of the last one. */
export function useCheckout() {
  const dispatch = useDispatch();
  const [{ operation, outcome }, setState] = useState({ operation: null, outcome: null });
  const { runAction } = useAsyncAction(async (nextOperation, thunk) => {
    setState({ operation: nextOperation, outcome: null });
    setState({ operation: null, outcome: await dispatch(thunk) });
  });

  return {
    outcome,
    isBusy: operation !== null,
    isPurchasing: operation === 'purchase',
    isRestoring: operation === 'restore',
    startPurchase: offerId => runAction('purchase', purchaseOffer(offerId)),
    startRestore: () => runAction('restore', restorePurchases()),
  };
}
