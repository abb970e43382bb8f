import { recordDecisions } from '../../src/store/decisions/recordDecisions';
import { selectLibrary } from '../../src/store/library/librarySelectors';

/** Records a decision of `type` for the library's songs that `pickSongs(songs)` returns. */
export function decideLibrarySongs(store, type, pickSongs) {
  const songs = pickSongs(selectLibrary(store.getState()).songs);
  return store.dispatch(recordDecisions({ songs, type, source: 'phone' }));
}
