import { partition, sumBy } from 'lodash-es';
import { REVIEW_STATUS } from '../../../src/domain/library/reviewIndex';
import { listDecades } from '../../../src/domain/stats/breakdown';
import { selectDecisionTotals, selectLedger } from '../../../src/store/decisions/decisionSelectors';
import { selectResolvedDuplicateCount } from '../../../src/store/duplicates/duplicateSelectors';
import {
  selectLibrary,
  selectReviewIndex,
  selectSourceUnreviewedCount,
  selectUnreviewedCount,
} from '../../../src/store/library/librarySelectors';
import {
  selectSwipeableCount,
  selectSwipeSession,
} from '../../../src/store/swipeSession/swipeSessionSelectors';
import { listStoredDecisions } from './observeState';

const ESTIMATED_BYTES_PER_MS = 256 / 8;

const countItems = (items, isCounted) => items.filter(isCounted).length;

function recountTotals(decisions) {
  const [catalogOnlyDecisions, libraryDecisions] = partition(decisions, {
    state: 'committed',
    error: 'not_in_library',
  });
  const countByType = isCommitted => {
    const selected = libraryDecisions.filter(
      ({ state }) => (state === 'committed') === isCommitted,
    );
    const countType = type => countItems(selected, decision => decision.type === type);
    return {
      sortOut: countType('sortOut'),
      keep: countType('keep'),
      bookmark: countType('bookmark'),
    };
  };
  const movedSongs = decisions
    .filter(decision => decision.playlistId !== null)
    .map(decision => decision.songSnapshot);
  return {
    openCounts: countByType(false),
    committedCounts: countByType(true),
    catalogOnlyCount: catalogOnlyDecisions.length,
    queuedCount: countItems(
      decisions,
      decision => decision.state === 'pending' && decision.confirmedAt !== null,
    ),
    failedCount: countItems(decisions, decision => decision.state === 'failed'),
    freedBytes: sumBy(
      movedSongs,
      song => song.fileSizeBytes ?? song.durationMs * ESTIMATED_BYTES_PER_MS,
    ),
    estimatedSizeCount: countItems(movedSongs, song => song.fileSizeBytes === null),
  };
}

/** Compares every incremental count in `state` with a count from scratch. */
export function checkCounts(state) {
  const decisions = listStoredDecisions(state);
  const { songs, months, playlists } = selectLibrary(state);
  const session = selectSwipeSession(state);
  const typeBySongId = new Map(decisions.map(({ songId, type }) => [songId, type]));
  const listSongsOfType = type => songs.filter(song => typeBySongId.get(song.id) === type);
  const unreviewedSongs = listSongsOfType(undefined);
  const swipeableSongs = listSongsOfType(
    session?.source.key === 'bookmarks' ? 'bookmark' : undefined,
  );
  const groups = [
    ...months.map(month => ({ ...month, type: 'month' })),
    ...playlists.map(playlist => ({ ...playlist, type: 'playlist', key: playlist.id })),
  ];
  const totals = recountTotals(decisions);
  const decades = listDecades(selectLedger(state).breakdown);
  const forgottenBefore = Date.parse(state.app.today.replace(/^\d{4}/, year => year - 1));

  expect({
    totals: selectDecisionTotals(state),
    breakdown: [sumBy(decades, 'sortOut'), sumBy(decades, 'keep')],
    unreviewed: selectUnreviewedCount(state),
    bookmarks: selectReviewIndex(state).songCountByStatus[REVIEW_STATUS.bookmark],
    neverPlayed: selectReviewIndex(state).neverPlayedCount,
    forgotten: selectReviewIndex(state).forgottenCount,
    groups: groups.map(source => selectSourceUnreviewedCount(state, source)),
    swipeable: selectSwipeableCount(state),
    resolvedDuplicates: selectResolvedDuplicateCount(state),
  }).toMatchObject({
    totals,
    breakdown: [totals.committedCounts.sortOut, totals.committedCounts.keep],
    unreviewed: unreviewedSongs.length,
    bookmarks: listSongsOfType('bookmark').length,
    neverPlayed: countItems(unreviewedSongs, song => song.playCount === 0),
    forgotten: countItems(
      unreviewedSongs,
      song => song.lastPlayedAt && song.lastPlayedAt < forgottenBefore,
    ),
    groups: groups.map(group =>
      countItems(group.songIndexes, index => !typeBySongId.has(songs[index].id)),
    ),
    swipeable: countItems(swipeableSongs, song => session?.order.includes(song.id)),
    resolvedDuplicates: countItems(
      decisions,
      ({ type, batchId }) => type === 'sortOut' && batchId.startsWith('duplicates-'),
    ),
  });
}
