import { addListener } from '@reduxjs/toolkit';
import { min, partition } from 'lodash-es';
import { getRemainingDelayMs } from '../../domain/remote/commandTiming';
import { parseCommand } from '../../domain/remote/parseCommand';
import { rethrowProgrammingError } from '../../domain/rethrowProgrammingError';
import { getRetryDelayMs } from '../../domain/retryDelay';
import { applyDueRemotes, settleAppliedRemotes } from './applyPendingRemotes';
import { handleCommand } from './handleCommand';
import { selectHandledCommand, selectPendingRemote, selectPendingRemotes } from './remoteSlice';

const OVERRULING_TYPES = ['sortOut', 'keep', 'bookmark', 'undo'];

/** A PendingRemote waits while a command from its sender that could overrule it is being looked up. */
function selectUnblockedRemotes(state, entries) {
  const isAdmitted = ({ commandId }) =>
    selectPendingRemote(state, commandId) || selectHandledCommand(state, commandId);
  const blockedOrigins = entries
    .filter(({ command, stage }) => stage === 'running' && OVERRULING_TYPES.includes(command.type))
    .filter(({ command }) => !isAdmitted(command))
    .map(({ command }) => command.origin);
  return selectPendingRemotes(state).filter(({ origin }) => !blockedOrigins.includes(origin));
}

/**
 * Works through the native queue of deliveries, which is listed whole on every arrival. Deliveries
 * run side by side, so a slow playlist write never delays an undo.
 */
export function startDeliveryQueue() {
  return (dispatch, getState, { appLifecycle, clock, remoteChannel, tasks }) => {
    // Each entry is `{ command, stage }`, with the stage new, running, waiting or acknowledged.
    let entryByDeliveryId = null;
    let retryCount = 0;

    const listEntries = () => Array.from(entryByDeliveryId.values());
    const listUnblockedRemotes = () => selectUnblockedRemotes(getState(), listEntries());

    function scheduleProcessing() {
      tasks.runCoalesced('processRemoteQueue', processQueue);
    }

    function scheduleRetry() {
      tasks.startTimer('remoteRetry', getRetryDelayMs(retryCount + 1), () => {
        retryCount += 1;
        processQueue();
      });
    }

    async function runEntry(entry, queuedCommands) {
      try {
        if (await dispatch(handleCommand(entry.command, queuedCommands))) {
          await remoteChannel.acknowledgeCommand(entry.command.deliveryId);
          entry.stage = 'acknowledged';
        } else {
          entry.stage = 'waiting';
        }
        scheduleProcessing();
      } catch (error) {
        // The delivery is still in the native queue, so nothing is lost.
        entry.stage = 'new';
        scheduleRetry();
        rethrowProgrammingError(error);
      }
    }

    function isReady({ command, stage }) {
      const isSettled = stage === 'waiting' && !selectPendingRemote(getState(), command.commandId);
      return stage === 'new' || isSettled;
    }

    function startReadyEntries() {
      const entries = listEntries();
      const queuedCommands = entries.map(entry => entry.command);
      // An undo goes first, so that it cancels a target that was delivered with it.
      const readyEntries = partition(entries.filter(isReady), ['command.type', 'undo']).flat();
      readyEntries.forEach(entry => {
        entry.stage = 'running';
        const taskName = `remoteDelivery/${entry.command.deliveryId}`;
        tasks.runExclusive(taskName, () => runEntry(entry, queuedCommands));
      });
    }

    function startFireTimer() {
      const delayMs = min(
        listUnblockedRemotes().map(pendingRemote =>
          getRemainingDelayMs(pendingRemote, clock.getCurrentTime()),
        ),
      );
      if (delayMs !== undefined) {
        tasks.startTimer('remoteFire', delayMs, fireDueRemotes);
      }
    }

    function fireDueRemotes() {
      tasks.runCoalesced('applyDueRemotes', async () => {
        try {
          await dispatch(applyDueRemotes(listUnblockedRemotes()));
          retryCount = 0;
          startFireTimer();
        } catch (error) {
          scheduleRetry();
          rethrowProgrammingError(error);
        }
      });
    }

    function processQueue() {
      // Nothing fires before the first listing, which may hold its undo.
      if (entryByDeliveryId === null) {
        return;
      }
      startReadyEntries();
      if (selectPendingRemotes(getState()).length > 0 || !getState().remote.isRecordSaved) {
        fireDueRemotes();
      }
    }

    function receiveDeliveries(deliveries) {
      const getEntry = delivery =>
        entryByDeliveryId?.get(delivery.deliveryId) ?? {
          command: parseCommand(delivery),
          stage: 'new',
        };
      entryByDeliveryId = new Map(deliveries.map(item => [item.deliveryId, getEntry(item)]));
      processQueue();
    }

    dispatch(settleAppliedRemotes());
    dispatch(
      addListener({
        predicate: (action, state, previousState) =>
          selectPendingRemotes(state).length < selectPendingRemotes(previousState).length,
        effect: scheduleProcessing,
      }),
    );
    appLifecycle.subscribeToChanges(isForeground => isForeground && processQueue());
    remoteChannel.subscribeToCommands(receiveDeliveries);
  };
}
