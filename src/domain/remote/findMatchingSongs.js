import { filterInSlices } from '../filterInSlices';
import { foldText } from '../text/foldText';

const DURATION_TOLERANCE_MS = 2000;

const getTextKey = text => foldText(text).trim().replace(/\s+/g, ' ');

function isDurationCompatible(left, right) {
  return (
    left.durationMs === null ||
    right.durationMs === null ||
    Math.abs(left.durationMs - right.durationMs) <= DURATION_TOLERANCE_MS
  );
}

async function findByCatalogId(songs, { catalogId }) {
  return catalogId ? filterInSlices(songs, song => song.catalogId === catalogId) : [];
}

async function findByTags(songs, remoteSong) {
  const titleKey = getTextKey(remoteSong.title);
  const artistKey = getTextKey(remoteSong.artist);
  // The duration goes first, because it spares most songs the slow folding of their text.
  const isMatch = song =>
    isDurationCompatible(song, remoteSong) &&
    getTextKey(song.title) === titleKey &&
    getTextKey(song.artist) === artistKey;
  return titleKey ? filterInSlices(songs, isMatch) : [];
}

/** Resolves to the `songs` that `remoteSong` can be: by catalogId, else by title, artist and duration. */
export async function findMatchingSongs(songs, remoteSong) {
  const catalogSongs = await findByCatalogId(songs, remoteSong);
  return catalogSongs.length > 0 ? catalogSongs : findByTags(songs, remoteSong);
}
