import { internGenres } from './internGenres';

// Rows omit the field names, which halves the text that a launch has to parse.
const SONG_ROW_LENGTH = 19;

export function encodeSong(song) {
  return [
    song.id,
    song.catalogId,
    song.title,
    song.artist,
    song.album,
    song.genres,
    song.releaseYear,
    song.durationMs,
    song.playCount,
    song.lastPlayedAt,
    song.dateAddedAt,
    song.fileSizeBytes,
    song.artworkUrl,
    song.previewUrl,
    song.isrc,
    song.loved,
    song.bitrateKbps,
    song.isLossless,
    song.storeUrl,
  ];
}

// Covers the fields that are counted or copied into a decision. A refresh corrects the others.
function isSongRow(row) {
  return (
    row.length === SONG_ROW_LENGTH &&
    typeof row[0] === 'string' &&
    typeof (row[1] ?? '') === 'string' &&
    typeof row[2] === 'string' &&
    typeof row[3] === 'string' &&
    typeof row[4] === 'string' &&
    Array.isArray(row[5]) &&
    typeof (row[6] ?? 0) === 'number' &&
    typeof (row[7] ?? 0) === 'number' &&
    typeof (row[8] ?? 0) === 'number' &&
    typeof (row[9] ?? 0) === 'number' &&
    typeof (row[10] ?? 0) === 'number' &&
    typeof (row[11] ?? 0) === 'number'
  );
}

export function decodeSong(row) {
  if (!isSongRow(row)) {
    throw new Error(`Invalid song row: length=${row.length}`);
  }
  return {
    id: row[0],
    catalogId: row[1],
    inLibrary: true,
    title: row[2],
    artist: row[3],
    album: row[4],
    genres: internGenres(row[5]),
    releaseYear: row[6],
    durationMs: row[7],
    playCount: row[8],
    lastPlayedAt: row[9],
    dateAddedAt: row[10],
    fileSizeBytes: row[11],
    artworkUrl: row[12],
    previewUrl: row[13],
    isrc: row[14],
    loved: row[15],
    bitrateKbps: row[16],
    isLossless: row[17],
    storeUrl: row[18],
  };
}
