import { addListener } from '@reduxjs/toolkit';
import { min, partition } from 'lodash-es';
import { getRemainingDelayMs } from '../../domain/remote/commandTiming';
import { parseCommand } from '../../domain/remote/parseCommand';
import { yieldToEventLoop } from '../../domain/timeSlicing';
import { applyDueRemotes, settleAppliedRemotes } from './applyPendingRemotes';
import { handleCommand } from './handleCommand';
import { selectPendingRemote, selectPendingRemotes } from './remoteSlice';

const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 5 * 60 * 1000;

/**
 * Works through the native queue of deliveries, which is listed whole on every arrival. Deliveries
 * run side by side, so a slow playlist write never delays an undo.
 */
export function startDeliveryQueue() {
  return (dispatch, getState, { appLifecycle, clock, remoteChannel, tasks }) => {
    // Each entry is `{ command, stage }`, with the stage new, running, waiting or acknowledged.
    let entryByDeliveryId = null;
    let retryDelayMs = FIRST_RETRY_DELAY_MS;

    function scheduleProcessing() {
      tasks.runCoalesced('processRemoteQueue', processQueue);
    }

    function scheduleRetry() {
      tasks.startTimer('remoteRetry', retryDelayMs, () => {
        retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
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
          scheduleProcessing();
        }
      } catch {
        // The delivery is still in the native queue, so nothing is lost.
        entry.stage = 'new';
        scheduleRetry();
      }
    }

    function isReady({ command, stage }) {
      const isSettled = stage === 'waiting' && !selectPendingRemote(getState(), command.commandId);
      return stage === 'new' || isSettled;
    }

    function startReadyEntries() {
      const entries = Array.from(entryByDeliveryId.values());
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
        selectPendingRemotes(getState()).map(pendingRemote =>
          getRemainingDelayMs(pendingRemote, clock.getCurrentTime()),
        ),
      );
      if (delayMs !== undefined) {
        tasks.startTimer('remoteFire', delayMs, fireDueRemotes);
      }
    }

    function fireDueRemotes() {
      tasks.runCoalesced('applyDueRemotes', async () => {
        // Commands that arrived together are all admitted before any of them is applied.
        await yieldToEventLoop();
        try {
          await dispatch(applyDueRemotes());
          retryDelayMs = FIRST_RETRY_DELAY_MS;
          startFireTimer();
        } catch {
          scheduleRetry();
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
