import { DAILY_ACTION_LIMIT } from '../../domain/dailyLimit';

const DEFAULT_HEADLINE = {
  title: 'Tunesift Pro',
  message: 'Every tool for a library you love.',
};

const HEADLINES_BY_FEATURE = {
  dailyLimit: {
    title: 'Keep going with Pro',
    message: `That’s today’s ${DAILY_ACTION_LIMIT}. You get ${DAILY_ACTION_LIMIT} more at midnight.`,
  },
  batch: {
    title: 'Sort them all at once',
    message: 'With Pro, a batch can be any size.',
  },
  neverPlayed: { title: 'Added, never played', message: 'The Never Played filter is part of Pro.' },
  forgotten: { title: 'Find what you forgot', message: 'The Forgotten filter is part of Pro.' },
  random: { title: 'Leave it to chance', message: 'The Random filter is part of Pro.' },
  duplicates: { title: 'Keep the best copy', message: 'Finding duplicates is part of Pro.' },
  stats: { title: 'See the whole story', message: 'Detailed stats are part of Pro.' },
  achievements: { title: 'Mark every milestone', message: 'Achievements are part of Pro.' },
  watch: { title: 'Sort from your wrist', message: 'The Apple Watch app is part of Pro.' },
  mac: { title: 'Sort while you work', message: 'The Mac menu bar player is part of Pro.' },
};

export function getHeadline(feature) {
  return HEADLINES_BY_FEATURE[feature] ?? DEFAULT_HEADLINE;
}

/** Lists what Pro adds on this platform. `features` are the Paywall features that a line covers. */
export function listBenefits({ hasPlayData, hasCompanions }) {
  return [
    {
      icon: 'infinity',
      title: 'Unlimited sorting',
      subtitle: 'No daily limit',
      features: ['dailyLimit', 'batch'],
    },
    {
      icon: 'copy',
      title: hasPlayData ? 'Duplicates and smart filters' : 'Duplicates and Random',
      subtitle: hasPlayData ? 'Never played, forgotten, random' : 'Keep the best copy of each song',
      features: ['duplicates', 'neverPlayed', 'forgotten', 'random'],
    },
    hasCompanions && {
      icon: 'watch',
      title: 'Watch and Mac',
      subtitle: 'Sort while you listen',
      features: ['watch', 'mac'],
    },
    {
      icon: 'chart',
      title: 'Detailed stats',
      subtitle: 'Charts and achievements',
      features: ['stats', 'achievements'],
    },
  ].filter(Boolean);
}
