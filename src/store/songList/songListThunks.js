import { getDecision } from '../../domain/decisions/decisionLedger';
import { selectDecision } from '../decisions/decisionSelectors';
import { removeBookmarks } from '../decisions/editDecisions';
import { recordBatch } from '../decisions/recordBatch';
import { saveChangesInSlices } from '../persistence/saveChangesInSlices';
import { selectIsSourceLocked } from './songListSelectors';

/** Resolves to the result of `recordBatch`, or the status `proRequired` for a locked `songSource`. */
export function decideListedSongs({ songSource, songs, type, allowsPartial }) {
  return async (dispatch, getState) => {
    if (selectIsSourceLocked(getState(), songSource)) {
      return { status: 'proRequired' };
    }
    const source = songs.length > 1 ? 'batch' : 'phone';
    return dispatch(recordBatch({ songs, type, source, allowsPartial }));
  };
}

/** Resolves to the bookmarks that were removed from `songs`, for `restoreBookmarks`. */
export function removeListedBookmarks(songs) {
  return async (dispatch, getState) => {
    const bookmarks = songs
      .map(song => selectDecision(getState(), song.id))
      .filter(decision => decision?.type === 'bookmark');
    await dispatch(removeBookmarks(bookmarks.map(bookmark => bookmark.songId)));
    return bookmarks.filter(bookmark => !selectDecision(getState(), bookmark.songId));
  };
}

/** Puts removed `bookmarks` back as they were, except on songs that were decided since. */
export function restoreBookmarks(bookmarks) {
  return saveChangesInSlices(bookmarks, (part, ledger) => {
    const savedDecisions = part.filter(bookmark => !getDecision(ledger, bookmark.songId));
    return savedDecisions.length > 0 ? { savedDecisions } : null;
  });
}
