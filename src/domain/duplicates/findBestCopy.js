// The usual bitrate of a streamed copy.
const ASSUMED_BITRATE_KBPS = 256;

function getAgeRank({ dateAddedAt }) {
  const timestamp = typeof dateAddedAt === 'string' ? Date.parse(dateAddedAt) : dateAddedAt;
  return timestamp > 0 ? -timestamp : -Infinity;
}

// In order of precedence; the highest value wins.
const CRITERIA = [
  { reason: 'quality', getValue: song => (song.isLossless ? 1 : 0) },
  { reason: 'quality', getValue: (song, context) => song.bitrateKbps || context.unknownKbps },
  { reason: 'playCount', getValue: song => song.playCount || 0 },
  { reason: 'loved', getValue: song => (song.loved ? 1 : 0) },
  { reason: 'playlistCount', getValue: (song, context) => context.getPlaylistCount(song.id) || 0 },
  { reason: 'oldest', getValue: getAgeRank },
];

// An unknown bitrate ties with the best known one up to the usual bitrate, and never beats it.
function getUnknownBitrateKbps(songs) {
  const highestKbps = songs.reduce((kbps, song) => Math.max(kbps, song.bitrateKbps || 0), 0);
  return Math.min(ASSUMED_BITRATE_KBPS, highestKbps);
}

function listLeaders(songs, getValue, context) {
  let leaders = [];
  let highestValue = -Infinity;
  for (let index = 0; index < songs.length; index += 1) {
    const value = getValue(songs[index], context);
    if (value > highestValue) {
      highestValue = value;
      leaders = [songs[index]];
    } else if (value === highestValue) {
      leaders.push(songs[index]);
    }
  }
  return leaders;
}

/**
 * Returns `{ songId, reason }` for the copy in `songs` to keep. `reason` is the criterion that
 * decided: `quality`, `playCount`, `loved`, `playlistCount`, `oldest`, or `tie` when none did.
 */
export function findBestCopy(songs, { getPlaylistCount = () => 0 } = {}) {
  if (songs.length === 0) {
    throw new RangeError('findBestCopy failed: songs is empty');
  }
  const context = { unknownKbps: getUnknownBitrateKbps(songs), getPlaylistCount };
  let finalists = songs;
  for (const { reason, getValue } of CRITERIA) {
    const leaders = listLeaders(finalists, getValue, context);
    if (leaders.length === 1 && finalists.length > 1) {
      return { songId: leaders[0].id, reason };
    }
    finalists = leaders;
  }
  return { songId: finalists.map(song => song.id).sort()[0], reason: 'tie' };
}
