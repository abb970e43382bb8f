import { chunk } from 'lodash-es';
import { createBucketedMap } from '../domain/bucketedMap';
import { indexSongIds } from '../domain/library/buildLibrary';
import { forEachInSlices } from '../domain/timeSlicing';
import { decodeSongTable, encodeSongTable } from './songTable';

// A launch parses a page in one task.
const SONGS_PER_PAGE = 500;

const PAGE_ENCODERS = {
  removedSongs: songs => ({ removedSongIds: songs.map(song => song.id) }),
  changedSongs: songs => ({ changedSongs: encodeSongTable(songs) }),
  addedSongs: songs => ({ addedSongs: encodeSongTable(songs) }),
};

/** Passes each page of `differences`, a result of `mergeListing`, to `writePage`. */
export async function writeSongPages(differences, writePage) {
  for (const [name, encodePage] of Object.entries(PAGE_ENCODERS)) {
    const parts = chunk(differences[name], SONGS_PER_PAGE);
    await forEachInSlices(parts, songs => writePage(encodePage(songs)), 1);
  }
}

/** Replays pages into `{ songs, songIndexById }`, in the order that `mergeListing` gave the songs. */
export async function readSongPages(pageNumbers, readPage) {
  const songs = [];
  const songIndexById = createBucketedMap();

  function getSongIndex(songId) {
    const songIndex = songIndexById.get(songId);
    if (songIndex === undefined) {
      throw new Error('Invalid song page: it names a song that no earlier page added');
    }
    return songIndex;
  }

  function replayPage(pageNumber) {
    const { addedSongs, changedSongs, removedSongIds } = readPage(pageNumber);
    if (addedSongs) {
      decodeSongTable(addedSongs).forEach(song => songIndexById.set(song.id, songs.push(song) - 1));
    } else if (changedSongs) {
      decodeSongTable(changedSongs).forEach(song => (songs[getSongIndex(song.id)] = song));
    } else {
      removedSongIds.forEach(songId => {
        songs[getSongIndex(songId)] = null;
        songIndexById.delete(songId);
      });
    }
  }

  await forEachInSlices(pageNumbers, replayPage, 1);
  if (songs.length === songIndexById.countEntries()) {
    return { songs, songIndexById };
  }
  const remainingSongs = songs.filter(Boolean);
  return { songs: remainingSongs, songIndexById: await indexSongIds(remainingSongs) };
}
