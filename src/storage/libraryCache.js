import { difference, max } from 'lodash-es';
import { forEachInSlices, yieldIfSliceElapsed } from '../domain/timeSlicing';
import { hasFields, isCount, isListOf, isText } from '../domain/typeChecks';
import { readSongPages, writeSongPages } from './songPages';
import {
  LIBRARY_PREFIX,
  listKeysWithPrefix,
  MANIFEST_KEY,
  PAGE_PREFIX,
  removeKeysWithPrefix,
  SUMMARY_KEY,
} from './storageKeys';

// Replaced and removed songs slow every launch, so past this share the songs are written afresh.
const MAX_STALE_SONG_RATIO = 0.2;

const getPageKey = pageNumber => PAGE_PREFIX + pageNumber;

const listUsedKeys = ({ songPageNumbers, playlistPageNumbers }) => [
  MANIFEST_KEY,
  SUMMARY_KEY,
  ...songPageNumbers.concat(playlistPageNumbers).map(getPageKey),
];

const isManifest = hasFields({
  songPageNumbers: isListOf(isCount),
  playlistPageNumbers: isListOf(isCount),
  staleSongCount: isCount,
});

const isPlaylist = hasFields({
  id: isText,
  name: isText,
  songIndexes: Array.isArray,
  missingSongCount: isCount,
});

/**
 * The last complete listing. A save only adds pages, and writes the manifest last, so an
 * interrupted save leaves the previous listing intact.
 */
export function createLibraryCache(keyValueStorage) {
  // `{ manifest, songs, playlists }` as they are stored, or null when that is unknown.
  let stored = null;
  let nextPageNumber = 0;

  const readJson = key => JSON.parse(keyValueStorage.getItem(key));
  const readPage = pageNumber => readJson(getPageKey(pageNumber));

  /** Returns the number of the new page. */
  function addPage(text) {
    keyValueStorage.setItem(getPageKey(nextPageNumber), text);
    return nextPageNumber++;
  }

  function readPlaylist(pageNumber, songs) {
    const playlist = readPage(pageNumber);
    if (!isPlaylist(playlist) || !playlist.songIndexes.every(songIndex => songs[songIndex])) {
      throw new Error(`Invalid playlist page: pageNumber=${pageNumber}`);
    }
    return playlist;
  }

  async function readListing() {
    const manifest = readJson(MANIFEST_KEY);
    if (!isManifest(manifest)) {
      throw new Error(`Invalid manifest: key=${MANIFEST_KEY}`);
    }
    await yieldIfSliceElapsed();
    const { songs, songIndexById } = await readSongPages(manifest.songPageNumbers, readPage);
    const playlists = [];
    const addPlaylist = pageNumber => playlists.push(readPlaylist(pageNumber, songs));
    await yieldIfSliceElapsed();
    await forEachInSlices(manifest.playlistPageNumbers, addPlaylist, 1);
    stored = { manifest, songs, playlists };
    return { songs, songIndexById, playlists };
  }

  /** Appends the differences if they apply to the stored songs, and else writes every song. */
  async function writeSongs(listing) {
    const { songs, previousSongs, changedSongs, removedSongs } = listing;
    const staleSongCount =
      stored?.songs === previousSongs
        ? stored.manifest.staleSongCount + changedSongs.length + removedSongs.length
        : Infinity;
    const isAppended = staleSongCount <= songs.length * MAX_STALE_SONG_RATIO;
    const songPageNumbers = isAppended ? stored.manifest.songPageNumbers.slice() : [];
    await writeSongPages(isAppended ? listing : { addedSongs: songs }, page =>
      songPageNumbers.push(addPage(JSON.stringify(page))),
    );
    return { songPageNumbers, staleSongCount: isAppended ? staleSongCount : 0 };
  }

  /** Resolves to the page number of each playlist. An unchanged playlist keeps its page. */
  async function writePlaylists(playlists) {
    const storedPageNumberById = new Map(
      stored?.playlists.map(({ id }, index) => [id, stored.manifest.playlistPageNumbers[index]]),
    );
    const pageNumbers = [];
    const writePlaylist = playlist => {
      const text = JSON.stringify(playlist);
      const storedPageNumber = storedPageNumberById.get(playlist.id);
      const isUnchanged =
        storedPageNumber !== undefined &&
        keyValueStorage.getItem(getPageKey(storedPageNumber)) === text;
      pageNumbers.push(isUnchanged ? storedPageNumber : addPage(text));
    };
    await forEachInSlices(playlists, writePlaylist, 1);
    return pageNumbers;
  }

  async function writeListing(listing) {
    const { songs, playlists } = listing;
    const pageKeys = listKeysWithPrefix(keyValueStorage, PAGE_PREFIX);
    nextPageNumber = (max(pageKeys.map(key => Number(key.slice(PAGE_PREFIX.length)))) ?? -1) + 1;
    const songPages = await writeSongs(listing);
    const manifest = { ...songPages, playlistPageNumbers: await writePlaylists(playlists) };
    const manifestText = JSON.stringify(manifest);
    if (keyValueStorage.getItem(MANIFEST_KEY) !== manifestText) {
      keyValueStorage.setItem(MANIFEST_KEY, manifestText);
    }
    stored = { manifest, songs, playlists };
  }

  function removeKeysExcept(retainedKeys) {
    difference(listKeysWithPrefix(keyValueStorage, LIBRARY_PREFIX), retainedKeys).forEach(key =>
      keyValueStorage.removeItem(key),
    );
  }

  return {
    /** Resolves to `{ songs, songIndexById, playlists }`, or null without a readable cache. */
    loadListing: () => readListing().catch(() => null),

    /** `listing` is the result of `mergeListing`. */
    async saveListing(listing) {
      const previousKeys = listKeysWithPrefix(keyValueStorage, LIBRARY_PREFIX);
      try {
        await writeListing(listing);
      } catch (error) {
        // On a full disk, half a listing would take the space that the next swipe needs.
        removeKeysExcept(previousKeys);
        throw error;
      }
      removeKeysExcept(listUsedKeys(stored.manifest));
    },

    /** Returns whether the next launch would load this version of `library`. */
    hasLibrary: library =>
      stored?.songs === library.songs && stored.playlists === library.playlists,

    clearListing() {
      stored = null;
      removeKeysWithPrefix(keyValueStorage, LIBRARY_PREFIX);
    },
  };
}
