import { formatShortMonthAndYear } from '../../domain/formatting/formatDates';
import { formatCount, formatDuration, formatInteger } from '../../domain/formatting/formatNumbers';
import { formatIfKnown, UNKNOWN_LABEL } from '../../domain/formatting/formatSongFacts';
import { joinLabels } from '../../domain/formatting/songLabels';
import { listSupportedOptions } from '../../domain/providers';

export const BEST_REASON_LABELS = {
  quality: 'Highest quality',
  playCount: 'Most played',
  loved: 'The one you love',
  playlistCount: 'In most playlists',
  oldest: 'Added first',
  tie: 'As good as any',
};

function formatQuality({ isLossless, bitrateKbps }) {
  if (isLossless) {
    return 'Lossless';
  }
  return bitrateKbps ? `${formatInteger(bitrateKbps)} kbps` : UNKNOWN_LABEL;
}

// `reason` is the `findBestCopy` criterion that a fact stands for.
const FACTS = [
  { label: 'Length', formatValue: ({ song }) => formatIfKnown(song.durationMs, formatDuration) },
  { label: 'Year', formatValue: ({ song }) => formatIfKnown(song.releaseYear, String) },
  { label: 'Quality', reason: 'quality', formatValue: ({ song }) => formatQuality(song) },
  {
    label: 'Plays',
    reason: 'playCount',
    needsPlayData: true,
    formatValue: ({ song }) => formatIfKnown(song.playCount, formatInteger),
  },
  {
    label: 'Added',
    reason: 'oldest',
    formatValue: ({ song }) => formatIfKnown(song.dateAddedAt, formatShortMonthAndYear),
  },
];

/** Returns the rows of a group's cards. `isDifferent` is true where the `copies` disagree. */
export function listFacts(copies, capabilities) {
  return listSupportedOptions(FACTS, capabilities).map(fact => {
    const firstValue = fact.formatValue(copies[0]);
    return { ...fact, isDifferent: copies.some(copy => fact.formatValue(copy) !== firstValue) };
  });
}

export const formatCopyCount = count => formatCount(count, 'copy', 'copies');

/** Returns "Kept earlier · In 2 playlists", or '' when nothing applies to the copy. */
export function formatCopyUsage({ playlistCount, isKept, copyCount }) {
  return joinLabels(
    isKept && 'Kept earlier',
    playlistCount > 0 && `In ${formatCount(playlistCount, 'playlist')}`,
    copyCount > 1 && `1 of ${formatCopyCount(copyCount)}`,
  );
}

/**
 * Returns "1 is loved and 2 are in playlists." or, when `copyCount` is 1, "It is loved.". Returns ''
 * when `lovedCount` and `inPlaylistCount` are 0.
 */
export function formatLossWarning({ copyCount, lovedCount, inPlaylistCount }) {
  if (lovedCount === 0 && inPlaylistCount === 0) {
    return '';
  }
  if (copyCount === 1) {
    const states = [lovedCount > 0 && 'loved', inPlaylistCount > 0 && 'in a playlist'];
    return `It is ${states.filter(Boolean).join(' and ')}.`;
  }
  const clauses = [
    lovedCount > 0 && formatCount(lovedCount, 'is loved', 'are loved'),
    inPlaylistCount > 0 && formatCount(inPlaylistCount, 'is in a playlist', 'are in playlists'),
  ];
  return `${clauses.filter(Boolean).join(' and ')}.`;
}
