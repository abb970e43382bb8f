import { canReplace, isInSortOutPlaylist } from '../decisions/decision';
import { getFireAt, getTapTime } from './commandTiming';

/** Holds a decision command until `fireAt`. It keeps `song`, so a track change cannot redirect it. */
export function createPendingRemote({ command, song, arrivedAt, hasProLapsed }) {
  return {
    id: command.deliveryId,
    commandId: command.commandId,
    origin: command.origin,
    type: command.type,
    songId: song.id,
    song,
    issuedAt: getTapTime(command, arrivedAt),
    fireAt: getFireAt(command, arrivedAt),
    hasProLapsed,
  };
}

/** Returns `pendingRemote` under its song's new id, or the same object when there is none. */
export function movePendingRemote(pendingRemote, newIdByOldId) {
  const songId = newIdByOldId.get(pendingRemote.songId);
  return songId
    ? { ...pendingRemote, songId, song: { ...pendingRemote.song, id: songId } }
    : pendingRemote;
}

export function getRecordedType({ type, hasProLapsed }) {
  return hasProLapsed ? 'bookmark' : type;
}

/** Returns the outcome that refuses `pendingRemote` given its song's current `decision`, or null. */
export function findConflict(pendingRemote, decision) {
  const { type, issuedAt, hasProLapsed } = pendingRemote;
  if (!decision) {
    return null;
  }
  if (isInSortOutPlaylist(decision) && type === 'sortOut') {
    return 'alreadySortedOut';
  }
  if (issuedAt < decision.createdAt && !decision.isRestored) {
    return 'superseded';
  }
  if (isInSortOutPlaylist(decision)) {
    return 'stillInPlaylist';
  }
  if (decision.type === type) {
    // A bookmark would replace the very decision that the user asked for.
    return hasProLapsed ? 'proRequired' : null;
  }
  return canReplace(decision) ? null : 'writeInProgress';
}

/** True when `dueRemotes`, in tap order, hold a later and different choice for the same song. */
export function isOverruled(pendingRemote, dueRemotes) {
  const latestRemote = dueRemotes.findLast(({ songId }) => songId === pendingRemote.songId);
  return latestRemote.type !== pendingRemote.type;
}

export function getAppliedOutcome({ song, hasProLapsed }) {
  if (!song.inLibrary) {
    return 'notInLibrary';
  }
  return hasProLapsed ? 'bookmarkedInstead' : 'done';
}
