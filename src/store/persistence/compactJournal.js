import { chunk } from 'lodash-es';
import { getActionsUsedByDate } from '../../domain/dailyUsage';
import { countDecisions, forEachDecisionInSlices } from '../../domain/decisions/decisionLedger';
import { listOpenSteps } from '../../domain/swipeProgress';
import { forEachInSlices } from '../../domain/timeSlicing';
import { isStorageError } from '../../storage/createStorage';
import { selectDecision, selectLedger } from '../decisions/decisionSelectors';
import { LIBRARY_LOCK } from '../locks';
import { applyChange } from './persistenceActions';
import { MAX_DECISIONS_PER_CHANGE } from './persistenceThunks';

// A compaction rewrites every decision, so the lines that it waits for grow with their number.
export const MIN_COMPACTED_LINE_COUNT = 500;
const LINES_PER_DECISION = 0.02;

function selectMaxLineCount(state) {
  return MIN_COMPACTED_LINE_COUNT + countDecisions(selectLedger(state)) * LINES_PER_DECISION;
}

/** The state drops the final steps too, because a later Undo counts steps from the last one. */
function saveSwipeProgress() {
  return (dispatch, getState, { storage }) => {
    const { session, progress } = getState().swipeSession;
    if (session) {
      const { position, isPinned } = progress;
      const allSteps = listOpenSteps(progress, selectLedger(getState()));
      const change = { swipeMove: { swipeSessionId: session.id, position, isPinned, allSteps } };
      storage.journal.appendChange(change);
      dispatch(applyChange(change));
    }
  };
}

function writeSnapshot(addChange) {
  return async (dispatch, getState) => {
    const songIds = [];
    await forEachDecisionInSlices(selectLedger(getState()), ({ songId }) => songIds.push(songId));
    // A swipe or an Undo can land between two parts, so each part reads the latest state.
    const addDecisions = part => {
      const state = getState();
      const savedDecisions = part.map(songId => selectDecision(state, songId)).filter(Boolean);
      addChange({ savedDecisions });
    };
    await forEachInSlices(chunk(songIds, MAX_DECISIONS_PER_CHANGE), addDecisions, 1);
    addChange({ actionsUsedByDate: getActionsUsedByDate(getState().usage) });
    dispatch(saveSwipeProgress());
  };
}

/** Rewrites a long journal as a snapshot, so that a launch does not replay years of swipes. */
export function compactJournal() {
  return (dispatch, getState, { storage: { journal }, tasks }) =>
    tasks.runExclusive(LIBRARY_LOCK, async () => {
      if (journal.getLineCount() <= selectMaxLineCount(getState())) {
        return;
      }
      try {
        await journal.compactPages(addChange => dispatch(writeSnapshot(addChange)));
      } catch (error) {
        // Nothing is lost, and the next return to the foreground tries again.
        if (!isStorageError(error)) {
          throw error;
        }
      }
    });
}
