import { nanoid } from '@reduxjs/toolkit';
import { createUndoChange } from '../../domain/decisions/decision';
import { createShuffledOrder } from '../../domain/shuffle';
import { getStepPosition, isSwipeable } from '../../domain/swipeProgress';
import { forEachInSlices, yieldBeforeLongStep } from '../../domain/timeSlicing';
import { selectDecision } from '../decisions/decisionSelectors';
import { recordDecisions } from '../decisions/recordDecisions';
import { saveChange, saveRecord } from '../persistence/persistenceThunks';
import {
  selectCards,
  selectSwipeContext,
  selectSwipeSession,
  selectUndoableStep,
} from './swipeSessionSelectors';
import { reorderSwipeSession, SWIPE_SESSION_RECORD } from './swipeSessionSlice';

function createSwipeMove(state, fields) {
  return { swipeSessionId: selectSwipeSession(state).id, isPinned: false, ...fields };
}

/** `batchId` identifies the step's decision, and is null for a skip. */
function createForwardMove(state, { song, position }, batchId) {
  const step = { songId: song.id, position, batchId };
  return createSwipeMove(state, { position: position + 1, step });
}

/**
 * Decides the current card, provided it still shows `songId`. Returns `{ status }`: a status of
 * `recordDecisions`, or `staleCard`.
 */
export function decideCard(songId, type) {
  return (dispatch, getState) => {
    const [card] = selectCards(getState());
    if (card?.song.id !== songId) {
      return { status: 'staleCard' };
    }
    const batchId = nanoid();
    const swipeMove = createForwardMove(getState(), card, batchId);
    const songs = [card.song];
    return dispatch(recordDecisions({ songs, type, source: 'phone', batchId, swipeMove }));
  };
}

/** Returns whether the card was skipped. */
export function skipCard() {
  return (dispatch, getState) => {
    const [card] = selectCards(getState());
    return (
      card !== undefined &&
      dispatch(saveChange({ swipeMove: createForwardMove(getState(), card, null) }))
    );
  };
}

export function toggleCardBookmark() {
  return (dispatch, getState) => {
    const [card] = selectCards(getState());
    if (!card) {
      return;
    }
    const { song, position } = card;
    const swipeMove = createSwipeMove(getState(), { position, isPinned: true });
    if (selectDecision(getState(), song.id)) {
      dispatch(saveChange({ undoneSongIds: [song.id], swipeMove }));
    } else {
      dispatch(recordDecisions({ songs: [song], type: 'bookmark', source: 'phone', swipeMove }));
    }
  };
}

/** Returns the undone step as `{ songId, type }`, where `type` may be `skip`; or null. */
export function undoLastStep() {
  return (dispatch, getState) => {
    const undoableStep = selectUndoableStep(getState());
    if (!undoableStep) {
      return null;
    }
    const { step, stepCount } = undoableStep;
    const swipeMove = createSwipeMove(getState(), {
      position: getStepPosition(selectSwipeSession(getState()).order, step),
      isPinned: true,
      undoneStepCount: stepCount,
    });
    const decision = step.batchId === null ? null : selectDecision(getState(), step.songId);
    const change = { ...(decision && createUndoChange([decision])), swipeMove };
    const isSaved = dispatch(saveChange(change));
    return isSaved ? { songId: step.songId, type: decision?.type ?? 'skip' } : null;
  };
}

/** Reorders the current card and those after it. */
export function shuffleRemainingCards() {
  return async (dispatch, getState) => {
    const session = selectSwipeSession(getState());
    const context = selectSwipeContext(getState());
    const [card] = selectCards(getState());
    if (!card) {
      return;
    }
    const cardIndex = card.position % session.order.length;
    const remainingSongIds = [card.song.id];
    const decidedSongIds = [];
    await forEachInSlices(session.order.slice(cardIndex + 1), songId => {
      (isSwipeable(context, songId) ? remainingSongIds : decidedSongIds).push(songId);
    });
    const { order: shuffledSongIds, shuffleSeed } = await createShuffledOrder(remainingSongIds);
    const order = session.order.slice(0, cardIndex).concat(shuffledSongIds, decidedSongIds);
    await yieldBeforeLongStep(order.length);

    // Shuffling a large session yields, and the user may have moved on meanwhile.
    const latestContext = selectSwipeContext(getState());
    if (latestContext.order !== context.order || latestContext.progress !== context.progress) {
      return;
    }
    const shuffledSession = { ...session, order, shuffleSeed };
    if (dispatch(saveRecord(SWIPE_SESSION_RECORD, shuffledSession))) {
      dispatch(reorderSwipeSession(shuffledSession));
    }
  };
}
