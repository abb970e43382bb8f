import { sumBy } from 'lodash-es';
import { forEachInSlices } from '../timeSlicing';

const NO_LINK = 0;

/**
 * The playlists of each song, as linked lists in typed arrays. A Map of one array per song is
 * much slower to build on Hermes.
 */
function createMemberships(songCount, maxLinkCount) {
  const lastLinkBySongIndex = new Uint32Array(songCount);
  const previousLinks = new Uint32Array(maxLinkCount + 1);
  const playlistIndexByLink = new Uint32Array(maxLinkCount + 1);
  let linkCount = 0;
  return {
    addPlaylist({ songIndexes }, playlistIndex) {
      for (let position = 0; position < songIndexes.length; position += 1) {
        const songIndex = songIndexes[position];
        linkCount += 1;
        previousLinks[linkCount] = lastLinkBySongIndex[songIndex];
        playlistIndexByLink[linkCount] = playlistIndex;
        lastLinkBySongIndex[songIndex] = linkCount;
      }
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

export async function indexMemberships(playlists, songCount) {
  const memberships = createMemberships(songCount, sumBy(playlists, 'songIndexes.length'));
  await forEachInSlices(playlists, memberships.addPlaylist, 1);
  return memberships;
}
