import { DECISION_TYPES, isUnconfirmed } from '../../domain/decisions/decision';
import { getDecision } from '../../domain/decisions/decisionLedger';
import { getConfirmedFields } from '../../domain/decisions/planDecisions';
import { listValues } from '../../domain/shardedMap';
import { selectLedger } from '../decisions/decisionSelectors';
import { saveChangesInSlices } from '../persistence/saveChangesInSlices';
import { beginConfirmation, endConfirmation } from './commitSlice';
import { processCommitQueue } from './processCommitQueue';

/** Queues the sort-outs among `decisions` and commits the rest. Resolves to whether it was saved. */
export function confirmDecisions(decisions) {
  return (dispatch, getState, { clock }) =>
    dispatch(
      saveChangesInSlices(decisions, (part, ledger) => {
        // A decision that changed since the user saw it waits for its own confirmation.
        const unchanged = part.filter(
          decision => getDecision(ledger, decision.songId) === decision,
        );
        const updates = DECISION_TYPES.map(type => ({
          songIds: unchanged
            .filter(decision => decision.type === type)
            .map(decision => decision.songId),
          fields: getConfirmedFields(type, clock.getCurrentTime()),
        })).filter(update => update.songIds.length > 0);
        return updates.length > 0 ? { updates } : null;
      }),
    );
}

function confirmAndProcess(isIncluded) {
  return (dispatch, getState, { tasks }) => {
    const decisions = listValues(selectLedger(getState()).open).filter(isIncluded);
    // The second tap of a double tap finds nothing left, and waits for the first.
    if (decisions.length === 0) {
      return tasks.runExclusive('confirmation', () => true);
    }
    const listOfType = type => decisions.filter(decision => decision.type === type);
    dispatch(
      beginConfirmation({
        sortOutSongIds: listOfType('sortOut').map(decision => decision.songId),
        keepCount: listOfType('keep').length,
        bookmarkCount: listOfType('bookmark').length,
      }),
    );
    const saving = dispatch(confirmDecisions(decisions));
    return tasks.runExclusive('confirmation', async () => {
      let isSaved = false;
      try {
        isSaved = await saving;
        await dispatch(processCommitQueue());
        return isSaved;
      } finally {
        dispatch(endConfirmation({ isSaved }));
      }
    });
  };
}

/** Commits what the user has reviewed. Resolves to whether the confirmation was saved. */
export function commitDecisions() {
  return confirmAndProcess(isUnconfirmed);
}

export function retryFailedDecisions() {
  return confirmAndProcess(decision => decision.state === 'failed');
}
