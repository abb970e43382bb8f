import { DAILY_ACTION_LIMIT } from '../../domain/dailyLimit';
import { getProviderNames, isAppleMusic } from '../../domain/providers';

export function listTermsSections(capabilities) {
  const { storeName, accountName } = getProviderNames(capabilities);
  const isApple = isAppleMusic(capabilities);

  return [
    {
      title: 'Free and Pro',
      paragraphs: [
        `Without paying, you can keep or sort out ${DAILY_ACTION_LIMIT} songs a day. Bookmarking, loving, undoing and committing don’t count.`,
        isApple
          ? 'Pro removes the limit and adds the tools listed with its price. It doesn’t include Apple Music, which needs its own subscription.'
          : 'Pro removes the limit and adds the tools listed with its price.',
      ],
    },
    {
      title: 'Payment and renewal',
      paragraphs: [
        `Pro is a subscription sold through ${storeName}. Your ${accountName} is charged the price shown when you confirm the purchase.`,
        `It renews automatically for the same period unless you cancel ${isApple ? 'at least 24 hours ' : ''}before that period ends.`,
      ],
    },
    {
      title: 'Cancelling and refunds',
      paragraphs: [
        'Cancel at any time with “Manage subscription” in Settings. Pro lasts until the end of the period you paid for. Deleting the app doesn’t cancel it.',
        `Refunds are handled by ${storeName}, under its own rules.`,
      ],
    },
    {
      title: 'When Pro ends',
      paragraphs: [
        'Nothing is deleted, and you can still commit your pending decisions.',
        `If Tunesift can’t check with ${storeName}, Pro keeps working for 7 days after the last check.`,
      ],
    },
    {
      title: 'Your music',
      paragraphs: [
        'Tunesift adds songs to a playlist and never deletes them. Removing them afterwards is up to you. Sizes can be estimates.',
      ],
    },
    {
      title: 'Using the app',
      paragraphs: [
        isApple
          ? 'Tunesift is licensed to you under Apple’s standard Licensed Application End User License Agreement.'
          : 'Tunesift is licensed to you under the Google Play Terms of Service.',
        'Nothing here limits the rights that the law gives you as a consumer.',
      ],
    },
  ];
}
