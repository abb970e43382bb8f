import { formatCount, formatInteger } from '../formatting/formatNumbers';
import { DECIDED_LABELS, getTitleLabel } from '../formatting/songLabels';

/** Returns the snackbar text for the `result` of deciding `songs`, or null when it has no news. */
export function describeBatch({ songs, type, result }) {
  const { songIds, unchangedCount } = result;
  const decidedLabel = DECIDED_LABELS[type];
  if (songs.length === 1 && songIds.length === 1) {
    return `${decidedLabel} “${getTitleLabel(songs[0])}”`;
  }
  const verb = unchangedCount === 1 ? 'was' : 'were';
  const unchangedText = `${verb} already ${decidedLabel.toLowerCase()}`;
  if (songIds.length === 0) {
    return unchangedCount > 0 ? `${formatCount(unchangedCount, 'song')} ${unchangedText}` : null;
  }
  const recordedText = `${decidedLabel} ${formatCount(songIds.length, 'song')}`;
  return unchangedCount > 0
    ? `${recordedText}. ${formatInteger(unchangedCount)} ${unchangedText}.`
    : recordedText;
}
