import { getProviderNames, isAppleMusic } from '../../domain/providers';

export function listOnboardingPages(capabilities) {
  const { deviceName } = getProviderNames(capabilities);
  const libraryName = isAppleMusic(capabilities)
    ? 'your Apple Music library'
    : 'the music files on this phone';

  return [
    {
      illustration: 'swipe',
      title: 'Keep what you love',
      message: `Sift through ${libraryName}, a song at a time and a few minutes a day.`,
      points: [
        { icon: 'play', title: 'Listen', subtitle: 'Each song plays a preview' },
        { icon: 'cards', title: 'Swipe', subtitle: 'Left to sort out, right to keep' },
      ],
    },
    {
      illustration: 'review',
      title: 'Nothing is deleted',
      message: 'Songs you sort out go into one playlist. Your library stays as it is.',
      points: [
        { icon: 'undo', title: 'Change your mind', subtitle: 'Undo swipes until you commit' },
        { icon: 'check', title: 'Review, then commit', subtitle: 'You always have the last word' },
      ],
    },
    {
      illustration: 'privacy',
      title: 'Private by design',
      message: `Your decisions and stats are stored on this ${deviceName}. We never see them.`,
      points: [
        { icon: 'shield', title: 'No account, no tracking', subtitle: 'And no ads, free or Pro' },
        {
          icon: 'music',
          title: 'Access to your music',
          subtitle: `Your ${deviceName} will ask for this next`,
        },
      ],
    },
  ];
}
