import { canReplace, createDecision, getCommittedFields, NOT_IN_LIBRARY } from './decision';
import { getDecision } from './decisionLedger';

export function isChargeable(song, type) {
  return type !== 'bookmark' && song.inLibrary;
}

/** Separates the `songs` that need a new decision of `type` from those that have it or are locked. */
export function planDecisions(ledger, songs, type) {
  const plan = { songs: [], unchangedCount: 0, lockedCount: 0 };
  songs.forEach(song => {
    const decision = getDecision(ledger, song.id);
    if (decision?.type === type) {
      plan.unchangedCount += 1;
    } else if (decision && !canReplace(decision)) {
      plan.lockedCount += 1;
    } else {
      plan.songs.push(song);
    }
  });
  return plan;
}

/** Creates the decision for one planned song. A catalog-only song has nothing left to commit. */
export function createPlannedDecision(decisionFields) {
  const { song, type, createdAt, isConfirmed } = decisionFields;
  const decision = createDecision(decisionFields);
  if (!song.inLibrary) {
    return { ...decision, ...getCommittedFields(createdAt), error: NOT_IN_LIBRARY };
  }
  return isConfirmed ? { ...decision, ...getConfirmedFields(type, createdAt) } : decision;
}

/** Confirming queues a sort-out for the playlist. Keeps and bookmarks commit on the device. */
export function getConfirmedFields(type, confirmedAt) {
  return type === 'sortOut'
    ? { state: 'pending', confirmedAt, error: null }
    : getCommittedFields(confirmedAt);
}
