/** @jest-environment ./test/faults/support/environment.js */
import fc from 'fast-check';
import {
  createStepsArbitrary,
  RUN_OPTIONS,
  RUN_TIMEOUT_MS,
  runSequence,
} from './support/runSequence';

const COMMON_ACTIONS = [
  ...[
    'decideBatch',
    'swipeCard',
    'commitDecisions',
    'undoInReview',
    'restoreInReview',
    'changeInReview',
  ],
  ...['restartApp', 'scheduleKill', 'scheduleFailedWrite', 'advanceTime', 'setConnected'],
];

// Among all actions, two that conflict seldom meet. Each smaller mix brings one area's together.
const ACTIONS_BY_MIX = {
  'every action': undefined,
  'playlist faults': [
    ...COMMON_ACTIONS,
    ...['loseReply', 'failCall', 'refuseSongs', 'retryFailed', 'renameInSettings', 'setPermission'],
    ...['deletePlaylist', 'renamePlaylist', 'takeSongOutOfPlaylist', 'reopenFromHistory'],
  ],
  'remote commands': [
    ...COMMON_ACTIONS,
    ...['sortOutByVoice', 'tapOnWatch', 'tapOnMac', 'sendAgain', 'undoOnCompanion', 'undoOnPhone'],
    ...['setPro', 'resolveDuplicates', 'clearData', 'undoBatch'],
  ],
  'library changes': [
    ...COMMON_ACTIONS,
    ...['resyncLibrary', 'deleteSong', 'pullToRefresh', 'loseReply', 'undoSwipe', 'toggleBookmark'],
  ],
  'storage faults': [
    ...COMMON_ACTIONS,
    ...['setStorageFailure', 'triggerCompaction', 'clearData', 'undoSwipe', 'undoBatch'],
    ...['skipCard', 'shuffleCards', 'toggleBookmark', 'startSession', 'travel'],
  ],
};

const mixes = Object.entries(ACTIONS_BY_MIX);

const deviceOptions = fc.record({
  platform: fc.constantFrom('ios', 'ios', 'ios', 'android'),
  isPro: fc.boolean(),
});

test.each(mixes)(
  'keeps every invariant through sequences of %s',
  (mixName, actionNames) =>
    fc.assert(
      fc.asyncProperty(deviceOptions, createStepsArbitrary(actionNames), async (options, steps) => {
        await runSequence(options, steps);
      }),
      { ...RUN_OPTIONS, numRuns: Math.ceil(RUN_OPTIONS.numRuns / mixes.length) },
    ),
  RUN_TIMEOUT_MS,
);
