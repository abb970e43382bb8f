import { chunk, groupBy, partition } from 'lodash-es';
import { createCodedError } from '../../domain/createCodedError';
import {
  getCommittedFields,
  getFailedFields,
  isQueued,
  NOT_IN_LIBRARY,
} from '../../domain/decisions/decision';
import { sortDecisions } from '../../domain/decisions/sortDecisions';
import { listValues } from '../../domain/shardedMap';
import { forEachInSlices, yieldIfSliceElapsed } from '../../domain/timeSlicing';
import { selectDecision, selectLedger } from '../decisions/decisionSelectors';
import { selectLibrary } from '../library/librarySelectors';
import { listSortOutPlaylists } from '../library/listPlaylistsWithSongs';
import { saveChange } from '../persistence/persistenceThunks';
import { selectSettings } from '../settings/settingsSlice';
import { updateSettings } from '../settings/settingsThunks';
import { setPlaylistName } from './commitSlice';

const SONGS_PER_WRITE = 100;

/** The user can undo a queued decision during any `await`, so each step filters again. */
function selectStillQueued(state, songIds) {
  return songIds.filter(songId => {
    const decision = selectDecision(state, songId);
    return decision !== undefined && isQueued(decision);
  });
}

/** Throws when the change cannot be saved, because the run must not get ahead of the journal. */
function saveUpdates(updates) {
  return (dispatch, getState) => {
    const applicableUpdates = updates
      .map(({ songIds, fields }) => ({ songIds: selectStillQueued(getState(), songIds), fields }))
      .filter(update => update.songIds.length > 0);
    if (applicableUpdates.length > 0 && !dispatch(saveChange({ updates: applicableUpdates }))) {
      const message = `saveUpdates failed: updateCount=${applicableUpdates.length}`;
      throw createCodedError(message, 'storage_full');
    }
  };
}

async function readSortOutPlaylists(musicLibrary) {
  const playlists = await listSortOutPlaylists(musicLibrary);
  const playlistIdBySongId = new Map();
  for (const { id, songIds } of playlists) {
    await forEachInSlices(songIds, songId => playlistIdBySongId.set(songId, id));
  }
  return { playlists, playlistIdBySongId };
}

/** Commits the `songIds` that a playlist already holds, as after a lost reply. Returns the rest. */
function commitPresentSongs(songIds, playlistIdBySongId) {
  return (dispatch, getState, { clock }) => {
    const [presentSongIds, absentSongIds] = partition(songIds, id => playlistIdBySongId.has(id));
    const groups = groupBy(presentSongIds, songId => playlistIdBySongId.get(songId));
    const updates = Object.entries(groups).map(([playlistId, groupSongIds]) => ({
      songIds: groupSongIds,
      fields: getCommittedFields(clock.getCurrentTime(), playlistId),
    }));
    dispatch(saveUpdates(updates));
    return absentSongIds;
  };
}

/** Finds the app's playlist by stored id, else by name, else creates it. */
function resolvePlaylistId(playlists) {
  return async (dispatch, getState, { musicLibrary }) => {
    const { sortOutPlaylistId, sortOutPlaylistName } = selectSettings(getState());
    const playlist =
      playlists.find(({ id }) => id === sortOutPlaylistId) ??
      playlists.find(({ name }) => name === sortOutPlaylistName) ??
      (await musicLibrary.createPlaylist(sortOutPlaylistName));
    const isNameCurrent = selectSettings(getState()).sortOutPlaylistName === sortOutPlaylistName;
    if (playlist.id !== sortOutPlaylistId && isNameCurrent) {
      dispatch(updateSettings({ sortOutPlaylistId: playlist.id }));
    }
    dispatch(setPlaylistName(playlist.name));
    return playlist.id;
  };
}

/** A rejected write may have happened anyway. Reading back settles it and makes Undo possible again. */
function settleRejectedWrite(songIds, error) {
  return async (dispatch, getState, { musicLibrary }) => {
    const { playlistIdBySongId } = await readSortOutPlaylists(musicLibrary);
    const absentSongIds = dispatch(commitPresentSongs(songIds, playlistIdBySongId));
    // Retrying an unexplained error could hold up the rest of the queue for ever.
    const isPermanent = error.code === 'unknown';
    const fields = isPermanent ? getFailedFields(error.code) : { writeStartedAt: null };
    dispatch(saveUpdates([{ songIds: absentSongIds, fields }]));
    if (!isPermanent) {
      throw error;
    }
  };
}

function writeSongs(playlistId, songIds) {
  return async (dispatch, getState, { clock, musicLibrary }) => {
    dispatch(saveUpdates([{ songIds, fields: { writeStartedAt: clock.getCurrentTime() } }]));
    let reply;
    try {
      reply = await musicLibrary.addToPlaylist(playlistId, songIds);
    } catch (error) {
      await dispatch(settleRejectedWrite(songIds, error));
      return;
    }
    const failureUpdates = Object.entries(groupBy(reply.failures, 'code')).map(
      ([code, failures]) => ({
        songIds: failures.map(failure => failure.songId),
        fields: getFailedFields(code),
      }),
    );
    const fields = getCommittedFields(clock.getCurrentTime(), playlistId);
    dispatch(saveUpdates([{ songIds: reply.addedSongIds, fields }, ...failureUpdates]));
  };
}

/** One pass over the queue. It is safe to repeat after an interruption at any point. */
export function writeQueuedSongs() {
  return async (dispatch, getState, { musicLibrary }) => {
    const library = selectLibrary(getState());
    const queuedDecisions = listValues(selectLedger(getState()).open).filter(isQueued);
    const sortedDecisions = await sortDecisions(queuedDecisions, library);
    const queuedSongIds = sortedDecisions.map(decision => decision.songId);
    const { playlists, playlistIdBySongId } = await readSortOutPlaylists(musicLibrary);

    let playlistId = null;
    for (const part of chunk(queuedSongIds, SONGS_PER_WRITE)) {
      await yieldIfSliceElapsed();
      const [librarySongIds, missingSongIds] = partition(
        dispatch(commitPresentSongs(part, playlistIdBySongId)),
        songId => library.songIndexById.has(songId),
      );
      dispatch(saveUpdates([{ songIds: missingSongIds, fields: getFailedFields(NOT_IN_LIBRARY) }]));

      if (playlistId === null && selectStillQueued(getState(), librarySongIds).length > 0) {
        playlistId = await dispatch(resolvePlaylistId(playlists));
      }
      const songIds = selectStillQueued(getState(), librarySongIds);
      if (songIds.length > 0) {
        await dispatch(writeSongs(playlistId, songIds));
      }
    }
  };
}
