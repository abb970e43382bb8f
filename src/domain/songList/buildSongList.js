import { getDecision } from '../decisions/decisionLedger';
import { applyFilter } from '../filters/applyFilter';
import { countActiveValues } from '../filters/songFilter';
import { getSwipeableStatus, REVIEW_STATUS } from '../library/reviewIndex';
import { BOOKMARKS_SOURCE, isSongGroupSource, listSourceSongIndexes } from '../library/songSources';
import { filterInSlices } from '../filterInSlices';
import { getCachedValue } from './getCachedValue';
import { searchSongs } from './searchSongs';
import { orderSongs, sortSongIndexes } from './songOrder';

const NO_GENRE_NAMES = new Map();

/** Returns the same array for the same source, which lets its sorted orders stay cached. */
function getSourceIndexes(library, source, forgottenBefore) {
  const isStoredInLibrary = isSongGroupSource(source);
  const listIndexes = () => listSourceSongIndexes(library, source, forgottenBefore);
  const cacheKey = { owner: library.songs, name: `source-${source.key}`, version: forgottenBefore };
  return isStoredInLibrary ? listIndexes() : getCachedValue(cacheKey, listIndexes);
}

/** Cached, because a keystroke or a filter change leaves the order and the statuses as they were. */
function listIndexesWithStatus(songIndexes, statuses, status) {
  return getCachedValue({ owner: songIndexes, name: `status-${status}`, version: statuses }, () =>
    filterInSlices(songIndexes, songIndex => statuses[songIndex] === status),
  );
}

/**
 * Resolves to the list of `source`. Each of its index arrays narrows the one before:
 * `sourceIndexes` (unordered), `selectableIndexes` (ordered, by review status), `searchedIndexes`
 * (by `query`) and `songIndexes` (by `filter`), which the user sees.
 */
export async function buildSongList(
  { library, statuses, forgottenBefore, today },
  { source, order, query, filter, showsReviewed },
) {
  const { songs, songIndexById } = library;
  const sourceIndexes = getSourceIndexes(library, source, forgottenBefore);
  const orderedIndexes = await orderSongs({ songs, songIndexes: sourceIndexes, order });
  const selectableIndexes = showsReviewed
    ? orderedIndexes
    : await listIndexesWithStatus(orderedIndexes, statuses, getSwipeableStatus(source));
  const searchedIndexes = await searchSongs({ songs, songIndexes: selectableIndexes, query });
  const { songIndexes, genreNameByKey } =
    countActiveValues(filter) > 0
      ? await applyFilter({ songs, songIndexes: searchedIndexes, filter, today })
      : { songIndexes: searchedIndexes, genreNameByKey: NO_GENRE_NAMES };
  return {
    songs,
    songIndexById,
    statuses,
    filter,
    genreNameByKey,
    sourceIndexes,
    selectableIndexes,
    searchedIndexes,
    songIndexes,
  };
}

/** Resolves to the bookmarked songs, latest bookmark first, with the fields that a selection needs. */
export async function buildBookmarkList({ library, statuses, forgottenBefore }, ledger) {
  const { songs, songIndexById } = library;
  const sourceIndexes = getSourceIndexes(library, BOOKMARKS_SOURCE, forgottenBefore);
  const songIndexes = await sortSongIndexes(
    await listIndexesWithStatus(sourceIndexes, statuses, REVIEW_STATUS.bookmark),
    songIndex => getDecision(ledger, songs[songIndex].id)?.createdAt ?? null,
    'desc',
  );
  return { songs, songIndexById, selectableIndexes: songIndexes, songIndexes };
}
