import { getSongSizeBytes, isSizeEstimated } from '../songSize';
import { formatTimeAgo } from './formatDates';
import { formatCount, formatSize, markEstimate } from './formatNumbers';

export const UNKNOWN_LABEL = 'Unknown';

export function formatIfKnown(value, formatValue) {
  return value === null ? UNKNOWN_LABEL : formatValue(value);
}

/** Returns "3 plays", or null when the play count is unknown. */
export function formatPlayCount({ playCount }) {
  return playCount === null || playCount === undefined ? null : formatCount(playCount, 'play');
}

export function formatLastPlayed({ lastPlayedAt, playCount }, today) {
  if (lastPlayedAt !== null) {
    return formatTimeAgo(lastPlayedAt, today);
  }
  return playCount === 0 ? 'Never' : UNKNOWN_LABEL;
}

export function formatSongSize(song) {
  const sizeBytes = getSongSizeBytes(song);
  if (sizeBytes === 0) {
    return UNKNOWN_LABEL;
  }
  return markEstimate(formatSize(sizeBytes), isSizeEstimated(song));
}
