import { getFireAt, getTapTime, isExpired } from '../../domain/remote/commandTiming';
import { createPendingRemote, getRecordedType } from '../../domain/remote/pendingRemote';
import { getReplyTitle } from '../../domain/remote/replies';
import { refreshEntitlement } from '../entitlement/entitlementThunks';
import { flushRemoteRecord } from '../persistence/persistenceThunks';
import { selectRemainingActionCount } from '../usage/usageSelectors';
import { checkEntitlement } from './commandAccess';
import { settlePendingRemote, settleWithOutcome } from './remoteRecordThunks';
import {
  addPendingRemote,
  selectHandledCommand,
  selectPendingRemote,
  settleCommand,
} from './remoteSlice';
import { resolveSong } from './resolveSong';

const APPLIED_OUTCOMES = ['done', 'bookmarkedInstead', 'notInLibrary'];

/** Resolves to `{ pendingRemote }`, or to `{ refusal }`. */
function prepareDecision(command) {
  return async (dispatch, getState, { clock }) => {
    const arrivedAt = clock.getCurrentTime();
    if (!command.song && isExpired(command, arrivedAt)) {
      return { refusal: 'expired' };
    }
    const wasHeldBySender =
      command.origin !== 'voice' && getFireAt(command, arrivedAt) <= arrivedAt;
    if (wasHeldBySender) {
      // It may have woken the app, whose cached entitlement is as old as its last use.
      await dispatch(refreshEntitlement());
    }
    const isCovered = await dispatch(checkEntitlement(command.origin));
    if (!isCovered && !wasHeldBySender) {
      return { refusal: 'proRequired' };
    }
    const { song, refusal } = await dispatch(resolveSong(command));
    if (refusal) {
      return { refusal };
    }
    if (command.origin === 'voice' && selectRemainingActionCount(getState()) === 0) {
      await dispatch(refreshEntitlement());
    }
    const hasProLapsed = !isCovered && command.type !== 'bookmark';
    return { pendingRemote: createPendingRemote({ command, song, arrivedAt, hasProLapsed }) };
  };
}

/** Turns a sortOut, keep or bookmark command into a PendingRemote, or settles it as refused. */
export function handleDecision(command) {
  return async (dispatch, getState) => {
    const { pendingRemote, refusal } = await dispatch(prepareDecision(command));
    // Its undo can arrive during the lookups.
    const isUndone = selectHandledCommand(getState(), command.commandId) !== undefined;
    if (isUndone || refusal) {
      dispatch(settleWithOutcome(command, isUndone ? 'undone' : refusal));
    } else {
      dispatch(addPendingRemote(pendingRemote));
    }
  };
}

/** Cancels `commandId` if the undo was tapped in time. Returns the fields of the undo's reply. */
function cancelCommand(commandId, tappedAt, queuedCommands) {
  return (dispatch, getState) => {
    const pendingRemote = selectPendingRemote(getState(), commandId);
    if (pendingRemote) {
      const isInTime = tappedAt < pendingRemote.fireAt;
      if (isInTime) {
        dispatch(settlePendingRemote(pendingRemote, 'undone'));
      }
      return {
        outcome: isInTime ? 'undone' : 'undoTooLate',
        type: getRecordedType(pendingRemote),
        title: getReplyTitle(pendingRemote.song),
      };
    }
    const handledCommand = selectHandledCommand(getState(), commandId);
    if (handledCommand) {
      const { outcome, type, title } = handledCommand;
      return {
        outcome: APPLIED_OUTCOMES.includes(outcome) ? 'undoTooLate' : 'undone',
        type,
        title,
      };
    }
    // An entry without a deliveryId drops the target whenever it arrives.
    dispatch(settleWithOutcome({ commandId, deliveryId: null, type: null }, 'undone'));
    const target = queuedCommands.find(command => command.commandId === commandId);
    return { outcome: 'undone', type: null, title: getReplyTitle(target?.song) };
  };
}

export function handleUndo(command, queuedCommands) {
  return (dispatch, getState, { clock }) => {
    const { commandId, deliveryId, targetCommandId } = command;
    const tappedAt = getTapTime(command, clock.getCurrentTime());
    const result = dispatch(cancelCommand(targetCommandId, tappedAt, queuedCommands));
    dispatch(settleCommand({ commandId, deliveryId, songId: null, ...result }));
  };
}

/** The phone's own Undo. The delivery queue then tells the watch. */
export function undoPendingRemote(commandId) {
  return (dispatch, getState) => {
    const pendingRemote = selectPendingRemote(getState(), commandId);
    if (pendingRemote) {
      dispatch(settlePendingRemote(pendingRemote, 'undone'));
      dispatch(flushRemoteRecord());
    }
  };
}
