import { useState } from 'react';
import { useSelector } from 'react-redux';
import { getProviderNames } from '../../domain/providers';
import { useHasElapsed } from '../../hooks/useHasElapsed';
import { selectCapabilities } from '../../store/app/appSelectors';
import { DISABLED_OPACITY } from '../../theme';
import { AppText, Banner, Button } from '../ui';
import { describeOutcome } from './describeOutcome';
import { OfferPicker, OfferPickerSkeleton } from './OfferPicker';
import { useOffers } from './useOffers';

// Offering the plans again in these states would invite a second payment.
const WAITING_OUTCOMES = ['pending', 'unconfirmed'];

// The purchase button appears at the position of Keep and Sort out, which may still be being tapped.
const PURCHASE_DELAY_MS = 1000;

function PlanForm({ offers, checkout }) {
  const canPurchase = useHasElapsed(PURCHASE_DELAY_MS);
  const [selectedOfferId, setSelectedOfferId] = useState(null);
  const offer = offers?.find(({ id }) => id === selectedOfferId) ?? offers?.[0];

  return (
    <>
      {offers ? (
        <OfferPicker
          offers={offers}
          selectedOffer={offer}
          onSelect={setSelectedOfferId}
          disabled={checkout.isBusy}
        />
      ) : (
        <OfferPickerSkeleton />
      )}
      <Button
        label={offers ? 'Subscribe' : 'Loading prices'}
        isLoading={!offers || checkout.isPurchasing}
        disabled={!canPurchase || checkout.isRestoring}
        disabledOpacity={checkout.isRestoring ? DISABLED_OPACITY : 1}
        onPress={() => checkout.startPurchase(offer.id)}
        testID="purchase-button"
      />
      <AppText variant="caption" color="textSecondary" align="center">
        {offer && `${offer.displayPrice} a ${offer.period}. `}Renews until you cancel.
      </AppText>
    </>
  );
}

export function CheckoutPanel({ checkout, onClose }) {
  const capabilities = useSelector(selectCapabilities);
  const { offers, isUnavailable, reloadOffers } = useOffers();
  const notice = checkout.outcome && (
    <Banner {...describeOutcome(checkout.outcome, capabilities)} testID="purchase-notice" />
  );

  if (WAITING_OUTCOMES.includes(checkout.outcome)) {
    return (
      <>
        {notice}
        <Button variant="secondary" label="Close" onPress={onClose} />
      </>
    );
  }
  if (isUnavailable) {
    return (
      <>
        {notice || (
          <Banner
            tone="warning"
            icon="offline"
            title="Prices aren’t available"
            message={`Couldn’t get them from ${getProviderNames(capabilities).storeName}. Check your connection.`}
            testID="offers-unavailable"
          />
        )}
        <Button label="Try again" onPress={reloadOffers} testID="retry-button" />
      </>
    );
  }
  return (
    <>
      {notice}
      <PlanForm offers={offers} checkout={checkout} />
    </>
  );
}
