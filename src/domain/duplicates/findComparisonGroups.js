import { sortInSlices } from '../sortInSlices';
import { forEachInSlices } from '../timeSlicing';
import { findBestCopy } from './findBestCopy';
import { findDuplicateGroups } from './findDuplicateGroups';

const GROUPS_PER_CHECK = 32;

function compareEntries(left, right) {
  if (left.sortKey === right.sortKey) {
    return 0;
  }
  return left.sortKey < right.sortKey ? -1 : 1;
}

function listIdsBestFirst(songIds, lookup) {
  const { songId: bestId } = findBestCopy(songIds.map(lookup.getDetailedSong), lookup);
  return [bestId].concat(songIds.filter(songId => songId !== bestId));
}

/**
 * Resolves to `{ groups, groupIds, songIds }`: the groups in order of title, and two Sets of ids.
 * A group is `{ id, matchKind, members }`. A member is the array of song ids behind one card: one
 * copy in an identical group, and every copy of one recording in an alternate group.
 *
 * `songs` includes the sorted-out ones, so that neither a resolution nor its Undo needs a new scan.
 */
export async function findComparisonGroups(songs, lookup, onProgress) {
  const duplicateGroups = await findDuplicateGroups(songs, { onProgress });
  const copyIdsBySongId = new Map();
  const groupIds = new Set();
  const songIds = new Set();
  const entries = [];

  // Identical groups come first, so every recording is known when the alternate groups follow.
  function addGroup({ id, matchKind, songIds: groupSongIds }) {
    const orderedIds = listIdsBestFirst(groupSongIds, lookup);
    const members = orderedIds.map(songId => copyIdsBySongId.get(songId) ?? [songId]);
    orderedIds.forEach(songId => {
      songIds.add(songId);
      if (matchKind === 'identical') {
        copyIdsBySongId.set(songId, orderedIds);
      }
    });
    groupIds.add(id);
    const sortKey = lookup.getListedSong(orderedIds[0]).title.toLowerCase();
    entries.push({ sortKey, group: { id, matchKind, members } });
  }

  await forEachInSlices(duplicateGroups, addGroup, GROUPS_PER_CHECK);
  const sortedEntries = await sortInSlices(entries, compareEntries);
  return Object.freeze({ groups: sortedEntries.map(entry => entry.group), groupIds, songIds });
}
