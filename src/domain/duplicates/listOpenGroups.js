import { getSongSizeBytes, isSizeEstimated } from '../songSize';
import { forEachInSlices } from '../timeSlicing';
import { appendToMap } from './collections';
import { compareCopies } from './compareCopies';

const GROUPS_PER_CHECK = 32;

/**
 * Resolves to `isKeptTogether(members)`: whether one of `keptGroups` has a song of every member.
 * The choice therefore outlives a lost copy, a new best copy and a change of match kind, while a
 * member that the user has not seen opens the group again.
 */
async function createKeptGroupMatcher(keptGroups) {
  const keptSetsBySongId = new Map();
  await forEachInSlices(keptGroups, songIds => {
    const keptSet = new Set(songIds);
    songIds.forEach(songId => appendToMap(keptSetsBySongId, songId, keptSet));
  });
  return members =>
    members[0].some(firstSongId =>
      keptSetsBySongId
        .get(firstSongId)
        ?.some(keptSet => members.every(songIds => songIds.some(songId => keptSet.has(songId)))),
    );
}

/**
 * Resolves to the `identical` and `alternate` groups that still need a choice, the `extraBytes` of
 * the identical ones, and the `keptGroupCount` of those hidden by "Keep both".
 */
export async function listOpenGroups(groups, lookup, keptGroups) {
  const isKeptTogether = await createKeptGroupMatcher(keptGroups);
  const openGroups = {
    identical: [],
    alternate: [],
    extraBytes: 0,
    hasEstimatedSizes: false,
    keptGroupCount: 0,
  };

  await forEachInSlices(
    groups,
    group => {
      const members = group.members.filter(songIds => songIds.some(lookup.isRemaining));
      if (members.length < 2) {
        return;
      }
      if (isKeptTogether(members)) {
        openGroups.keptGroupCount += 1;
        return;
      }
      openGroups[group.matchKind].push(group);
      if (group.matchKind === 'identical') {
        const { copies, bestSongId } = compareCopies(group, lookup);
        copies
          .filter(({ song }) => song.id !== bestSongId)
          .forEach(({ song }) => {
            openGroups.extraBytes += getSongSizeBytes(song);
            openGroups.hasEstimatedSizes ||= isSizeEstimated(song);
          });
      }
    },
    GROUPS_PER_CHECK,
  );
  return Object.freeze(openGroups);
}
