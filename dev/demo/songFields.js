import { millisecondsInDay } from 'date-fns/constants';

const FORGOTTEN_AGE_MS = 370 * millisecondsInDay;
const NEVER_PLAYED_SHARE = 0.25;
const FORGOTTEN_SHARE_OF_OLD_SONGS = 0.5;
const LOVED_PLAY_COUNT = 15;
const ISRC_PREFIX = 'ZZTSF';

/** Returns a long-tailed `playCount` with a consistent `lastPlayedAt` and `loved`. */
export function createPlayHistory(random, { dateAddedAt, currentTime }) {
  if (random.getBoolean(NEVER_PLAYED_SHARE)) {
    return { playCount: 0, lastPlayedAt: null, loved: false };
  }
  const ageMs = currentTime - dateAddedAt;
  const isForgotten = ageMs > FORGOTTEN_AGE_MS && random.getBoolean(FORGOTTEN_SHARE_OF_OLD_SONGS);
  const idleMs = isForgotten
    ? FORGOTTEN_AGE_MS + random.getFraction() * (ageMs - FORGOTTEN_AGE_MS)
    : random.getFraction() ** 2 * Math.min(ageMs, 360 * millisecondsInDay);
  const maximumPlayCount = isForgotten ? 40 : Math.min(240, 5 + ageMs / millisecondsInDay);
  const playCount = Math.round(maximumPlayCount ** (random.getFraction() ** 1.6));
  return {
    playCount,
    lastPlayedAt: currentTime - Math.floor(idleMs),
    loved: random.getBoolean(playCount >= LOVED_PLAY_COUNT ? 0.35 : 0.03),
  };
}

/** Returns the quality fields and a matching size, which is null for songs not downloaded. */
export function createAudioFields(random, { durationMs, bitrateKbps }) {
  const isDownloaded = durationMs !== null && random.getBoolean(0.92);
  return {
    bitrateKbps,
    isLossless: bitrateKbps > 320,
    fileSizeBytes: isDownloaded ? Math.round((durationMs * bitrateKbps) / 8) : null,
  };
}

export function pickBitrateKbps(random) {
  return random.getBoolean(0.85) ? 256 : random.pickItem([128, 192, 320, 921, 1024]);
}

export function createIsrc(recordingIndex) {
  return ISRC_PREFIX + String(recordingIndex).padStart(7, '0');
}
