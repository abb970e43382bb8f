import { chunk, difference, range } from 'lodash-es';
import { createBucketedMap } from '../domain/bucketedMap';
import { indexSongIds } from '../domain/library/buildLibrary';
import { forEachInSlices, yieldIfSliceElapsed } from '../domain/timeSlicing';
import { hasFields, isCount, isText, isTextList } from '../domain/typeChecks';
import { decodeSong, encodeSong } from './songRows';
import {
  LIBRARY_PREFIX,
  listKeysWithPrefix,
  removeKeysWithPrefix,
  SUMMARY_KEY,
} from './storageKeys';

const MANIFEST_KEY = `${LIBRARY_PREFIX}manifest`;
const ROWS_PER_PAGE = 500;

// Replaced rows slow every launch, so past this share the cache is written afresh.
const MAX_STALE_ROW_RATIO = 0.2;

const getPageKey = pageNumber => `${LIBRARY_PREFIX}page/${pageNumber}`;
const getPlaylistKey = playlistId => `${LIBRARY_PREFIX}playlist/${playlistId}`;

const listUsedKeys = ({ firstPageNumber, endPageNumber, playlistIds }) => [
  MANIFEST_KEY,
  SUMMARY_KEY,
  ...range(firstPageNumber, endPageNumber).map(getPageKey),
  ...playlistIds.map(getPlaylistKey),
];

const isManifest = hasFields({
  firstPageNumber: isCount,
  endPageNumber: isCount,
  staleRowCount: isCount,
  playlistIds: isTextList,
});
const isPage = hasFields({ removedSongIds: isTextList, rows: Array.isArray });
const isPlaylist = hasFields({ name: isText, songIds: Array.isArray });

/**
 * The last complete listing. A refresh appends pages with its differences, and the manifest is
 * written last, so an interrupted save leaves the previous listing intact.
 */
export function createLibraryCache(keyValueStorage) {
  // Null when the stored pages do not match the library in memory; the next save then writes it all.
  let manifest = null;

  function readJson(key, isValid) {
    const value = JSON.parse(keyValueStorage.getItem(key));
    if (!isValid(value)) {
      throw new Error(`Invalid cache entry: key=${key}`);
    }
    return value;
  }

  async function readSongs({ firstPageNumber, endPageNumber }) {
    const songs = [];
    const songIndexById = createBucketedMap();
    await yieldIfSliceElapsed();
    const readPage = pageNumber => {
      const page = readJson(getPageKey(pageNumber), isPage);
      page.removedSongIds.forEach(songId => {
        songs[songIndexById.get(songId)] = null;
        songIndexById.delete(songId);
      });
      page.rows.forEach(row => {
        const song = decodeSong(row);
        const songIndex = songIndexById.get(song.id) ?? songs.length;
        songs[songIndex] = song;
        songIndexById.set(song.id, songIndex);
      });
    };
    await forEachInSlices(range(firstPageNumber, endPageNumber), readPage, 1);
    if (songs.length === songIndexById.countEntries()) {
      return { songs, songIndexById };
    }
    const remainingSongs = songs.filter(Boolean);
    return { songs: remainingSongs, songIndexById: await indexSongIds(remainingSongs) };
  }

  async function readPlaylists({ playlistIds }) {
    const playlists = [];
    await yieldIfSliceElapsed();
    const readPlaylist = playlistId => {
      const { name, songIds } = readJson(getPlaylistKey(playlistId), isPlaylist);
      playlists.push({ id: playlistId, name, songIds });
    };
    await forEachInSlices(playlistIds, readPlaylist, 1);
    return playlists;
  }

  function writeIfChanged(key, value) {
    const text = JSON.stringify(value);
    if (keyValueStorage.getItem(key) !== text) {
      keyValueStorage.setItem(key, text);
    }
  }

  /** Resolves to the page number after the last one written. */
  async function writePages(firstPageNumber, songs, removedSongs) {
    const pages = [
      ...chunk(removedSongs, ROWS_PER_PAGE).map(part => ({ saved: [], removed: part })),
      ...chunk(songs, ROWS_PER_PAGE).map(part => ({ saved: part, removed: [] })),
    ];
    const writePage = ({ saved, removed }, index) => {
      const page = { removedSongIds: removed.map(song => song.id), rows: saved.map(encodeSong) };
      keyValueStorage.setItem(getPageKey(firstPageNumber + index), JSON.stringify(page));
    };
    await forEachInSlices(pages, writePage, 1);
    return firstPageNumber + pages.length;
  }

  async function rewriteSongs(songs) {
    const pageNumbers = listKeysWithPrefix(keyValueStorage, getPageKey('')).map(key =>
      Number(key.slice(getPageKey('').length)),
    );
    const firstPageNumber = Math.max(-1, ...pageNumbers) + 1;
    const endPageNumber = await writePages(firstPageNumber, songs, []);
    return { firstPageNumber, endPageNumber, staleRowCount: 0 };
  }

  async function writeSongs(previousManifest, { songs, addedSongs, changedSongs, removedSongs }) {
    const staleRowCount =
      (previousManifest?.staleRowCount ?? Infinity) + changedSongs.length + removedSongs.length;
    if (staleRowCount > songs.length * MAX_STALE_ROW_RATIO) {
      return rewriteSongs(songs);
    }
    const { firstPageNumber, endPageNumber: nextPageNumber } = previousManifest;
    const savedSongs = changedSongs.concat(addedSongs);
    const endPageNumber = await writePages(nextPageNumber, savedSongs, removedSongs);
    return { firstPageNumber, endPageNumber, staleRowCount };
  }

  /** Resolves to the new manifest. */
  async function writeListing(previousManifest, listing) {
    const songPages = await writeSongs(previousManifest, listing);
    const writePlaylist = ({ id, name, songIds }) =>
      writeIfChanged(getPlaylistKey(id), { name, songIds });
    await forEachInSlices(listing.playlists, writePlaylist, 1);
    const nextManifest = { ...songPages, playlistIds: listing.playlists.map(({ id }) => id) };
    writeIfChanged(MANIFEST_KEY, nextManifest);
    return nextManifest;
  }

  function removeKeysExcept(retainedKeys) {
    difference(listKeysWithPrefix(keyValueStorage, LIBRARY_PREFIX), retainedKeys).forEach(key =>
      keyValueStorage.removeItem(key),
    );
  }

  return {
    /** Resolves to `{ songs, songIndexById, playlists }`, or null without a readable cache. */
    async loadListing() {
      try {
        const storedManifest = readJson(MANIFEST_KEY, isManifest);
        const playlists = await readPlaylists(storedManifest);
        const listing = { ...(await readSongs(storedManifest)), playlists };
        manifest = storedManifest;
        return listing;
      } catch {
        return null;
      }
    },

    /** `listing` is the result of `mergeListing` with `playlists` added. */
    async saveListing(listing) {
      const previousManifest = manifest;
      manifest = null;
      const previousKeys = listKeysWithPrefix(keyValueStorage, LIBRARY_PREFIX);
      try {
        manifest = await writeListing(previousManifest, listing);
      } catch (error) {
        // On a full disk, half a listing would take the space that the next swipe needs.
        removeKeysExcept(previousKeys);
        throw error;
      }
      removeKeysExcept(listUsedKeys(manifest));
    },

    clearListing() {
      manifest = null;
      removeKeysWithPrefix(keyValueStorage, LIBRARY_PREFIX);
    },
  };
}
