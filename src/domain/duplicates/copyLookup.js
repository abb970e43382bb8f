import { getSongById } from '../library/buildLibrary';
import { REVIEW_STATUS } from '../library/reviewIndex';

/**
 * Answers what a comparison needs to know about a song id. `detailsBySongId` holds the fields that
 * a listing lacks when `needsDetails`, and `isLoved(song)` reports a love that the app knows of.
 */
export function createCopyLookup({
  library,
  statuses,
  detailsBySongId,
  needsDetails,
  keptTogetherIds,
  isLoved,
}) {
  const getSongIndex = songId => library.songIndexById.get(songId);
  const getListedSong = songId => getSongById(library, songId);

  return {
    getListedSong,
    getDetailedSong(songId) {
      const details = detailsBySongId.get(songId);
      const song = details ? { ...getListedSong(songId), ...details } : getListedSong(songId);
      return !song.loved && isLoved(song) ? { ...song, loved: true } : song;
    },
    hasDetails: songId => !needsDetails || detailsBySongId.get(songId) !== undefined,
    getPlaylistCount: songId =>
      library.playlistIndexesBySongIndex.get(getSongIndex(songId))?.length ?? 0,
    /** True after a keep decision, and after "Keep both". */
    isKept: songId =>
      statuses[getSongIndex(songId)] === REVIEW_STATUS.keep || keptTogetherIds.has(songId),
    /** False for a song that is sorted out or has left the library. */
    isRemaining(songId) {
      const songIndex = getSongIndex(songId);
      return songIndex !== undefined && statuses[songIndex] !== REVIEW_STATUS.sortOut;
    },
  };
}
