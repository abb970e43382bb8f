import { forEachInSlices } from '../timeSlicing';
import { indexSongIds } from './buildLibrary';
import { resolvePlaylists } from './resolvePlaylists';

// Compared field by field: lodash's isEqual takes over a second for 100,000 songs on Hermes.
function areSongsEqual(left, right) {
  return (
    left.playCount === right.playCount &&
    left.lastPlayedAt === right.lastPlayedAt &&
    left.catalogId === right.catalogId &&
    left.title === right.title &&
    left.artist === right.artist &&
    left.album === right.album &&
    left.releaseYear === right.releaseYear &&
    left.durationMs === right.durationMs &&
    left.dateAddedAt === right.dateAddedAt &&
    left.fileSizeBytes === right.fileSizeBytes &&
    left.artworkUrl === right.artworkUrl &&
    left.previewUrl === right.previewUrl &&
    left.isrc === right.isrc &&
    left.loved === right.loved &&
    left.bitrateKbps === right.bitrateKbps &&
    left.isLossless === right.isLossless &&
    left.storeUrl === right.storeUrl &&
    left.genres.length === right.genres.length &&
    left.genres.every((genre, index) => genre === right.genres[index])
  );
}

/** Resolves to the differences, and to the listed version of each known song, or null if it has none. */
async function compareSongs({ songs, songIndexById }, listedSongs) {
  const latestSongs = new Array(songs.length).fill(null);
  const differences = { addedSongs: [], changedSongs: [], removedSongs: [] };
  await forEachInSlices(listedSongs, listedSong => {
    if (!listedSong.inLibrary) {
      return;
    }
    const songIndex = songIndexById.get(listedSong.id);
    if (songIndex === undefined) {
      differences.addedSongs.push(listedSong);
    } else if (areSongsEqual(songs[songIndex], listedSong)) {
      latestSongs[songIndex] = songs[songIndex];
    } else {
      latestSongs[songIndex] = listedSong;
      differences.changedSongs.push(listedSong);
    }
  });
  await forEachInSlices(latestSongs, (song, songIndex) => {
    if (song === null) {
      differences.removedSongs.push(songs[songIndex]);
    }
  });
  return { latestSongs, differences };
}

async function mergeSongs(library, listedSongs) {
  const { latestSongs, differences } = await compareSongs(library, listedSongs);
  const { addedSongs, changedSongs, removedSongs } = differences;
  if (addedSongs.length === 0 && removedSongs.length === 0) {
    const songs = changedSongs.length === 0 ? library.songs : latestSongs;
    return { songs, songIndexById: library.songIndexById, ...differences };
  }
  const songs = latestSongs.filter(Boolean).concat(addedSongs);
  return { songs, songIndexById: await indexSongIds(songs), ...differences };
}

/**
 * Compares a listing with `library`. Known songs keep their order and added ones follow, as in the
 * cache. Unchanged songs keep their identity, and so does the whole `songs` array when nothing
 * changed, so work that is cached by identity stays valid.
 */
export async function mergeListing(library, listedSongs, listedPlaylists) {
  const merged = await mergeSongs(library, listedSongs);
  const playlists = await resolvePlaylists(listedPlaylists, merged);
  return { ...merged, playlists, previousSongs: library.songs };
}
