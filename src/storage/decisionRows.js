import { internGenres } from './internGenres';

const DECISION_ROW_LENGTH = 23;

export function encodeDecision(decision) {
  const { songSnapshot, replacedDecision } = decision;
  return [
    decision.id,
    decision.songId,
    decision.type,
    decision.state,
    decision.source,
    decision.batchId,
    decision.createdAt,
    decision.confirmedAt,
    decision.writeStartedAt,
    decision.committedAt,
    decision.playlistId,
    decision.error,
    decision.isRestored,
    decision.hasRemainingCopy,
    songSnapshot.catalogId,
    songSnapshot.title,
    songSnapshot.artist,
    songSnapshot.album,
    songSnapshot.durationMs,
    songSnapshot.genres,
    songSnapshot.releaseYear,
    songSnapshot.fileSizeBytes,
    replacedDecision && encodeDecision(replacedDecision),
  ];
}

export function decodeDecision(row) {
  if (row.length !== DECISION_ROW_LENGTH) {
    throw new Error(`Invalid decision row: length=${row.length}, expected=${DECISION_ROW_LENGTH}`);
  }
  return {
    id: row[0],
    songId: row[1],
    type: row[2],
    state: row[3],
    source: row[4],
    batchId: row[5],
    createdAt: row[6],
    confirmedAt: row[7],
    writeStartedAt: row[8],
    committedAt: row[9],
    playlistId: row[10],
    error: row[11],
    isRestored: row[12],
    hasRemainingCopy: row[13],
    songSnapshot: {
      catalogId: row[14],
      title: row[15],
      artist: row[16],
      album: row[17],
      durationMs: row[18],
      genres: internGenres(row[19]),
      releaseYear: row[20],
      fileSizeBytes: row[21],
    },
    replacedDecision: row[22] && decodeDecision(row[22]),
  };
}
