import { getSongById } from '../../domain/library/buildLibrary';
import { findCardPositions, findUndoableStep } from '../../domain/swipeProgress';
import { createLatestSelector } from '../createLatestSelector';
import { selectLedger } from '../decisions/decisionSelectors';
import { selectLibrary, selectReviewIndex } from '../library/librarySelectors';
import { selectIsSourceLocked } from '../songList/songListSelectors';

// The current card, the one behind it, and one more whose artwork and preview load ahead.
const CARD_COUNT = 3;

const NO_SONG_IDS = [];

export const selectSwipeSession = state => state.swipeSession.session;
export const selectSwipeProgress = state => state.swipeSession.progress;

/** Counts the session's songs that still need a decision, skipped ones included. */
export const selectSwipeableCount = state => selectReviewIndex(state).swipeableCount;

/** A smart filter's session has no cards while Pro has lapsed, and gets them back with it. */
function selectSessionOrder(state) {
  const session = selectSwipeSession(state);
  return session && !selectIsSourceLocked(state, session.source) ? session.order : NO_SONG_IDS;
}

export const selectSwipeContext = createLatestSelector(
  [selectSessionOrder, selectSwipeProgress, selectLibrary, selectReviewIndex, selectLedger],
  (order, progress, library, reviewIndex, ledger) => ({
    order,
    progress,
    library,
    reviewIndex,
    ledger,
  }),
);

/** Returns `[{ song, position, isSecondPass }]`, current card first; empty when the session is over. */
export const selectCards = createLatestSelector([selectSwipeContext], context => {
  const { order, library } = context;
  return findCardPositions(context, CARD_COUNT).map(position => ({
    song: getSongById(library, order[position % order.length]),
    position,
    isSecondPass: position >= order.length,
  }));
});

export const selectCurrentSong = state => selectCards(state)[0]?.song ?? null;

export const selectUndoableStep = createLatestSelector([selectSwipeContext], findUndoableStep);
