import { addMonths, getYear, startOfMonth } from 'date-fns';
import { times } from 'lodash-es';
import { createDemoPlaylists } from './createDemoPlaylists';
import { createCatalogTracks, createLibraryTracks } from './createDemoTracks';
import { createSeededRandom } from './seededRandom';
import { createAudioFields, createPlayHistory } from './songFields';
import { createStoreUrl } from './storeUrl';

const TRACK_SEED = 7;
const PLAYLIST_SEED = 11;
const FIRST_CATALOG_ID = 1700000000;

// Index 0 is the current month and index 1 the month before it. The counts sum to 500.
const SONG_COUNTS_BY_MONTH_AGE = [
  9, 31, 27, 24, 14, 40, 12, 18, 0, 7, 22, 16, 33, 11, 5, 19, 0, 13, 26, 9, 15, 0, 6, 21, 12, 17, 0,
  8, 14, 10, 0, 6, 16, 0, 11, 28,
];

/** Returns one time for each song, newest first, spread evenly over its month. */
function createAdditionTimes(currentTime) {
  return SONG_COUNTS_BY_MONTH_AGE.flatMap((songCount, monthAge) => {
    const startTime = addMonths(startOfMonth(currentTime), -monthAge).getTime();
    const endTime = Math.min(addMonths(startTime, 1).getTime(), currentTime);
    const intervalMs = (endTime - startTime) / (songCount + 1);
    return times(songCount, index => Math.floor(endTime - (index + 1) * intervalMs));
  });
}

/** Returns each album's earliest year of addition, which its release year must not exceed. */
function getAdditionYearsByAlbum(tracks, additionTimes) {
  // The tracks are ordered newest first, so the last entry of an album is its earliest.
  return new Map(tracks.map((track, index) => [track.album, getYear(additionTimes[index])]));
}

function createSong({ track, index, additionTime, latestReleaseYear, currentTime }) {
  // A generator for each song keeps its values independent of the other songs' dates.
  const random = createSeededRandom(index);
  const id = `demo-song-${index + 1}`;
  const inLibrary = additionTime !== null;
  const { coverIndex, recordingIndex, hasPreview, isImported, releaseYear, ...fields } = track;
  const previewSeed = hasPreview ? recordingIndex : null;
  return {
    id,
    catalogId: isImported ? null : String(FIRST_CATALOG_ID + index),
    inLibrary,
    dateAddedAt: additionTime,
    ...fields,
    releaseYear: releaseYear === null ? null : Math.min(releaseYear, latestReleaseYear),
    ...createAudioFields(random, track),
    ...(inLibrary
      ? createPlayHistory(random, { dateAddedAt: additionTime, currentTime })
      : { playCount: 0, lastPlayedAt: null, loved: false, fileSizeBytes: null }),
    artworkUrl: null,
    previewUrl: null,
    storeUrl: isImported ? null : createStoreUrl({ songId: id, coverIndex, previewSeed }),
  };
}

/**
 * Returns `{ songs, playlists }` with 500 library songs and 12 catalog-only songs, dated relative
 * to `currentTime`. Artwork and previews come from demoMedia.js.
 */
export function createDemoLibrary(currentTime) {
  const random = createSeededRandom(TRACK_SEED);
  const libraryTracks = createLibraryTracks(random);
  const additionTimes = createAdditionTimes(currentTime);
  const additionYearsByAlbum = getAdditionYearsByAlbum(libraryTracks, additionTimes);
  const songs = [...libraryTracks, ...createCatalogTracks(random)].map((track, index) =>
    createSong({
      track,
      index,
      additionTime: additionTimes[index] ?? null,
      latestReleaseYear: additionYearsByAlbum.get(track.album) ?? getYear(currentTime),
      currentTime,
    }),
  );
  return { songs, playlists: createDemoPlaylists(createSeededRandom(PLAYLIST_SEED), songs) };
}
