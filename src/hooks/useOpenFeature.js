import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { selectIsPro } from '../store/entitlement/entitlementSlice';

/**
 * Returns `openFeature(feature, route)` for a Pro feature. Without Pro it opens the Paywall, which
 * names `feature` and continues to `route` after a purchase.
 */
export function useOpenFeature() {
  const navigation = useNavigation();
  const isPro = useSelector(selectIsPro);
  return useCallback(
    (feature, route) =>
      isPro
        ? navigation.navigate(route.name, route.params)
        : navigation.navigate('Paywall', { feature, nextRoute: route }),
    [isPro, navigation],
  );
}
