import { isAppleMusic } from '../../domain/providers';

const ACCOUNT_PROBLEMS = {
  noSubscription: {
    illustration: 'subscription',
    title: 'Apple Music is needed',
    message: 'Tunesift sorts your Apple Music library, so it needs an active subscription.',
    steps: ['Open the Music app', 'Subscribe, or sign in to your account', 'Come back to Tunesift'],
    retryFailureMessage: 'There’s still no subscription on this iPhone.',
  },
  syncDisabled: {
    illustration: 'sync',
    title: 'Turn on Sync Library',
    message: 'Without it, Tunesift can’t see all your songs or add them to a playlist.',
    steps: ['Open Settings and find Music', 'Turn on Sync Library', 'Come back to Tunesift'],
    retryFailureMessage: 'Sync Library is still off.',
  },
};

const APPLE_MUSIC_ACCESS = {
  message: 'Tunesift needs your Apple Music library to show your songs. It never deletes any.',
  steps: ['Tap Open Settings below', 'Turn on Media & Apple Music', 'Come back to Tunesift'],
};

const DEVICE_FILES_ACCESS = {
  message:
    'Tunesift sorts the music files on this phone, so it needs to read them. It never deletes any.',
  steps: ['Tap Open Settings below', 'Choose Permissions', 'Allow music and audio, or files'],
};

/** `problem` comes from `selectAccessProblem`. `hasLibrary` means that access was granted before. */
export function describeAccessProblem({ problem, capabilities, hasLibrary }) {
  if (problem in ACCOUNT_PROBLEMS) {
    return ACCOUNT_PROBLEMS[problem];
  }
  const { message, steps } = isAppleMusic(capabilities) ? APPLE_MUSIC_ACCESS : DEVICE_FILES_ACCESS;
  return {
    illustration: 'permission',
    title: hasLibrary ? 'Music access is off' : 'Let your music in',
    message,
    steps: problem === 'blocked' ? steps : null,
  };
}
