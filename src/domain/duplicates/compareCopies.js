import { findBestCopy } from './findBestCopy';

function describeMember(songIds, lookup) {
  const songs = songIds.map(lookup.getDetailedSong);
  const { songId } = songs.length === 1 ? { songId: songIds[0] } : findBestCopy(songs, lookup);
  return {
    song: songs[songIds.indexOf(songId)],
    copyCount: songs.length,
    playlistCount: lookup.getPlaylistCount(songId),
    isKept: lookup.isKept(songId),
  };
}

/**
 * Returns `{ copies, bestSongId, bestReason }`, with one copy for each member of `group` that is
 * not sorted out. Returns null when fewer than two are left.
 */
export function compareCopies(group, lookup) {
  const copies = group.members
    .map(songIds => songIds.filter(lookup.isRemaining))
    .filter(songIds => songIds.length > 0)
    .map(songIds => describeMember(songIds, lookup));
  if (copies.length < 2) {
    return null;
  }
  const songs = copies.map(copy => copy.song);
  const { songId, reason } = findBestCopy(songs, lookup);
  return { copies, bestSongId: songId, bestReason: reason };
}
