import { times } from 'lodash-es';
import { hasFields, isCount, isObject } from '../domain/typeChecks';
import { internGenres } from './internGenres';

// A table holds one array per field, which parses much faster than one array per song.

const TYPE_BY_FIELD = {
  id: 'string',
  catalogId: 'string',
  title: 'string',
  artist: 'string',
  album: 'string',
  releaseYear: 'number',
  durationMs: 'number',
  playCount: 'number',
  lastPlayedAt: 'number',
  dateAddedAt: 'number',
  fileSizeBytes: 'number',
  artworkUrl: 'string',
  previewUrl: 'string',
  isrc: 'string',
  loved: 'boolean',
  bitrateKbps: 'number',
  isLossless: 'boolean',
  storeUrl: 'string',
};

function createBlankSong() {
  return {
    id: '',
    catalogId: null,
    inLibrary: true,
    title: '',
    artist: '',
    album: '',
    genres: null,
    releaseYear: null,
    durationMs: null,
    playCount: null,
    lastPlayedAt: null,
    dateAddedAt: null,
    fileSizeBytes: null,
    artworkUrl: null,
    previewUrl: null,
    isrc: null,
    loved: null,
    bitrateKbps: null,
    isLossless: null,
    storeUrl: null,
  };
}

const BLANK_SONG = createBlankSong();

const isTable = hasFields({
  songCount: isCount,
  columns: isObject,
  genreLists: Array.isArray,
  genreListIndexes: Array.isArray,
});

/** Returns null when every song has the blank value, as in the fields that a platform lacks. */
function encodeColumn(songs, field) {
  const blankValue = BLANK_SONG[field];
  const values = new Array(songs.length);
  let isBlank = true;
  for (let index = 0; index < songs.length; index += 1) {
    values[index] = songs[index][field];
    isBlank &&= values[index] === blankValue;
  }
  return isBlank ? null : values;
}

function decodeColumn(values, songs, field) {
  const blankValue = BLANK_SONG[field];
  const type = TYPE_BY_FIELD[field];
  for (let index = 0, count = songs.length; index < count; index += 1) {
    const value = values[index];
    if (typeof value === type) {
      songs[index][field] = value;
    } else if (value !== blankValue) {
      throw new Error(`Invalid song table: field=${field}, index=${index}`);
    }
  }
}

function encodeGenres(songs) {
  const indexByGenreList = new Map();
  const genreListIndexes = songs.map(song => {
    const genres = internGenres(song.genres);
    if (!indexByGenreList.has(genres)) {
      indexByGenreList.set(genres, indexByGenreList.size);
    }
    return indexByGenreList.get(genres);
  });
  return { genreLists: Array.from(indexByGenreList.keys()), genreListIndexes };
}

function decodeGenres({ genreLists, genreListIndexes }, songs) {
  const sharedGenreLists = genreLists.map(internGenres);
  for (let index = 0, count = songs.length; index < count; index += 1) {
    const genres = sharedGenreLists[genreListIndexes[index]];
    if (genres === undefined) {
      throw new Error(`Invalid song table: field=genres, index=${index}`);
    }
    songs[index].genres = genres;
  }
}

export function encodeSongTable(songs) {
  const columns = {};
  Object.keys(TYPE_BY_FIELD).forEach(field => (columns[field] = encodeColumn(songs, field)));
  return { songCount: songs.length, columns, ...encodeGenres(songs) };
}

/** Throws unless the whole table is valid. */
export function decodeSongTable(table) {
  if (!isTable(table)) {
    throw new Error('Invalid song table: a field is missing');
  }
  const songs = times(table.songCount, createBlankSong);
  Object.keys(TYPE_BY_FIELD)
    .filter(field => table.columns[field] !== null)
    .forEach(field => decodeColumn(table.columns[field], songs, field));
  decodeGenres(table, songs);
  return songs;
}
