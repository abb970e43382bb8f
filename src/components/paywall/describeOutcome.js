import { upperFirst } from 'lodash-es';
import { getProviderNames } from '../../domain/providers';

/** Returns the Banner props for an `outcome` of `purchaseOffer` or `restorePurchases`. */
export function describeOutcome(outcome, capabilities) {
  const { storeName, accountName } = getProviderNames(capabilities);
  const noticesByOutcome = {
    purchased: { tone: 'success', message: 'Welcome to Pro. Everything is unlocked.' },
    restored: { tone: 'success', message: 'Pro is restored.' },
    cancelled: { message: 'Purchase cancelled. You weren’t charged.' },
    restoreCancelled: { message: 'Restore cancelled.' },
    nothingToRestore: { message: `This ${accountName} has no active Pro subscription.` },
    pending: {
      icon: 'clock',
      title: 'Waiting for approval',
      message: 'Pro unlocks as soon as the payment is approved. You don’t have to wait here.',
    },
    unconfirmed: {
      icon: 'clock',
      title: 'Confirming your purchase',
      message: 'If Pro doesn’t unlock in a minute, tap Restore purchases.',
    },
    refused: {
      tone: 'warning',
      message: `${upperFirst(storeName)} declined the purchase. Check your payment method and try again.`,
    },
    unreachable: {
      tone: 'warning',
      icon: 'offline',
      message: `Couldn’t reach ${storeName}. Check your connection and try again.`,
    },
  };
  return noticesByOutcome[outcome] ?? { tone: 'warning', message: 'That didn’t work. Try again.' };
}
