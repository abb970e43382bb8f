import { forEachInSlices } from '../timeSlicing';

const ISRC_LENGTH = 12;
const ISRC_SEPARATOR_PATTERN = /[\s./-]/g;
const PLACEHOLDER_ISRC_PATTERN = /^(?:[0XZ]*|NA|NONE|NULL|UNKNOWN|UNDEFINED)$/;

function normalizeIsrc(isrc) {
  const code = isrc.length === ISRC_LENGTH ? isrc : isrc.replace(ISRC_SEPARATOR_PATTERN, '');
  return code.toUpperCase();
}

/** Resolves to the pairs of indexes in `songs` that share an ISRC. */
export async function findIsrcPairs(songs) {
  const pairs = [];
  const firstIndexByIsrc = new Map();
  await forEachInSlices(songs, (song, songIndex) => {
    if (!song.isrc || song.inLibrary === false) {
      return;
    }
    const isrc = normalizeIsrc(song.isrc);
    const firstIndex = firstIndexByIsrc.get(isrc);
    if (firstIndex === undefined) {
      firstIndexByIsrc.set(isrc, songIndex);
    } else if (!PLACEHOLDER_ISRC_PATTERN.test(isrc)) {
      pairs.push([firstIndex, songIndex]);
    }
  });
  return pairs;
}
