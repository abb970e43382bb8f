import { getCachedValue } from '../songList/getCachedValue';
import { foldText } from '../text/foldText';
import { forEachInSlices } from '../timeSlicing';

const DURATION_TOLERANCE_MS = 2000;

const getTextKey = text => foldText(text).trim().replace(/\s+/g, ' ');

function isDurationCompatible(left, right) {
  return (
    left.durationMs === null ||
    right.durationMs === null ||
    Math.abs(left.durationMs - right.durationMs) <= DURATION_TOLERANCE_MS
  );
}

function addSong(songsByKey, key, song) {
  if (songsByKey.has(key)) {
    songsByKey.get(key).push(song);
  } else if (key) {
    songsByKey.set(key, [song]);
  }
}

async function buildMatchIndex(songs) {
  const songsByCatalogId = new Map();
  const songsByTitle = new Map();
  await forEachInSlices(songs, song => {
    addSong(songsByCatalogId, song.catalogId, song);
    addSong(songsByTitle, getTextKey(song.title), song);
  });
  return { songsByCatalogId, songsByTitle };
}

/** Resolves to the `songs` that `remoteSong` can be: by catalogId, else by title, artist and duration. */
export async function findMatchingSongs(songs, remoteSong) {
  // The Mac asks about every song that it plays, and sends its whole outbox at once.
  const matchIndex = getCachedValue({ owner: songs, name: 'matchIndex' }, () =>
    buildMatchIndex(songs),
  );
  const { songsByCatalogId, songsByTitle } = await matchIndex;
  if (songsByCatalogId.has(remoteSong.catalogId)) {
    return songsByCatalogId.get(remoteSong.catalogId);
  }
  const artistKey = getTextKey(remoteSong.artist);
  const matchingSongs = [];
  await forEachInSlices(songsByTitle.get(getTextKey(remoteSong.title)) ?? [], song => {
    if (isDurationCompatible(song, remoteSong) && getTextKey(song.artist) === artistKey) {
      matchingSongs.push(song);
    }
  });
  return matchingSongs;
}
