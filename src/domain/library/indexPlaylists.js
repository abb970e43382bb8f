import { sumBy } from 'lodash-es';
import { forEachInSlices, yieldIfSliceElapsed } from '../timeSlicing';

const NO_LINK = 0;

/**
 * The playlists of each song, as linked lists in typed arrays. A Map of one array per song is
 * much slower to build on Hermes.
 */
function createMemberships(songCount, maxLinkCount) {
  const lastLinkBySongIndex = new Uint32Array(songCount);
  const previousLinks = new Uint32Array(maxLinkCount + 1);
  const playlistIndexByLink = new Int32Array(maxLinkCount + 1).fill(-1);
  let linkCount = 0;
  return {
    /** Playlists are added one after another. Returns false for a song that its playlist repeats. */
    add(songIndex, playlistIndex) {
      const lastLink = lastLinkBySongIndex[songIndex];
      if (playlistIndexByLink[lastLink] === playlistIndex) {
        return false;
      }
      linkCount += 1;
      previousLinks[linkCount] = lastLink;
      playlistIndexByLink[linkCount] = playlistIndex;
      lastLinkBySongIndex[songIndex] = linkCount;
      return true;
    },
    /** Returns the indexes of the playlists that hold the song. */
    get(songIndex) {
      const playlistIndexes = [];
      let link = lastLinkBySongIndex[songIndex] ?? NO_LINK;
      for (; link !== NO_LINK; link = previousLinks[link]) {
        playlistIndexes.push(playlistIndexByLink[link]);
      }
      return playlistIndexes;
    },
  };
}

export const NO_MEMBERSHIPS = createMemberships(0, 0);

/** Resolves to `{ playlists, playlistIndexesBySongIndex }` for `[{ id, name, songIds }]`. */
export async function indexPlaylists(listedPlaylists, songCount, songIndexById) {
  const playlists = [];
  const memberships = createMemberships(songCount, sumBy(listedPlaylists, 'songIds.length'));
  for (const { id, name, songIds } of listedPlaylists) {
    const playlistIndex = playlists.length;
    const songIndexes = [];
    const missingSongIds = new Set();
    await yieldIfSliceElapsed();
    await forEachInSlices(songIds, songId => {
      const songIndex = songIndexById.get(songId);
      if (songIndex === undefined) {
        missingSongIds.add(songId);
      } else if (memberships.add(songIndex, playlistIndex)) {
        songIndexes.push(songIndex);
      }
    });
    playlists.push({ id, name, songIndexes, missingSongCount: missingSongIds.size });
  }
  return { playlists, playlistIndexesBySongIndex: memberships };
}
