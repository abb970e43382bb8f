import { getSongSizeBytes } from '../songSize';
import { forEachInSlices } from '../timeSlicing';
import { compareCopies } from './compareCopies';

const GROUPS_PER_CHECK = 32;

/** Pairs each other song of `songIds` with the `keepSongId` that makes it unnecessary. */
export function createSortOutPairs(songIds, keepSongId) {
  return songIds.includes(keepSongId)
    ? songIds.filter(songId => songId !== keepSongId).map(songId => ({ songId, keepSongId }))
    : [];
}

/**
 * Plans keeping the best copy of each identical group in `groups`. A group in which the user has
 * kept another copy is skipped. The counts describe the copies that the plan sorts out.
 */
export async function planBulkResolution(groups, lookup) {
  const plan = {
    pairs: [],
    groupCount: 0,
    skippedGroupCount: 0,
    lovedCount: 0,
    inPlaylistCount: 0,
    uncheckedCount: 0,
    sizeBytes: 0,
  };

  function addGroup(group) {
    const comparison = group.matchKind === 'identical' ? compareCopies(group, lookup) : null;
    if (!comparison) {
      return;
    }
    const extraCopies = comparison.copies.filter(copy => copy.song.id !== comparison.bestSongId);
    if (extraCopies.some(copy => copy.isKept)) {
      plan.skippedGroupCount += 1;
      return;
    }
    plan.groupCount += 1;
    extraCopies.forEach(({ song, playlistCount }) => {
      plan.pairs.push({ songId: song.id, keepSongId: comparison.bestSongId });
      plan.lovedCount += song.loved ? 1 : 0;
      plan.inPlaylistCount += playlistCount > 0 ? 1 : 0;
      plan.uncheckedCount += lookup.hasDetails(song.id) ? 0 : 1;
      plan.sizeBytes += getSongSizeBytes(song);
    });
  }

  await forEachInSlices(groups, addGroup, GROUPS_PER_CHECK);
  return plan;
}
