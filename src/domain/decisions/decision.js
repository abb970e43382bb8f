export const DECISION_TYPES = ['sortOut', 'keep', 'bookmark'];

export const NOT_IN_LIBRARY = 'not_in_library';

export function createDecisionCounts() {
  return { sortOut: 0, keep: 0, bookmark: 0 };
}

function createSongSnapshot(song) {
  return {
    catalogId: song.catalogId,
    title: song.title,
    artist: song.artist,
    album: song.album,
    durationMs: song.durationMs,
    genres: song.genres,
    releaseYear: song.releaseYear,
    fileSizeBytes: song.fileSizeBytes,
  };
}

/**
 * `batchId` names the user action that made the decision, and `replacedDecision` is what Undo
 * restores. `isRestored` marks a sort-out that was found in the playlist rather than made here, and
 * `hasRemainingCopy` a decision without a listed song, which could mistake a copy for that song.
 */
export function createDecision({ id, song, type, source, batchId, createdAt, replacedDecision }) {
  return {
    id,
    songId: song.id,
    type,
    state: 'pending',
    source,
    batchId,
    createdAt,
    confirmedAt: null,
    writeStartedAt: null,
    committedAt: null,
    playlistId: null,
    error: null,
    isRestored: false,
    hasRemainingCopy: false,
    songSnapshot: createSongSnapshot(song),
    replacedDecision: replacedDecision ?? null,
  };
}

/** Returns `{ ...decision, ...fields }`. On Hermes a literal copies faster than a spread. */
export function updateDecision(decision, fields) {
  const copy = {
    id: decision.id,
    songId: decision.songId,
    type: decision.type,
    state: decision.state,
    source: decision.source,
    batchId: decision.batchId,
    createdAt: decision.createdAt,
    confirmedAt: decision.confirmedAt,
    writeStartedAt: decision.writeStartedAt,
    committedAt: decision.committedAt,
    playlistId: decision.playlistId,
    error: decision.error,
    isRestored: decision.isRestored,
    hasRemainingCopy: decision.hasRemainingCopy,
    songSnapshot: decision.songSnapshot,
    replacedDecision: decision.replacedDecision,
  };
  return Object.assign(copy, fields);
}

export function getCommittedFields(committedAt, playlistId = null) {
  return {
    state: 'committed',
    committedAt,
    playlistId,
    writeStartedAt: null,
    error: null,
    replacedDecision: null,
  };
}

export function getFailedFields(error) {
  return { state: 'failed', confirmedAt: null, writeStartedAt: null, error };
}

export function isQueued(decision) {
  return decision.state === 'pending' && decision.confirmedAt !== null;
}

export function isUnconfirmed(decision) {
  return decision.state === 'pending' && decision.confirmedAt === null;
}

export function isCommittedSortOut(decision) {
  return decision.state === 'committed' && decision.type === 'sortOut';
}

/** True for a decision on a song outside the library. History lists it, and nothing counts it. */
export function isCatalogOnly(decision) {
  return decision.state === 'committed' && decision.error === NOT_IN_LIBRARY;
}

/** True for a committed sort-out that counts toward the GB counter; a catalog-only song does not. */
export function isInSortOutPlaylist(decision) {
  return isCommittedSortOut(decision) && decision.error === null;
}

/** Once a write has started the song may be in the playlist, even when the reply was lost. */
export function canUndo(decision) {
  return decision.state !== 'committed' && decision.writeStartedAt === null;
}

export function canReplace(decision) {
  return !isInSortOutPlaylist(decision) && decision.writeStartedAt === null;
}

/** Returns the journal change that undoes `decisions` and restores what they replaced. */
export function createUndoChange(decisions) {
  return {
    undoneSongIds: decisions.map(decision => decision.songId),
    savedDecisions: decisions
      .filter(decision => decision.replacedDecision !== null)
      .map(({ songId, hasRemainingCopy, replacedDecision }) => ({
        ...replacedDecision,
        songId,
        hasRemainingCopy,
        confirmedAt: null,
      })),
  };
}
