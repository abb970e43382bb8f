import { internGenres } from './internGenres';

const DECISION_ROW_LENGTH = 23;

export const isDecisionState = state =>
  state === 'committed' || state === 'pending' || state === 'failed';

// Written out, because a function call for each field would slow a launch on Hermes.
function isDecisionRow(row) {
  return (
    row.length === DECISION_ROW_LENGTH &&
    typeof row[0] === 'string' &&
    typeof row[1] === 'string' &&
    (row[2] === 'keep' || row[2] === 'sortOut' || row[2] === 'bookmark') &&
    isDecisionState(row[3]) &&
    typeof row[4] === 'string' &&
    typeof row[5] === 'string' &&
    typeof row[6] === 'number' &&
    typeof (row[7] ?? 0) === 'number' &&
    typeof (row[8] ?? 0) === 'number' &&
    typeof (row[9] ?? 0) === 'number' &&
    typeof (row[10] ?? '') === 'string' &&
    typeof (row[11] ?? '') === 'string' &&
    typeof row[12] === 'boolean' &&
    typeof row[13] === 'boolean' &&
    typeof (row[14] ?? '') === 'string' &&
    typeof row[15] === 'string' &&
    typeof row[16] === 'string' &&
    typeof row[17] === 'string' &&
    typeof (row[18] ?? 0) === 'number' &&
    Array.isArray(row[19]) &&
    typeof (row[20] ?? 0) === 'number' &&
    typeof (row[21] ?? 0) === 'number'
  );
}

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
  if (!isDecisionRow(row)) {
    throw new Error(`Invalid decision row: length=${row.length}`);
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
    replacedDecision: row[22] === null ? null : decodeDecision(row[22]),
  };
}
