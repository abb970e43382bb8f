import { forEachInSlices, yieldIfSliceElapsed } from '../timeSlicing';

/**
 * Turns each `{ id, name, songIds }` into `{ id, name, songIndexes, missingSongCount }`. A song
 * that its playlist repeats counts once.
 */
export async function resolvePlaylists(listedPlaylists, { songs, songIndexById }) {
  const playlists = [];
  const lastPlaylistIndexBySongIndex = new Int32Array(songs.length).fill(-1);
  for (const [playlistIndex, { id, name, songIds }] of listedPlaylists.entries()) {
    const songIndexes = [];
    const missingSongIds = new Set();
    await yieldIfSliceElapsed();
    await forEachInSlices(songIds, songId => {
      const songIndex = songIndexById.get(songId);
      if (songIndex === undefined) {
        missingSongIds.add(songId);
      } else if (lastPlaylistIndexBySongIndex[songIndex] !== playlistIndex) {
        lastPlaylistIndexBySongIndex[songIndex] = playlistIndex;
        songIndexes.push(songIndex);
      }
    });
    playlists.push({ id, name, songIndexes, missingSongCount: missingSongIds.size });
  }
  return playlists;
}
