import { sortBy } from 'lodash-es';
import { createCodedError } from '../../domain/createCodedError';
import { isQueued } from '../../domain/decisions/decision';
import { getConfirmedFields } from '../../domain/decisions/planDecisions';
import { getRemainingDelayMs } from '../../domain/remote/commandTiming';
import {
  findConflict,
  getAppliedOutcome,
  getRecordedType,
  isOverruled,
} from '../../domain/remote/pendingRemote';
import { yieldIfSliceElapsed } from '../../domain/timeSlicing';
import { selectDecision } from '../decisions/decisionSelectors';
import { recordDecisions } from '../decisions/recordDecisions';
import { saveChange } from '../persistence/persistenceThunks';
import { saveRemoteRecord, settlePendingRemote } from './remoteRecordThunks';
import { selectPendingRemote, selectPendingRemotes } from './remoteSlice';

/** Confirms the song's existing `decision` at no cost. It takes the tap's time, so the later tap wins. */
function repeatDecision(decision, { commandId, issuedAt }) {
  const isConfirmed = decision.state === 'committed' || isQueued(decision);
  const fields = {
    batchId: commandId,
    createdAt: issuedAt,
    ...(!isConfirmed && getConfirmedFields(decision.type, issuedAt)),
  };
  return saveChange({ updates: [{ songIds: [decision.songId], fields }] });
}

/** Returns a status of `recordDecisions`. The decision's `batchId` is the `commandId`. */
function saveDecision(pendingRemote) {
  return (dispatch, getState) => {
    const { commandId, origin, song, issuedAt } = pendingRemote;
    const type = getRecordedType(pendingRemote);
    const decision = selectDecision(getState(), song.id);
    // A song that was noted as catalog-only and added since needs a decision that reaches the playlist.
    const isOutdated = song.inLibrary && decision?.state === 'committed' && decision.error !== null;
    if (isOutdated && !dispatch(saveChange({ undoneSongIds: [song.id] }))) {
      return 'saveFailed';
    }
    if (!isOutdated && decision?.type === type) {
      return dispatch(repeatDecision(decision, pendingRemote)) ? 'recorded' : 'saveFailed';
    }
    const fields = { type, source: origin, batchId: commandId, createdAt: issuedAt };
    return dispatch(recordDecisions({ ...fields, songs: [song], isConfirmed: true })).status;
  };
}

/** Returns the outcome, and throws when the decision cannot be saved. */
function applyPendingRemote(pendingRemote) {
  return (dispatch, getState) => {
    const conflict = findConflict(pendingRemote, selectDecision(getState(), pendingRemote.songId));
    if (conflict) {
      return conflict;
    }
    const status = dispatch(saveDecision(pendingRemote));
    if (status === 'saveFailed') {
      const message = `applyPendingRemote failed: commandId=${pendingRemote.commandId}`;
      throw createCodedError(message, 'storage_full');
    }
    return status === 'limitReached' ? status : getAppliedOutcome(pendingRemote);
  };
}

/** Records the decision of each of `pendingRemotes` whose `fireAt` has come, in tap order. */
export function applyDueRemotes(pendingRemotes) {
  return async (dispatch, getState, { clock }) => {
    const dueRemotes = sortBy(pendingRemotes, 'issuedAt').filter(
      pendingRemote => getRemainingDelayMs(pendingRemote, clock.getCurrentTime()) === 0,
    );
    for (const dueRemote of dueRemotes) {
      await yieldIfSliceElapsed();
      // During the yield it can be undone, or its song can get a new id.
      const pendingRemote = selectPendingRemote(getState(), dueRemote.commandId);
      if (pendingRemote) {
        dispatch(saveRemoteRecord());
        const outcome = isOverruled(dueRemote, dueRemotes)
          ? 'superseded'
          : dispatch(applyPendingRemote(pendingRemote));
        dispatch(settlePendingRemote(pendingRemote, outcome));
      }
    }
    dispatch(saveRemoteRecord());
  };
}

/** Settles each PendingRemote whose decision reached the journal just before a kill. */
export function settleAppliedRemotes() {
  return (dispatch, getState) => {
    selectPendingRemotes(getState())
      .filter(({ songId, commandId }) => selectDecision(getState(), songId)?.batchId === commandId)
      .forEach(applied => dispatch(settlePendingRemote(applied, getAppliedOutcome(applied))));
  };
}
