import { isNullableNumber, isNullableText, isTextList } from '../domain/typeChecks';
import { internGenres } from './internGenres';

const DECISION_ROW_LENGTH = 23;

export const isDecisionState = state =>
  state === 'committed' || state === 'pending' || state === 'failed';

// Written out, because a loop over a table of checks would double the time of a launch on Hermes.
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
    isNullableNumber(row[7]) &&
    isNullableNumber(row[8]) &&
    isNullableNumber(row[9]) &&
    isNullableText(row[10]) &&
    isNullableText(row[11]) &&
    typeof row[12] === 'boolean' &&
    typeof row[13] === 'boolean' &&
    isNullableText(row[14]) &&
    typeof row[15] === 'string' &&
    typeof row[16] === 'string' &&
    typeof row[17] === 'string' &&
    isNullableNumber(row[18]) &&
    isTextList(row[19]) &&
    isNullableNumber(row[20]) &&
    isNullableNumber(row[21])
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
