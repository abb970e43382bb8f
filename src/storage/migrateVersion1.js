import { range, zipObject } from 'lodash-es';
import { EMPTY_LIBRARY } from '../domain/library/buildLibrary';
import { mergeListing } from '../domain/library/mergeListing';
import { forEachInSlices } from '../domain/timeSlicing';
import { LIBRARY_PREFIX, MANIFEST_KEY, PAGE_PREFIX } from './storageKeys';

// Version 1 differs only in the library cache. It held one row per song, and playlists by song id.
const ROW_FIELDS = [
  'id',
  'catalogId',
  'title',
  'artist',
  'album',
  'genres',
  'releaseYear',
  'durationMs',
  'playCount',
  'lastPlayedAt',
  'dateAddedAt',
  'fileSizeBytes',
  'artworkUrl',
  'previewUrl',
  'isrc',
  'loved',
  'bitrateKbps',
  'isLossless',
  'storeUrl',
];

async function readListing({ firstPageNumber, endPageNumber, playlistIds }, readJson) {
  const songById = new Map();
  const readPage = pageNumber => {
    const { removedSongIds, rows } = readJson(PAGE_PREFIX + pageNumber);
    removedSongIds.forEach(songId => songById.delete(songId));
    rows.forEach(row => songById.set(row[0], { ...zipObject(ROW_FIELDS, row), inLibrary: true }));
  };
  await forEachInSlices(range(firstPageNumber, endPageNumber), readPage, 1);

  const playlists = [];
  const readPlaylist = id => playlists.push({ id, ...readJson(`${LIBRARY_PREFIX}playlist/${id}`) });
  await forEachInSlices(playlistIds, readPlaylist, 1);
  return mergeListing(EMPTY_LIBRARY, Array.from(songById.values()), playlists);
}

/** Rewrites the library cache. One that is unreadable, or does not fit twice, is listed again. */
export async function migrateVersion1(keyValueStorage, libraryCache) {
  const readJson = key => JSON.parse(keyValueStorage.getItem(key));
  try {
    const manifest = readJson(MANIFEST_KEY);
    // After a kill, the cache can be rewritten already while the version is still 1.
    if (!manifest.songPageNumbers) {
      await libraryCache.saveListing(await readListing(manifest, readJson));
    }
  } catch {
    libraryCache.clearListing();
  }
}
