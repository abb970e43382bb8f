import { canUndo } from './decisions/decision';
import { getDecision } from './decisions/decisionLedger';
import { REVIEW_STATUS } from './library/reviewIndex';

// A session runs through its order twice. The second pass finds only the songs that were skipped.
const PASS_COUNT = 2;

/**
 * `position` is where the search for the current card starts. `isPinned` holds the card at that
 * position after its bookmark changed. `lastStep` is a linked list of swipes and skips for Undo.
 */
export const INITIAL_PROGRESS = Object.freeze({ position: 0, isPinned: false, lastStep: null });

function linkStep(previousStep, { songId, position, batchId }) {
  return { songId, position, batchId, previousStep };
}

/** Applies the `swipeMove` of a journal change (see docs/storage.md). */
export function applySwipeMove(progress, swipeMove) {
  const { position, isPinned, step, undoneStepCount = 0, allSteps } = swipeMove;
  let lastStep = allSteps ? allSteps.reduce(linkStep, null) : progress.lastStep;
  for (let count = 0; count < undoneStepCount && lastStep; count += 1) {
    lastStep = lastStep.previousStep;
  }
  if (step) {
    lastStep = linkStep(lastStep, step);
  }
  return Object.freeze({ position, isPinned, lastStep });
}

/** Returns the steps of `progress`, oldest first, without those that a commit has made final. */
export function listOpenSteps(progress, ledger) {
  const steps = [];
  for (let step = progress.lastStep; step; step = step.previousStep) {
    const { songId, position, batchId } = step;
    const decision = getDecision(ledger, songId);
    if (decision?.state !== 'committed' || decision.type === 'bookmark') {
      steps.push({ songId, position, batchId });
    }
  }
  return steps.reverse();
}

function getStatus({ library, reviewIndex }, songId) {
  return reviewIndex.statuses[library.songIndexById.get(songId)];
}

function isUndecided(status) {
  return status === REVIEW_STATUS.unreviewed || status === REVIEW_STATUS.bookmark;
}

export function isSwipeable(context, songId) {
  return getStatus(context, songId) === context.reviewIndex.swipeableStatus;
}

/**
 * Returns the positions of the current card and of up to `count - 1` cards after it.
 * `context` is `{ order, progress, library, reviewIndex }`.
 */
export function findCardPositions(context, count) {
  const { order, progress, reviewIndex } = context;
  const endPosition = order.length * PASS_COUNT;
  const getSongId = position => order[position % order.length];
  const positions = [];
  let position = progress.position;
  if (progress.isPinned && isUndecided(getStatus(context, getSongId(position)))) {
    positions.push(position);
    position += 1;
  }
  // Stopping after `swipeableCount` hits avoids a scan of the whole order behind the last cards.
  const pinnedSwipeableCount = positions.filter(pinnedPosition =>
    isSwipeable(context, getSongId(pinnedPosition)),
  ).length;
  let unseenCount = reviewIndex.swipeableCount - pinnedSwipeableCount;
  for (; position < endPosition && positions.length < count && unseenCount > 0; position += 1) {
    if (isSwipeable(context, getSongId(position))) {
      positions.push(position);
      unseenCount -= 1;
    }
  }
  return positions;
}

function isStepUndoable(context, step) {
  if (step.batchId === null) {
    return isUndecided(getStatus(context, step.songId));
  }
  const decision = getDecision(context.ledger, step.songId);
  const isInLibrary = context.library.songIndexById.has(step.songId);
  return isInLibrary && decision?.batchId === step.batchId && canUndo(decision);
}

/**
 * Returns the latest skip or uncommitted swipe as `{ step, stepCount }`, or null. `stepCount`
 * includes the later steps that can no longer be undone. `context` also needs `ledger`.
 */
export function findUndoableStep(context) {
  let stepCount = 1;
  for (let step = context.progress.lastStep; step; step = step.previousStep) {
    if (isStepUndoable(context, step)) {
      return { step, stepCount };
    }
    stepCount += 1;
  }
  return null;
}

/** Returns where the song of `step` stands now; a shuffle in the second pass can have moved it. */
export function getStepPosition(order, step) {
  const orderIndex = step.position % order.length;
  return order[orderIndex] === step.songId
    ? step.position
    : step.position - orderIndex + order.indexOf(step.songId);
}
