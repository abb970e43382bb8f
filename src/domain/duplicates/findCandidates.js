import { foldText } from '../text/foldText';
import { forEachInSlices } from '../timeSlicing';
import { parseArtist } from './artistCredits';
import { memoizeByString } from './collections';
import { normalizeWords } from './normalizeWords';

const ISRC_LENGTH = 12;
const ISRC_SEPARATOR_PATTERN = /[\s./-]/g;
const PLACEHOLDER_ISRC_PATTERN = /^(?:[0XZ]*|NA|NONE|NULL|UNKNOWN|UNDEFINED)$/;

function normalizeIsrc(isrc) {
  const code = isrc.length === ISRC_LENGTH ? isrc : isrc.replace(ISRC_SEPARATOR_PATTERN, '');
  return code.toUpperCase();
}

function startsWithCjk(text) {
  return text >= '\u3040' && text < '\ud800';
}

function getFirstToken(text) {
  if (startsWithCjk(text)) {
    // The second character may be a combining dakuten.
    return text.slice(0, 2);
  }
  const spaceIndex = text.indexOf(' ');
  return spaceIndex === -1 ? text : text.slice(0, spaceIndex);
}

// In Chinese, Japanese and Korean, where spacing varies, the first character serves as the word.
function getFirstWord(text) {
  const words = normalizeWords(foldText(text));
  return startsWithCjk(words) ? words[0] : getFirstToken(words);
}

/**
 * Finds the few songs that can have a duplicate, so that only their titles need a full parse.
 * Resolves to `titleCandidates`, the `{ songIndex, artist }` of each song that shares an artist
 * name and the first word of its title with another, and `isrcPairs`, the song indexes that share
 * an ISRC. `onSongVisited(songIndex)` reports progress.
 */
export async function findCandidates(songs, onSongVisited) {
  const titleCandidates = [];
  const isrcPairs = [];
  const isTitleCandidate = new Uint8Array(songs.length);
  const firstIndexByIsrc = new Map();
  const getTokenWord = memoizeByString(getFirstWord);
  const getFirstIndexByWord = memoizeByString(() => new Map());
  const getArtist = memoizeByString(artistText => {
    const { mainNames, guestNames } = parseArtist(artistText);
    const names = mainNames.length > 0 ? mainNames.concat(guestNames) : [];
    return { mainNames, guestNames, wordIndexes: names.map(getFirstIndexByWord) };
  });

  function addTitleCandidate(songIndex) {
    if (!isTitleCandidate[songIndex]) {
      isTitleCandidate[songIndex] = 1;
      titleCandidates.push({ songIndex, artist: getArtist(songs[songIndex].artist) });
    }
  }

  function indexTitle({ title, artist }, songIndex) {
    const firstWord = getTokenWord(getFirstToken(title)) || getFirstWord(title);
    const { wordIndexes } = getArtist(artist);
    for (let nameIndex = 0; nameIndex < wordIndexes.length; nameIndex += 1) {
      const firstIndex = wordIndexes[nameIndex].get(firstWord);
      if (firstIndex === undefined) {
        wordIndexes[nameIndex].set(firstWord, songIndex);
      } else {
        addTitleCandidate(firstIndex);
        addTitleCandidate(songIndex);
      }
    }
  }

  function indexIsrc(isrc, songIndex) {
    const firstIndex = firstIndexByIsrc.get(isrc);
    if (firstIndex === undefined) {
      firstIndexByIsrc.set(isrc, songIndex);
    } else if (!PLACEHOLDER_ISRC_PATTERN.test(isrc)) {
      isrcPairs.push([firstIndex, songIndex]);
    }
  }

  await forEachInSlices(songs, (song, songIndex) => {
    if (song.inLibrary !== false) {
      if (song.title && song.artist) {
        indexTitle(song, songIndex);
      }
      if (song.isrc) {
        indexIsrc(normalizeIsrc(song.isrc), songIndex);
      }
    }
    onSongVisited(songIndex);
  });
  return { titleCandidates, isrcPairs };
}
