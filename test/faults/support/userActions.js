import fc from 'fast-check';
import { selectAppStage } from '../../../src/store/app/appSelectors';
import { setHasSaveFailed } from '../../../src/store/app/appSlice';
import { commitDecisions, retryFailedDecisions } from '../../../src/store/commit/commitDecisions';
import { selectDecision } from '../../../src/store/decisions/decisionSelectors';
import {
  changeDecisionType,
  removeBookmarks,
  reopenDecision,
  undoDecisions,
} from '../../../src/store/decisions/editDecisions';
import { recordDecisions } from '../../../src/store/decisions/recordDecisions';
import { restoreDecision } from '../../../src/store/decisions/restoreDecision';
import { resolveGroup, undoResolution } from '../../../src/store/duplicates/resolveDuplicates';
import { synchronizeLibrary } from '../../../src/store/library/synchronizeLibrary';
import { clearLocalData } from '../../../src/store/persistence/clearLocalData';
import { renameSortOutPlaylist } from '../../../src/store/settings/settingsThunks';
import { loveSong } from '../../../src/store/songDetails/songDetailsThunks';
import { startSwipeSession } from '../../../src/store/swipeSession/startSwipeSession';
import * as swipeThunks from '../../../src/store/swipeSession/swipeThunks';
import { COPY_KEY_PAIRS, getSongKey } from './createDevice';
import * as rules from './model';
import { anyDecisionType, decisionType, pickItem, playlistName, songIndex } from './parameters';
import {
  findCard,
  getKey,
  listDecidedSongs,
  listSongs,
  performAction,
  withDecidedSong,
} from './userActionHelpers';

const ALL_SONGS = { type: 'filter', key: 'all' };
const SOURCES = [
  ALL_SONGS,
  { type: 'filter', key: 'bookmarks' },
  { type: 'month', key: '2026-01' },
  { type: 'playlist', key: 'mix' },
  { type: 'smart', key: 'random' },
];

function startSession(simulation, { source }) {
  simulation.store.dispatch(startSwipeSession({ source }));
}

function swipeCard(simulation, { type }) {
  const song = findCard(simulation);
  if (!song) {
    startSession(simulation, { source: ALL_SONGS });
    return;
  }
  performAction(simulation, swipeThunks.decideCard(song.id, type), (model, context) =>
    rules.decideSongs(model, { keys: [getKey(song)], type }, context),
  );
}

function toggleBookmark(simulation) {
  const keys = [findCard(simulation)].filter(Boolean).map(getKey);
  if (keys.length > 0) {
    performAction(simulation, swipeThunks.toggleCardBookmark(), (model, context) =>
      model.decisions[keys[0]]
        ? rules.removeBookmarks(model, keys)
        : rules.decideSongs(model, { keys, type: 'bookmark' }, context),
    );
  }
}

function undoSwipe(simulation) {
  performAction(simulation, swipeThunks.undoLastStep(), (model, context, step) =>
    step && step.type !== 'skip' ? rules.undoSongs(model, [getSongKey(step.songId)]) : model,
  );
}

function decideBatch(simulation, { index, songCount, type, allowsPartial }) {
  const songs = listSongs(simulation).slice(index, index + songCount);
  const thunk = recordDecisions({ songs, type, source: 'batch', allowsPartial });
  const batch = performAction(simulation, thunk, (model, context) =>
    rules.decideSongs(model, { keys: songs.map(getKey), type, allowsPartial }, context),
  );
  simulation.lastBatch = { ...batch, undoThunk: undoDecisions(batch) };
}

function undoBatch(simulation) {
  const { lastBatch } = simulation;
  if (!lastBatch) {
    return;
  }
  const keys = listDecidedSongs(simulation)
    .filter(({ songId }) => lastBatch.songIds.includes(songId))
    .map(({ songId }) => getSongKey(songId))
    .filter(key => simulation.model.decisions[key].actionId === lastBatch.batchId);
  performAction(simulation, lastBatch.undoThunk, model => rules.undoSongs(model, keys));
}

const isOpen = ({ stage }) => stage !== 'committed';

const undoInReview = withDecidedSong(isOpen, (simulation, song) => {
  const key = getKey(song);
  const expected = simulation.model.decisions[key];
  const decision = simulation.select(selectDecision, song.id);
  performAction(simulation, undoDecisions({ songIds: [song.id] }), model =>
    rules.undoSongs(model, [key]),
  );
  simulation.lastUndo = simulation.model.decisions[key] !== expected && { key, expected, decision };
});

function restoreInReview(simulation) {
  if (simulation.lastUndo && !simulation.hasResynced) {
    const { key, expected, decision } = simulation.lastUndo;
    performAction(simulation, restoreDecision(decision), (model, context, isRestored) =>
      isRestored ? rules.restoreSong(model, key, expected) : model,
    );
  }
}

const changeInReview = withDecidedSong(isOpen, (simulation, song) => {
  const key = getKey(song);
  const type = simulation.model.decisions[key].type === 'sortOut' ? 'keep' : 'sortOut';
  performAction(simulation, changeDecisionType(song.id, type), (model, context) =>
    rules.changeType(model, { key, type }, context),
  );
});

const removeBookmark = withDecidedSong(
  ({ type }) => type === 'bookmark',
  (simulation, song) =>
    performAction(simulation, removeBookmarks([song.id]), model =>
      rules.removeBookmarks(model, [getKey(song)]),
    ),
);

const reopenFromHistory = withDecidedSong(
  decision => !isOpen(decision),
  (simulation, song) => {
    simulation.reopenedDecisions.add(simulation.model.decisions[getKey(song)]);
    simulation.store.dispatch(reopenDecision(song.id));
  },
);

function resolveDuplicates(simulation, { index, keepsFirst }) {
  const pair = pickItem(COPY_KEY_PAIRS, index);
  const keys = keepsFirst ? pair : [pair[1], pair[0]];
  const songIds = keys.map(key => listSongs(simulation).find(song => getKey(song) === key)?.id);
  if (!songIds.every(Boolean)) {
    return;
  }
  const { appProcess } = simulation;
  const thunk = resolveGroup({ songIds, keepSongId: songIds[0] });
  performAction(simulation, thunk, (model, context) => {
    if (!context.isPro || keys.some(key => model.decisions[key]?.type === 'sortOut')) {
      return model;
    }
    const kept = rules.decideSongs(model, { keys: [keys[0]], type: 'keep' }, context);
    return [kept, rules.decideSongs(kept, { keys: [keys[1]], type: 'sortOut' }, context)];
  }).then(resolution => {
    if (appProcess.isAlive) {
      simulation.lastBatch = { ...resolution, songIds, undoThunk: undoResolution(resolution) };
    }
  });
}

async function clearData(simulation) {
  // Decisions cannot follow a resync without the cached library, which a clear removes.
  if (simulation.hasResynced) {
    return;
  }
  const { appProcess, store } = simulation;
  simulation.hasCleared = true;
  simulation.pendingClearCount += 1;
  const isCleared = await store.dispatch(clearLocalData());
  if (appProcess.isAlive) {
    simulation.pendingClearCount -= 1;
    // A record that could not be removed is back after the next launch.
    simulation.hasClearFailed = !isCleared;
  }
}

function loveCard(simulation) {
  const song = findCard(simulation);
  return song && performAction(simulation, loveSong(song));
}

const createConfirmation = (createThunk, stage) => simulation =>
  performAction(simulation, createThunk(), model => rules.confirmStage(model, stage));

const createNeutralAction = createThunk => (simulation, parameters) =>
  performAction(simulation, createThunk(parameters));

function defineUserAction(weight, run, parameters) {
  return {
    weight,
    parameters,
    run(simulation, values) {
      if (simulation.select(selectAppStage) === 'main') {
        simulation.store.dispatch(setHasSaveFailed(false));
        run(simulation, values);
      }
    },
  };
}

export const USER_ACTIONS = {
  startSession: defineUserAction(3, startSession, { source: fc.constantFrom(...SOURCES) }),
  swipeCard: defineUserAction(12, swipeCard, { type: decisionType }),
  skipCard: defineUserAction(2, createNeutralAction(swipeThunks.skipCard)),
  shuffleCards: defineUserAction(2, createNeutralAction(swipeThunks.shuffleRemainingCards)),
  toggleBookmark: defineUserAction(2, toggleBookmark),
  loveCard: defineUserAction(1, loveCard),
  undoSwipe: defineUserAction(4, undoSwipe),
  decideBatch: defineUserAction(10, decideBatch, {
    index: songIndex,
    songCount: fc.constantFrom(1, 2, 3, 3, 12, 26),
    type: anyDecisionType,
    allowsPartial: fc.boolean(),
  }),
  undoBatch: defineUserAction(3, undoBatch),
  undoInReview: defineUserAction(4, undoInReview, { index: songIndex }),
  restoreInReview: defineUserAction(2, restoreInReview),
  changeInReview: defineUserAction(4, changeInReview, { index: songIndex }),
  removeBookmark: defineUserAction(1, removeBookmark, { index: songIndex }),
  reopenFromHistory: defineUserAction(3, reopenFromHistory, { index: songIndex }),
  resolveDuplicates: defineUserAction(3, resolveDuplicates, {
    index: fc.nat(1),
    keepsFirst: fc.boolean(),
  }),
  commitDecisions: defineUserAction(10, createConfirmation(commitDecisions, 'unconfirmed')),
  retryFailed: defineUserAction(2, createConfirmation(retryFailedDecisions, 'failed')),
  pullToRefresh: defineUserAction(2, createNeutralAction(synchronizeLibrary)),
  renameInSettings: defineUserAction(
    1,
    createNeutralAction(({ name }) => renameSortOutPlaylist(name)),
    { name: playlistName },
  ),
  clearData: defineUserAction(1, clearData),
};
