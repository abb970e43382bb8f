import { useCallback, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../../hooks/useServices';
import { loadOffers } from '../../store/purchase/purchaseThunks';

/** `offers` is null while loading and empty when unavailable. A reconnect retries a failed load. */
export function useOffers() {
  const dispatch = useDispatch();
  const { networkMonitor } = useServices();
  const [offers, setOffers] = useState(null);
  const isUnavailable = offers?.length === 0;

  const reloadOffers = useCallback(() => {
    setOffers(null);
    dispatch(loadOffers()).then(setOffers);
  }, [dispatch]);

  useEffect(reloadOffers, [reloadOffers]);

  useEffect(() => {
    if (!isUnavailable) {
      return undefined;
    }
    return networkMonitor.subscribeToChanges(isOnline => isOnline && reloadOffers());
  }, [isUnavailable, networkMonitor, reloadOffers]);

  return { offers, isUnavailable, reloadOffers };
}
