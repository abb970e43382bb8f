// The usual bitrate of a streamed copy.
const ASSUMED_BITRATE_KBPS = 256;

function getHighestValue(songs, getValue) {
  return songs.reduce((highestValue, song) => Math.max(highestValue, getValue(song)), -Infinity);
}

// An unknown bitrate ties with the best known one up to the usual bitrate, and never beats it.
function createBitrateGetter(songs) {
  const highestBitrateKbps = getHighestValue(songs, song => song.bitrateKbps || 0);
  const unknownBitrateKbps = Math.min(ASSUMED_BITRATE_KBPS, highestBitrateKbps);
  return song => song.bitrateKbps || unknownBitrateKbps;
}

function getAgeRank({ dateAddedAt }) {
  const timestamp = typeof dateAddedAt === 'string' ? Date.parse(dateAddedAt) : dateAddedAt;
  return timestamp > 0 ? -timestamp : -Infinity;
}

/**
 * Returns `{ songId, reason }` for the copy in `songs` to keep. `reason` is the criterion that
 * decided: `quality`, `playCount`, `loved`, `playlistCount`, `oldest`, or `tie` when none did.
 */
export function findBestCopy(songs, { getPlaylistCount = () => 0 } = {}) {
  if (songs.length === 0) {
    throw new RangeError('findBestCopy failed: songs is empty');
  }
  const criteria = [
    { reason: 'quality', getValue: song => (song.isLossless ? 1 : 0) },
    { reason: 'quality', getValue: createBitrateGetter(songs) },
    { reason: 'playCount', getValue: song => song.playCount || 0 },
    { reason: 'loved', getValue: song => (song.loved ? 1 : 0) },
    { reason: 'playlistCount', getValue: song => getPlaylistCount(song.id) || 0 },
    { reason: 'oldest', getValue: getAgeRank },
  ];

  let finalists = songs;
  for (const { reason, getValue } of criteria) {
    const highestValue = getHighestValue(finalists, getValue);
    const leaders = finalists.filter(song => getValue(song) === highestValue);
    if (leaders.length === 1 && finalists.length > 1) {
      return { songId: leaders[0].id, reason };
    }
    finalists = leaders;
  }
  return { songId: finalists.map(song => song.id).sort()[0], reason: 'tie' };
}
