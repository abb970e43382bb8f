import { useState } from 'react';
import { useSelector } from 'react-redux';
import { getProviderNames } from '../../domain/providers';
import { selectCapabilities } from '../../store/app/appSelectors';
import { AppText, Banner, Button } from '../ui';
import { OfferPicker, OfferPickerPlaceholder } from './OfferPicker';
import { describeOutcome } from './paywallContent';
import { useOffers } from './useOffers';

// Offering the plans again in these states would invite a second payment.
const WAITING_OUTCOMES = ['pending', 'unconfirmed'];

function PlanForm({ offers, checkout }) {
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
        <OfferPickerPlaceholder />
      )}
      <Button
        label={offers ? 'Continue' : 'Loading prices'}
        isLoading={!offers || checkout.isPurchasing}
        disabled={checkout.isRestoring}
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
