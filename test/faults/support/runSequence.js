import fc from 'fast-check';
import { difference, sortBy, uniq } from 'lodash-es';
import { selectAppStage } from '../../../src/store/app/appSelectors';
import { selectLibrary } from '../../../src/store/library/librarySelectors';
import { checkCounts } from './checkCounts';
import { getSongKey } from './createDevice';
import { NO_FAULTS } from './createProcess';
import { createSimulation } from './createSimulation';
import { DEVICE_ACTIONS, returnToForeground } from './deviceActions';
import { isCommittedSortOut } from './model';
import { observeState } from './observeState';
import { REMOTE_ACTIONS } from './remoteActions';
import { USER_ACTIONS } from './userActions';

const ACTIONS = { ...USER_ACTIONS, ...REMOTE_ACTIONS, ...DEVICE_ACTIONS };

const ACTION_INTERVAL_MS = 100;
const RECOVERY_INTERVAL_MS = 10 * 60 * 1000;
const MAX_RECOVERY_ROUND_COUNT = 20;

/** Options for `fc.assert`. `FAULT_RUNS` and `FAULT_SEED` override the quick run that CI makes. */
export const RUN_OPTIONS = {
  numRuns: Number(process.env.FAULT_RUNS ?? 200),
  seed: Number(process.env.FAULT_SEED ?? 1),
};

export const RUN_TIMEOUT_MS = Math.max(120000, RUN_OPTIONS.numRuns * 2000);

/** `turnCount` is how long the app runs before the next action; null means until it is idle. */
export function createStepsArbitrary(names = Object.keys(ACTIONS)) {
  const turnCount = fc.option(fc.nat(30), { freq: 2 });
  const steps = names.map(name => ({
    weight: ACTIONS[name].weight,
    arbitrary: fc.record({ action: fc.constant(name), turnCount, ...ACTIONS[name].parameters }),
  }));
  return fc.array(fc.oneof(...steps), { maxLength: 70, size: 'max' });
}

export async function runSteps(simulation, steps) {
  for (const { action, turnCount, ...parameters } of steps) {
    ACTIONS[action].run(simulation, parameters);
    await simulation.runTurns(turnCount ?? Infinity);
    simulation.device.clock.advanceTime(ACTION_INTERVAL_MS);
    await simulation.runTurns(0);
  }
}

function isRecovered({ device, getState }) {
  const state = getState();
  return (
    selectAppStage(state) === 'main' &&
    state.library.refresh.error === null &&
    state.decisions.totals.queuedCount === 0 &&
    device.remoteChannel.getDeliveries().length === 0
  );
}

/** Ends every fault. An injected failure can still be waiting for its call, hence the rounds. */
async function recoverDevice(simulation) {
  const { billing, clock, keyValueStorage, musicLibrary, networkMonitor } = simulation.device;
  Object.assign(simulation.faults, NO_FAULTS);
  keyValueStorage.setFailure(null);
  billing.setReachable(true);
  musicLibrary.setReachable(true);
  musicLibrary.setAuthorizationStatus('granted');
  networkMonitor.setConnected(true);
  for (let round = 0; round < MAX_RECOVERY_ROUND_COUNT; round += 1) {
    clock.advanceTime(RECOVERY_INTERVAL_MS);
    await simulation.runTurns();
    returnToForeground(simulation);
    await simulation.runTurns();
    if (isRecovered(simulation)) {
      return;
    }
  }
  throw new Error(`App did not recover: roundCount=${MAX_RECOVERY_ROUND_COUNT}`);
}

function checkLibrary({ device, select, songByKey, userPlaylists }) {
  const expectedSongs = Array.from(songByKey.values()).filter(song => song.inLibrary);
  const listIds = songs => sortBy(songs.map(song => song.id));
  const playlists = device.musicLibrary.getPlaylists().filter(({ isAppCreated }) => !isAppCreated);

  expect(device.musicLibrary.getLibrarySongCount()).toBe(expectedSongs.length);
  expect(listIds(select(selectLibrary).songs)).toEqual(listIds(expectedSongs));
  expect(playlists.map(({ songIds }) => songIds.map(getSongKey))).toEqual(
    userPlaylists.map(({ songIds }) => songIds.filter(key => songByKey.has(key))),
  );
}

function checkPlaylist({ listPlaylistKeys, model: { decisions }, removedKeys }) {
  const playlistKeys = listPlaylistKeys();
  const committedKeys = Object.keys(decisions).filter(key => isCommittedSortOut(decisions[key]));

  expect({
    playlistKeys,
    unexpectedKeys: difference(playlistKeys, committedKeys),
    missingKeys: difference(committedKeys, playlistKeys, Array.from(removedKeys)),
  }).toEqual({ playlistKeys: uniq(playlistKeys), unexpectedKeys: [], missingKeys: [] });
}

/** A decision or a card that is left under an old id is as good as lost. */
function checkSongIds({ getState, songByKey }) {
  const orphans = Object.entries(observeState(getState()).decisions).filter(
    ([key, { songId }]) => songByKey.has(key) && songByKey.get(key).id !== songId,
  );
  expect(orphans).toEqual([]);

  const sessionSongIds = getState().swipeSession.session?.order ?? [];
  const isOldId = songId => (songByKey.get(getSongKey(songId))?.id ?? songId) !== songId;
  expect(sessionSongIds.filter(isOldId)).toEqual([]);
}

/** Checks what must hold once the faults have ended, and that a restart changes none of it. */
export async function finishSequence(simulation) {
  await recoverDevice(simulation);
  checkLibrary(simulation);
  checkPlaylist(simulation);
  checkSongIds(simulation);
  checkCounts(simulation.getState());
  expect(simulation.getContext().isPro).toBe(simulation.isPro);

  simulation.appProcess.kill();
  simulation.device.appLifecycle.setForeground(false);
  await simulation.runTurns();
  if (simulation.select(selectAppStage) === 'main') {
    checkLibrary(simulation);
    checkCounts(simulation.getState());
  }
}

export async function runSequence(options, steps) {
  const simulation = createSimulation(options);
  await simulation.runTurns();
  await runSteps(simulation, steps);
  await finishSequence(simulation);
  return simulation;
}
