import { sortedUniq } from 'lodash-es';
import { foldText } from '../text/foldText';
import { normalizeWords } from './normalizeWords';

/** Returns a key that is equal for the same `names` in any order. */
export function getNamesKey(names) {
  return names.length === 1 ? names[0] : sortedUniq(names.slice().sort()).join(',');
}

function getAlbumKey(album) {
  const foldedAlbum = foldText(album).trim();
  return normalizeWords(foldedAlbum) || foldedAlbum;
}

// Some services list guests and remixers as artists, and others only in the title.
function getPerformerNames(mainNames, guestNames, tagWords) {
  if (mainNames.length === 1 && guestNames.length === 0) {
    return { leadNames: mainNames, creditsKey: mainNames[0] };
  }
  const originalNames = mainNames.filter(name => !` ${tagWords} `.includes(` ${name} `));
  const creditedNames = originalNames.length > 0 ? originalNames : mainNames;
  const leadNames = creditedNames.filter(name => !guestNames.includes(name));
  return {
    leadNames: leadNames.length > 0 ? leadNames : creditedNames,
    creditsKey: getNamesKey(creditedNames.concat(guestNames)),
  };
}

/**
 * Describes a song for comparison with others. Copies with equal
 * `recordingKey` are identical when their durations agree; it is `null` when none can be.
 */
export function describeCopy({ song, songIndex, artist, title }, isGeneric) {
  const { baseTitle, main, suffix } = title;
  const guestNames = artist.guestNames.concat(main.guestNames, suffix.guestNames);
  const { leadNames, creditsKey } = getPerformerNames(
    artist.mainNames,
    guestNames,
    suffix.tagWords,
  );
  const albumKey = isGeneric ? getAlbumKey(song.album) : '';
  const isComparable = !isGeneric || albumKey !== '';
  const recordingKey = `${baseTitle}|${creditsKey}|${suffix.versionKey}|${albumKey}`;
  return {
    songIndex,
    baseTitle,
    isGeneric,
    spelling: main.spelling,
    album: song.album,
    durationMs: song.durationMs > 0 ? song.durationMs : null,
    sourceName: suffix.sourceName,
    leadNames,
    creditsKey,
    recordingKey: isComparable ? recordingKey : null,
  };
}
