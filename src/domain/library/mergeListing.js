import { forEachInSlices } from '../timeSlicing';
import { getSongById, indexSongIds } from './buildLibrary';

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

/** Leaves each song at its index, so the index of ids needs no rebuild. */
async function replaceSongs({ songs, songIndexById }, changedSongs) {
  if (changedSongs.length === 0) {
    return songs;
  }
  const nextSongs = songs.slice();
  await forEachInSlices(changedSongs, song => (nextSongs[songIndexById.get(song.id)] = song));
  return nextSongs;
}

/**
 * Compares `listedSongs` with `library`. Unchanged songs keep their identity, and so does the whole
 * `songs` array when nothing changed, so work that is cached by identity stays valid.
 */
export async function mergeListing(library, listedSongs) {
  const songs = [];
  const addedSongs = [];
  const changedSongs = [];
  await forEachInSlices(listedSongs, listedSong => {
    if (!listedSong.inLibrary) {
      return;
    }
    const knownSong = getSongById(library, listedSong.id);
    if (knownSong && areSongsEqual(knownSong, listedSong)) {
      songs.push(knownSong);
    } else {
      songs.push(listedSong);
      (knownSong ? changedSongs : addedSongs).push(listedSong);
    }
  });

  const removedSongs = [];
  const differences = { addedSongs, changedSongs, removedSongs };
  if (addedSongs.length === 0 && songs.length === library.songs.length) {
    const { songIndexById } = library;
    return { songs: await replaceSongs(library, changedSongs), songIndexById, ...differences };
  }
  const songIndexById = await indexSongIds(songs);
  await forEachInSlices(library.songs, song => {
    if (!songIndexById.has(song.id)) {
      removedSongs.push(song);
    }
  });
  return { songs, songIndexById, ...differences };
}
