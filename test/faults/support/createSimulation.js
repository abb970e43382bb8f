import { addListener } from '@reduxjs/toolkit';
import { millisecondsInHour } from 'date-fns/constants';
import { dropSubscriptions } from '../../../dev/fakes/createFakeServices';
import { selectStartupStatus } from '../../../src/store/app/appSelectors';
import { startApp } from '../../../src/store/app/appThunks';
import { createAppStore } from '../../../src/store/createAppStore';
import { selectSongById } from '../../../src/store/library/librarySelectors';
import { resetLocalData } from '../../../src/store/persistence/persistenceActions';
import { checkCall } from './checkCalls';
import { assertRule, followBackgroundChanges, listDifferences } from './checkTransitions';
import { createDevice, getSongKey } from './createDevice';
import { createEventLoop } from './createEventLoop';
import { createProcess, NO_FAULTS } from './createProcess';
import { clearData, EMPTY_MODEL } from './model';
import { getDurableState, observeState } from './observeState';

const MAX_TURN_COUNT = 2000;

/** Runs the real store on a fake device, and compares it with the model after every change. */
export function createSimulation({ platform = 'ios', songCount = 32, isPro = false } = {}) {
  const eventLoop = createEventLoop();
  const { device, songByKey, userPlaylists } = createDevice({ platform, songCount });
  const violations = [];
  let utcOffsetHours;
  // The state when the last loaded process died, which the next launch must restore.
  let stateAtKill = null;
  let interruptedClearDate = null;
  let isUserActing = false;

  const simulation = {
    device,
    platform,
    songByKey,
    userPlaylists,
    isPro,
    model: EMPTY_MODEL,
    faults: { ...NO_FAULTS },
    commandById: new Map(),
    reopenedDecisions: new Set(),
    // Songs that the user took out of the playlist: at any time, and since the app was last idle.
    removedKeys: new Set(),
    recentlyRemovedKeys: new Set(),
    pendingClearCount: 0,

    getState: () => simulation.store.getState(),
    select: (selector, ...parameters) => selector(simulation.getState(), ...parameters),
    listAppPlaylists: () => device.musicLibrary.getPlaylists().filter(p => p.isAppCreated),
    listPlaylistKeys: () => simulation.listAppPlaylists().flatMap(p => p.songIds.map(getSongKey)),
    isUnlisted: key => simulation.hasResynced || !simulation.select(selectSongById, key),
    getContext() {
      const tapTime = device.clock.getCurrentTime();
      const date = new Date(tapTime + utcOffsetHours * millisecondsInHour)
        .toISOString()
        .slice(0, 10);
      return { date, tapTime, isPro: simulation.getState().entitlement.isPro };
    },
    setUtcOffset(hours) {
      utcOffsetHours = hours;
      // The sign of an Etc zone is the inverse of its offset.
      global.hostProcess.setTimeZone(`Etc/GMT${hours > 0 ? '-' : '+'}${Math.abs(hours)}`);
    },
    performUserAction,
    runTurns,
  };

  /** The store swallows a listener's errors, so a violation is thrown at the end of the turn. */
  function recordViolation(check) {
    try {
      check();
    } catch (error) {
      violations.push(error);
    }
  }

  function checkRestoredState(state) {
    const observed = observeState(state);
    // A clear that was interrupted has happened either whole or not at all.
    const clearedModel = interruptedClearDate && clearData(simulation.model, interruptedClearDate);
    if (clearedModel && listDifferences(clearedModel, observed).length === 0) {
      simulation.model = clearedModel;
    } else if (stateAtKill && !simulation.hasClearFailed) {
      expect(getDurableState(state)).toEqual(getDurableState(stateAtKill));
    }
    simulation.hasClearFailed = false;
    followBackgroundChanges(simulation, observed);
    stateAtKill = null;
    interruptedClearDate = null;
  }

  function checkAction(action, state, previousState) {
    if (selectStartupStatus(previousState) !== 'ready') {
      checkRestoredState(state);
      return;
    }
    if (resetLocalData.match(action)) {
      assertRule(simulation.pendingClearCount > 0, 'Data was cleared without a request');
      simulation.model = clearData(simulation.model, simulation.getContext().date);
    }
    if (state.decisions !== previousState.decisions || state.usage !== previousState.usage) {
      followBackgroundChanges(simulation, observeState(state));
    }
  }

  function handleKill() {
    if (simulation.select(selectStartupStatus) === 'ready') {
      stateAtKill = simulation.getState();
      interruptedClearDate = simulation.pendingClearCount > 0 ? simulation.getContext().date : null;
    }
  }

  function launchApp() {
    dropSubscriptions(device);
    eventLoop.dropTimers();
    const appProcess = createProcess({
      device,
      eventLoop,
      faults: simulation.faults,
      onCall: (...call) => recordViolation(() => checkCall(simulation, ...call)),
      onKill: handleKill,
    });
    const store = createAppStore(appProcess.services);
    const predicate = (action, state, previousState) => {
      if (appProcess.isAlive && !isUserActing && selectStartupStatus(state) === 'ready') {
        recordViolation(() => checkAction(action, state, previousState));
      }
      return false;
    };
    Object.assign(simulation, {
      appProcess,
      store,
      lastBatch: null,
      lastUndo: null,
      pendingClearCount: 0,
    });
    simulation.reopenedDecisions.clear();
    store.dispatch(addListener({ predicate, effect: () => {} }));
    store.dispatch(startApp());
  }

  /**
   * Dispatches `thunk`. `listModels(result)` returns the model after each write that the action
   * needs. The app must reach the last one, unless a kill or a failed write stops it earlier.
   */
  function performUserAction(thunk, listModels) {
    const { appProcess, store } = simulation;
    const { failedWriteCount } = appProcess;
    isUserActing = true;
    const result = store.dispatch(thunk);
    isUserActing = false;

    const hasWriteFailed = appProcess.failedWriteCount > failedWriteCount;
    const models = [simulation.model, ...listModels(result)].reverse();
    const allowedModels = hasWriteFailed || !appProcess.isAlive ? models : models.slice(0, 1);
    const observed = observeState(appProcess.isAlive ? store.getState() : stateAtKill);
    const model = allowedModels.findLast(
      allowed => listDifferences(allowed, observed).length === 0,
    );
    assertRule(model, `Action had a wrong result: ${listDifferences(models[0], observed)}`);
    assertRule(!hasWriteFailed || store.getState().app.hasSaveFailed, 'Failed save was not shown');

    Object.entries(observed.decisions).forEach(([key, { actionId }]) => {
      model.decisions[key].actionId ??= actionId;
    });
    simulation.model = model;
    return result;
  }

  async function finishTurn() {
    await eventLoop.drainMicrotasks();
    const [error] = [...violations, ...global.hostProcess.takeUnhandledRejections()];
    if (error) {
      throw error;
    }
    if (!simulation.appProcess.isAlive) {
      launchApp();
      await finishTurn();
    }
  }

  /** Runs `turnCount` turns of the event loop, or until the app is idle. A killed app relaunches. */
  async function runTurns(turnCount = Infinity) {
    await finishTurn();
    for (let turn = 0; turn < turnCount && !eventLoop.isIdle(); turn += 1) {
      assertRule(turn < MAX_TURN_COUNT, `App never became idle: turnCount=${turn}`);
      eventLoop.runTimers();
      await finishTurn();
    }
    if (eventLoop.isIdle()) {
      simulation.recentlyRemovedKeys.clear();
    }
  }

  global.hostProcess.takeUnhandledRejections();
  simulation.setUtcOffset(0);
  device.billing.setEntitlement({ isPro });
  launchApp();
  return simulation;
}
