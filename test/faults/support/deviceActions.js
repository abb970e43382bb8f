import { millisecondsInHour } from 'date-fns/constants';
import fc from 'fast-check';
import { times } from 'lodash-es';
import { MIN_COMPACTED_LINE_COUNT } from '../../../src/store/persistence/compactJournal';
import { writeToStorage } from '../../../src/store/persistence/persistenceThunks';
import { getSongKey } from './createDevice';
import { NO_FAULTS } from './createProcess';
import { isHealthy, pickItem, playlistName, songIndex } from './parameters';

export function returnToForeground({ device: { appLifecycle } }) {
  appLifecycle.setForeground(false);
  appLifecycle.setForeground(true);
}

function markRemoved(simulation, songIds) {
  songIds.map(getSongKey).forEach(key => {
    simulation.removedKeys.add(key);
    simulation.recentlyRemovedKeys.add(key);
  });
}

/** Makes an action that edits one of the app's playlists in the music app. */
function withAppPlaylist(edit) {
  return (simulation, parameters) => {
    const playlist = pickItem(simulation.listAppPlaylists(), parameters.index);
    if (playlist) {
      edit(simulation, playlist, parameters);
      simulation.device.musicLibrary.emitChange();
    }
  };
}

const deletePlaylist = withAppPlaylist((simulation, { id, songIds }) => {
  markRemoved(simulation, songIds);
  simulation.device.musicLibrary.deletePlaylist(id);
});

const renamePlaylist = withAppPlaylist((simulation, { id }, { name }) => {
  simulation.hasRenamedPlaylist = true;
  simulation.device.musicLibrary.renamePlaylist(id, name);
});

const takeSongOutOfPlaylist = withAppPlaylist((simulation, { id, songIds }) => {
  markRemoved(simulation, songIds.slice(0, 1));
  simulation.device.musicLibrary.removeFromPlaylist(id, songIds.slice(0, 1));
});

function deleteSong(simulation, { index }) {
  const { musicLibrary } = simulation.device;
  const song = simulation.songByKey.get(`s${index}`);
  if (song) {
    simulation.songByKey.delete(`s${index}`);
    markRemoved(simulation, [song.id]);
    musicLibrary.removeSongs([song.id]);
    musicLibrary.emitChange();
  }
}

/** Gives every song a new id. It runs once. */
function resyncLibrary(simulation) {
  const { musicLibrary } = simulation.device;
  if (simulation.hasResynced || simulation.hasCleared) {
    return;
  }
  simulation.hasResynced = true;
  const getNewId = songId => `${songId}.resynced`;
  musicLibrary.replaceSongIds(getNewId);
  simulation.songByKey.forEach((song, key) =>
    simulation.songByKey.set(key, { ...song, id: getNewId(song.id) }),
  );
  musicLibrary.emitChange();
}

function refuseSongs({ device, songByKey }, { indexes }) {
  device.musicLibrary.setRefusedSongIds(indexes.map(index => songByKey.get(`s${index}`)?.id));
}

function setPermission(simulation, { isGranted }) {
  simulation.device.musicLibrary.setAuthorizationStatus(isGranted ? 'granted' : 'blocked');
  if (isGranted) {
    returnToForeground(simulation);
  }
}

function setPro(simulation, { isPro }) {
  simulation.isPro = isPro;
  simulation.device.billing.setEntitlement({ isPro });
}

function setReachable({ device }, { serviceName, isReachable }) {
  device[serviceName].setReachable(isReachable);
}

function travel(simulation, { utcOffsetHours }) {
  simulation.setUtcOffset(utcOffsetHours);
  returnToForeground(simulation);
}

/** Pads the journal with empty changes, so that the return to the foreground compacts it. */
function triggerCompaction(simulation) {
  const { faults, store } = simulation;
  const countdowns = { ...faults };
  if (store.getState().app.startupStatus === 'ready') {
    Object.assign(faults, NO_FAULTS);
    const padJournal = ({ journal }) =>
      times(MIN_COMPACTED_LINE_COUNT + 10, () => journal.appendChange({ undoneSongIds: [] }));
    store.dispatch(writeToStorage(padJournal));
    Object.assign(faults, countdowns);
    returnToForeground(simulation);
  }
}

const defineAction = (weight, parameters, run) => ({ weight, parameters, run });

export const DEVICE_ACTIONS = {
  restartApp: defineAction(4, {}, ({ appProcess }) => appProcess.kill()),
  scheduleKill: defineAction(6, { countdown: fc.nat(24) }, ({ faults }, { countdown }) => {
    faults.killCountdown = countdown;
  }),
  scheduleFailedWrite: defineAction(3, { countdown: fc.nat(5) }, ({ faults }, { countdown }) => {
    faults.failedWriteCountdown = countdown;
  }),
  setStorageFailure: defineAction(
    3,
    { code: fc.constantFrom(null, null, null, null, 'storage_full', 'storage_unavailable') },
    (simulation, { code }) => {
      simulation.device.keyValueStorage.setFailure(code);
      returnToForeground(simulation);
    },
  ),
  advanceTime: defineAction(
    9,
    {
      durationMs: fc.constantFrom(
        3000,
        8000,
        8000,
        8000,
        13 * millisecondsInHour,
        8 * 24 * millisecondsInHour,
      ),
    },
    ({ device }, { durationMs }) => device.clock.advanceTime(durationMs),
  ),
  travel: defineAction(2, { utcOffsetHours: fc.constantFrom(-11, 0, 14) }, travel),
  setPro: defineAction(3, { isPro: fc.boolean() }, setPro),
  setConnected: defineAction(4, { isConnected: fc.boolean() }, ({ device }, { isConnected }) =>
    device.networkMonitor.setConnected(isConnected),
  ),
  setReachable: defineAction(
    2,
    { serviceName: fc.constantFrom('musicLibrary', 'billing'), isReachable: isHealthy },
    setReachable,
  ),
  setPermission: defineAction(2, { isGranted: isHealthy }, setPermission),
  refuseSongs: defineAction(2, { indexes: fc.array(songIndex, { maxLength: 3 }) }, refuseSongs),
  loseReply: defineAction(
    3,
    { methodName: fc.constantFrom('addToPlaylist', 'addToPlaylist', 'createPlaylist') },
    ({ device }, { methodName }) => device.musicLibrary.loseNextReply(methodName),
  ),
  failCall: defineAction(
    3,
    {
      methodName: fc.constantFrom(
        ...['addToPlaylist', 'createPlaylist', 'listPlaylists', 'listPlaylistSongIds'],
        ...['listSongs', 'getAuthorizationStatus', 'getCapabilities', 'getCurrentSong'],
      ),
      code: fc.constantFrom('unreachable', 'unknown'),
    },
    ({ device }, { methodName, code }) => device.musicLibrary.failNextCall(methodName, code),
  ),
  deletePlaylist: defineAction(1, { index: fc.nat(2) }, deletePlaylist),
  renamePlaylist: defineAction(1, { index: fc.nat(2), name: playlistName }, renamePlaylist),
  takeSongOutOfPlaylist: defineAction(2, { index: fc.nat(2) }, takeSongOutOfPlaylist),
  deleteSong: defineAction(2, { index: songIndex }, deleteSong),
  triggerCompaction: defineAction(1, {}, triggerCompaction),
  resyncLibrary: defineAction(1, {}, resyncLibrary),
};
