import { noop } from 'lodash-es';
import { getRemainingDelayMs } from '../../domain/remote/commandTiming';
import { createReply, getReplyTitle } from '../../domain/remote/replies';
import { selectCapabilities } from '../app/appSelectors';
import { selectIsPro } from '../entitlement/entitlementSlice';
import { handleDecision, handleUndo } from './decisionCommands';
import { describeNowPlaying, handleLove, handleTogglePlayback } from './playbackCommands';
import { saveRemoteRecord, settleWithOutcome } from './remoteRecordThunks';
import { selectHandledCommand, selectPendingRemote } from './remoteSlice';
import { writeSortOut } from './writeSortOut';

// Each handler leaves its command in the record, either as a PendingRemote or with an outcome.
const HANDLER_BY_TYPE = {
  sortOut: handleDecision,
  keep: handleDecision,
  bookmark: handleDecision,
  love: handleLove,
  togglePlayback: handleTogglePlayback,
  undo: handleUndo,
};

/** A reply that cannot be sent changes nothing: the sender repeats the command or times out. */
function sendReply({ commandId, deliveryId }, fields) {
  return (dispatch, getState, { remoteChannel }) => {
    const { provider } = selectCapabilities(getState());
    const reply = createReply({ ...fields, commandId, provider, isPro: selectIsPro(getState()) });
    return remoteChannel.sendReply(deliveryId, JSON.stringify(reply)).catch(noop);
  };
}

/** Handles `command` unless it is in the record. Resolves to whether another delivery put it there. */
function admitCommand(command, queuedCommands) {
  return async (dispatch, getState) => {
    const pendingRemote = selectPendingRemote(getState(), command.commandId);
    const handledCommand = selectHandledCommand(getState(), command.commandId);
    if (handledCommand?.deliveryId === null) {
      dispatch(settleWithOutcome(command, 'undone'));
    } else if (pendingRemote || handledCommand) {
      return (pendingRemote?.id ?? handledCommand.deliveryId) !== command.deliveryId;
    } else {
      await dispatch(HANDLER_BY_TYPE[command.type](command, queuedCommands));
    }
    return false;
  };
}

function announceCountdown(command, pendingRemote) {
  return async (dispatch, getState, { clock }) => {
    const { type, song, fireAt } = pendingRemote;
    if (getRemainingDelayMs(pendingRemote, clock.getCurrentTime()) > 0) {
      dispatch(saveRemoteRecord());
      const title = getReplyTitle(song);
      await dispatch(sendReply(command, { outcome: 'scheduled', type, title, fireAt }));
    }
  };
}

function reportOutcome(command, handledCommand) {
  return async dispatch => {
    const { outcome, type, songId } = handledCommand;
    const needsWrite = outcome === 'done' && type === 'sortOut';
    const write = needsWrite ? await dispatch(writeSortOut(songId)) : null;
    await dispatch(sendReply(command, { ...handledCommand, outcome: write?.outcome ?? outcome }));
    // Both platforms keep the app running only until the acknowledgement.
    await write?.writing;
  };
}

/**
 * Handles one delivered command and replies to it. Resolves to whether the delivery can be
 * acknowledged; for a PendingRemote it cannot, and a call after `fireAt` sends the final reply.
 * Rejects when storage is unusable. It is safe to repeat after an interruption at any point.
 */
export function handleCommand(command, queuedCommands) {
  return async (dispatch, getState, { tasks }) => {
    const { commandId, type } = command;
    if (type === 'invalid') {
      await dispatch(sendReply(command, { outcome: 'invalidCommand' }));
      return true;
    }
    if (type === 'nowPlaying') {
      await dispatch(sendReply(command, await dispatch(describeNowPlaying(command))));
      return true;
    }
    const isDuplicate = await tasks.runExclusive(`remoteCommand/${commandId}`, () =>
      dispatch(admitCommand(command, queuedCommands)),
    );
    const pendingRemote = selectPendingRemote(getState(), commandId);
    if (pendingRemote && !isDuplicate) {
      await dispatch(announceCountdown(command, pendingRemote));
      return false;
    }
    dispatch(saveRemoteRecord());
    await dispatch(
      isDuplicate
        ? sendReply(command, { outcome: 'duplicateCommand' })
        : reportOutcome(command, selectHandledCommand(getState(), commandId)),
    );
    return true;
  };
}
