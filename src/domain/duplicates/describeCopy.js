import { foldText } from '../text/foldText';
import { normalizeWords } from './normalizeWords';
import { getVersionKey } from './versionTags';

/** Returns a key that is equal for the same `names` in any order. */
export function getNamesKey(names) {
  return names.length === 1 ? names[0] : [...new Set(names)].sort().join(',');
}

function getAlbumKey(album) {
  const foldedAlbum = foldText(album).trim();
  return normalizeWords(foldedAlbum) || foldedAlbum;
}

// Some services list guests and remixers as artists, and others only in the title.
function getPerformerNames(mainNames, guestNames, tagWords) {
  const originalNames = mainNames.filter(name => !` ${tagWords} `.includes(` ${name} `));
  const creditedNames = originalNames.length > 0 ? originalNames : mainNames;
  const leadNames = creditedNames.filter(name => !guestNames.includes(name));
  return {
    leadNames: leadNames.length > 0 ? leadNames : creditedNames,
    creditsKey: getNamesKey([...creditedNames, ...guestNames]),
  };
}

/**
 * Describes a song for comparison with others. Copies with equal
 * `recordingKey` are identical when their durations agree; it is `null` when none can be.
 */
export function describeCopy({ song, songIndex, artist, title }, isGeneric) {
  const tagWords = title.tags.map(tag => tag.words).join(' ');
  const guestNames = [...artist.guestNames, ...title.guestNames];
  const { leadNames, creditsKey } = getPerformerNames(artist.mainNames, guestNames, tagWords);
  const albumKey = isGeneric ? getAlbumKey(song.album) : '';
  const isComparable = !isGeneric || albumKey !== '';
  const recordingKey = `${title.baseTitle}|${creditsKey}|${getVersionKey(tagWords)}|${albumKey}`;
  return {
    songIndex,
    baseTitle: title.baseTitle,
    isGeneric,
    spelling: title.spelling,
    album: song.album,
    durationMs: song.durationMs > 0 ? song.durationMs : null,
    sourceName: title.sourceName,
    leadNames,
    creditsKey,
    recordingKey: isComparable ? recordingKey : null,
  };
}
