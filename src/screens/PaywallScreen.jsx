import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { FooterLayout } from '../components/layout/FooterLayout';
import { Hero } from '../components/layout/Hero';
import { BenefitList } from '../components/paywall/BenefitList';
import { CheckoutPanel } from '../components/paywall/CheckoutPanel';
import { describeEntitlement } from '../components/paywall/describeEntitlement';
import { describeOutcome } from '../components/paywall/describeOutcome';
import { getHeadline } from '../components/paywall/paywallContent';
import { PaywallLinks } from '../components/paywall/PaywallLinks';
import { useCheckout } from '../components/paywall/useCheckout';
import { useManageSubscription } from '../components/paywall/useManageSubscription';
import { Button, IconButton, Screen, useSnackbar } from '../components/ui';
import { selectCapabilities } from '../store/app/appSelectors';
import { selectEntitlement, selectIsPro } from '../store/entitlement/entitlementSlice';
import { triggerHaptic } from '../store/settings/settingsThunks';
import { spacing } from '../theme';

function PaywallLayout({ feature, footer, onClose, ...heroProps }) {
  return (
    <Screen testID="paywall">
      <View style={styles.frame}>
        <IconButton
          icon="close"
          label="Close"
          backgroundColor="background"
          onPress={onClose}
          style={styles.close}
          testID="back-button"
        />
        <FooterLayout footer={footer}>
          <View style={styles.content}>
            <Hero heightRatio={0.25} {...heroProps} />
            <BenefitList feature={feature} />
          </View>
        </FooterLayout>
      </View>
    </Screen>
  );
}

function SubscriptionOffer({ feature, onUnlock, onClose }) {
  const dispatch = useDispatch();
  const { showSnackbar } = useSnackbar();
  const capabilities = useSelector(selectCapabilities);
  const isPro = useSelector(selectIsPro);
  const isFocused = useIsFocused();
  const checkout = useCheckout();

  const completeUnlock = useEffectEvent(() => {
    const outcome = checkout.outcome === 'restored' ? 'restored' : 'purchased';
    dispatch(triggerHaptic('success'));
    showSnackbar({ message: describeOutcome(outcome, capabilities).message });
    onUnlock();
  });

  // Follows the entitlement rather than the outcome, because an approval can arrive much later.
  const isUnlocked = isPro && isFocused && !checkout.isBusy;
  useEffect(() => {
    if (isUnlocked) {
      completeUnlock();
    }
  }, [isUnlocked]);

  return (
    <PaywallLayout
      illustration="pro"
      {...getHeadline(feature)}
      feature={feature}
      onClose={onClose}
      footer={
        <>
          <CheckoutPanel checkout={checkout} onClose={onClose} />
          <PaywallLinks checkout={checkout} />
        </>
      }
    />
  );
}

function ActiveSubscription({ onDone, onClose }) {
  const entitlement = useSelector(selectEntitlement);
  const openSubscriptionPage = useManageSubscription();

  return (
    <PaywallLayout
      illustration="pro"
      heightRatio={0.32}
      title="You have Pro"
      message={`${describeEntitlement(entitlement)}. Thank you.`}
      onClose={onClose}
      footer={
        <>
          <Button label="Done" onPress={onDone} testID="paywall-done-button" />
          <Button variant="secondary" label="Manage subscription" onPress={openSubscriptionPage} />
          <PaywallLinks />
        </>
      }
    />
  );
}

export function PaywallScreen({ navigation, route }) {
  const { feature, nextRoute } = route.params ?? {};
  const isPro = useSelector(selectIsPro);
  // Once shown, the offer stays mounted through a purchase, which it completes by leaving.
  const [showsOffer, setShowsOffer] = useState(!isPro);
  if (!isPro && !showsOffer) {
    setShowsOffer(true);
  }

  const closePaywall = () => navigation.goBack();
  const openNextRoute = () =>
    nextRoute ? navigation.replace(nextRoute.name, nextRoute.params) : closePaywall();

  return showsOffer ? (
    <SubscriptionOffer feature={feature} onUnlock={openNextRoute} onClose={closePaywall} />
  ) : (
    <ActiveSubscription onDone={openNextRoute} onClose={closePaywall} />
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  close: { position: 'absolute', top: spacing.xs, left: spacing.sm, zIndex: 1 },
});
