import { attempt } from 'lodash-es';
import {
  hasFields,
  isCount,
  isDictionaryOf,
  isFlag,
  isListOf,
  isNullableNumber,
  isNullableText,
  isText,
} from '../domain/typeChecks';
import { SUMMARY_KEY } from './storageKeys';

const isCoverSong = hasFields({
  id: isText,
  title: isText,
  album: isText,
  artworkUrl: isNullableText,
});

const GROUP_CHECKS = {
  songCount: isCount,
  unreviewedCount: isCount,
  coverSongs: isListOf(isCoverSong),
};

const isSuggestion = hasFields({
  kind: kind => kind === 'resume' || kind === 'first' || kind === 'next',
  source: hasFields({ type: isText, key: isText }),
  filterJson: isNullableText,
  coverSong: isCoverSong,
  songCount: isCount,
});

const isHomeContent = hasFields({
  songCount: isCount,
  unreviewedCount: isCount,
  neverPlayedCount: isCount,
  forgottenCount: isCount,
  hasPlayData: isFlag,
  suggestion: suggestion => suggestion === null || isSuggestion(suggestion),
  playlists: isListOf(
    hasFields({ id: isText, name: isText, missingSongCount: isCount, ...GROUP_CHECKS }),
  ),
  months: isListOf(hasFields({ key: isText, year: isNullableNumber, ...GROUP_CHECKS })),
});

const isDecisionCounts = hasFields({ sortOut: isCount, keep: isCount, bookmark: isCount });

const isSummary = hasFields({
  home: isHomeContent,
  totals: hasFields({
    openCounts: isDecisionCounts,
    committedCounts: isDecisionCounts,
    queuedCount: isCount,
    failedCount: isCount,
    freedBytes: Number.isFinite,
  }),
  actionsUsedByDate: isDictionaryOf(isCount),
});

const encodeCoverSong = ({ id, title, album, artworkUrl }) => ({ id, title, album, artworkUrl });

const encodeGroup = group => ({ ...group, coverSongs: group.coverSongs.map(encodeCoverSong) });

function encodeHomeContent({ suggestion, playlists, months, ...counts }) {
  return {
    ...counts,
    suggestion: suggestion && { ...suggestion, coverSong: encodeCoverSong(suggestion.coverSong) },
    playlists: playlists.map(encodeGroup),
    months: months.map(encodeGroup),
  };
}

/** What Home shows. It is only displayed, so an unreadable copy counts as absent. */
export function createSummaryCache(keyValueStorage) {
  // Spares each swipe after the first a storage call.
  let isRemoved = false;

  return {
    readSummary() {
      const summary = attempt(JSON.parse, keyValueStorage.getItem(SUMMARY_KEY));
      return isSummary(summary) ? summary : null;
    },
    writeSummary(summary) {
      const text = JSON.stringify({ ...summary, home: encodeHomeContent(summary.home) });
      keyValueStorage.setItem(SUMMARY_KEY, text);
      isRemoved = false;
    },
    removeSummary() {
      if (!isRemoved) {
        keyValueStorage.removeItem(SUMMARY_KEY);
        isRemoved = true;
      }
    },
  };
}
