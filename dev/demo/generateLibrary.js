import { addMonths, getYear, startOfMonth } from 'date-fns';
import { clamp, times } from 'lodash-es';
import { BASE_GENRES, GENRE_PREFIXES, NOUNS, SUBTITLES, VERSION_TAGS } from './data/vocabulary';
import { generateShortName, generateTitle } from './generateTitle';
import { createSeededRandom } from './seededRandom';
import { createAudioFields, createIsrc, createPlayHistory, pickBitrateKbps } from './songFields';
import { createStoreUrl } from './storeUrl';

const LARGEST_MONTH_SHARE = 0.4;
const DUPLICATE_SHARE = 0.03;
const VERSION_TAG_SHARE = 0.2;
const SUBTITLE_SHARE = 0.05;
const GENRES = [
  ...BASE_GENRES,
  ...GENRE_PREFIXES.flatMap(prefix => BASE_GENRES.map(genre => `${prefix} ${genre}`)),
];

/** Returns 19 digits, beyond Number's precision; the last seven make the id unique. */
function generateSongId(random, index) {
  const generateDigits = () => random.getInteger(100000, 899999);
  return `${generateDigits()}${generateDigits()}${String(index).padStart(7, '0')}`;
}

function createMonths(monthCount, currentTime) {
  return times(monthCount, monthAge => {
    const startTime = addMonths(startOfMonth(currentTime), -monthAge).getTime();
    const endTime = Math.min(addMonths(startTime, 1).getTime(), currentTime);
    return { startTime, durationMs: endTime - startTime, year: getYear(startTime) };
  });
}

function generateAlbums(random, { songCount, currentTime }) {
  const months = createMonths(clamp(Math.round(songCount / 25), 1, 200), currentTime);
  // The oldest month stands for the import of an existing collection.
  const largestMonth = months[months.length - 1];
  const genres = GENRES.slice(0, Math.max(BASE_GENRES.length, songCount / 50));
  const artists = times(Math.ceil(songCount / 12), () =>
    random.getBoolean(0.8)
      ? `${generateShortName(random)} ${random.pickItem(NOUNS)}`
      : generateTitle(random),
  );
  return times(Math.ceil(songCount / 4), index => {
    const month = random.getBoolean(LARGEST_MONTH_SHARE)
      ? largestMonth
      : months[index % months.length];
    return {
      index,
      month,
      name: generateTitle(random),
      artist: random.getBoolean(0.3) ? random.pickSkewedItem(artists) : random.pickItem(artists),
      genre: random.pickSkewedItem(genres),
      releaseYear: month.year - Math.floor(random.getFraction() ** 3 * 50),
      bitrateKbps: pickBitrateKbps(random),
    };
  });
}

function appendRandomSuffix(random, title, { suffixes, probability }) {
  return random.getBoolean(probability) ? `${title} ${random.pickItem(suffixes)}` : title;
}

function generateRecording(random, { index, album }) {
  const title = appendRandomSuffix(random, generateTitle(random), {
    suffixes: SUBTITLES,
    probability: SUBTITLE_SHARE,
  });
  return {
    title: appendRandomSuffix(random, title, {
      suffixes: VERSION_TAGS,
      probability: VERSION_TAG_SHARE,
    }),
    artist: random.getBoolean(0.01) ? '' : album.artist,
    durationMs: random.getBoolean(0.002) ? null : random.getInteger(110000, 380000),
    isrc: random.getBoolean(0.1) ? null : createIsrc(index),
  };
}

/** Returns `original` itself (an identical copy) or an alternate version of it. */
function generateDuplicateRecording(random, { index, original }) {
  if (random.getBoolean(0.65)) {
    return original;
  }
  return {
    title: `${original.title} ${random.pickItem(VERSION_TAGS)}`,
    artist: original.artist,
    durationMs: random.getInteger(110000, 380000),
    isrc: createIsrc(index),
  };
}

function generateSong(random, { index, album, recording, currentTime }) {
  const id = generateSongId(random, index);
  const { title, artist, durationMs, isrc } = recording;
  const { month } = album;
  const dateAddedAt = month.startTime + Math.floor(random.getFraction() * month.durationMs);
  const history = createPlayHistory(random, { dateAddedAt, currentTime });
  const audio = createAudioFields(random, { durationMs, bitrateKbps: album.bitrateKbps });
  return {
    id,
    catalogId: random.getBoolean(0.05) ? null : String(1000000000 + index),
    inLibrary: true,
    title,
    artist,
    album: random.getBoolean(0.01) ? '' : album.name,
    genres: random.getBoolean(0.01) ? [] : [album.genre],
    releaseYear: random.getBoolean(0.02) ? null : album.releaseYear,
    durationMs,
    playCount: history.playCount,
    lastPlayedAt: history.lastPlayedAt,
    dateAddedAt: random.getBoolean(0.002) ? null : dateAddedAt,
    fileSizeBytes: audio.fileSizeBytes,
    artworkUrl: null,
    previewUrl: null,
    isrc,
    loved: history.loved,
    bitrateKbps: audio.bitrateKbps,
    isLossless: audio.isLossless,
    storeUrl: createStoreUrl({
      songId: id,
      coverIndex: random.getBoolean(0.02) ? null : album.index,
      previewSeed: random.getBoolean(0.02) ? null : index,
    }),
  };
}

function generatePlaylists(random, songs) {
  const maximumSongCount = Math.min(songs.length / 4, 2000);
  return times(Math.min(Math.floor(songs.length / 60), 500), index => {
    const songCount = 5 + Math.floor(random.getFraction() ** 6 * maximumSongCount);
    return {
      id: `generated-playlist-${index + 1}`,
      name: generateShortName(random),
      songIds: times(songCount, () => random.pickItem(songs).id),
    };
  });
}

/** Returns `{ songs, playlists }` with `songCount` library songs, for benchmarks. */
export function generateLibrary({ songCount, seed, currentTime }) {
  const random = createSeededRandom(seed);
  const albums = generateAlbums(random, { songCount, currentTime });
  const songs = [];
  for (let index = 0; index < songCount; index += 1) {
    const album = random.pickItem(albums);
    const recording =
      index > 0 && random.getBoolean(DUPLICATE_SHARE)
        ? generateDuplicateRecording(random, { index, original: random.pickItem(songs) })
        : generateRecording(random, { index, album });
    songs.push(generateSong(random, { index, album, recording, currentTime }));
  }
  return { songs, playlists: generatePlaylists(random, songs) };
}
