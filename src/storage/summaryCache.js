import { attempt } from 'lodash-es';
import { hasFields, isCount, isListOf, isNullableNumber, isText } from '../domain/typeChecks';
import { SUMMARY_KEY } from './storageKeys';

const isMonthSummary = hasFields({
  key: isText,
  year: isNullableNumber,
  startTime: isNullableNumber,
  songCount: isCount,
  unreviewedCount: isCount,
});

const isLibrarySummary = hasFields({
  songCount: isCount,
  unreviewedCount: isCount,
  playlistCount: isCount,
  freedBytes: Number.isFinite,
  months: isListOf(isMonthSummary),
});

/** Home's last counts. They are only displayed, so an unreadable copy counts as absent. */
export function createSummaryCache(keyValueStorage) {
  return {
    readSummary() {
      const summary = attempt(JSON.parse, keyValueStorage.getItem(SUMMARY_KEY));
      return isLibrarySummary(summary) ? summary : null;
    },
    writeSummary: summary => keyValueStorage.setItem(SUMMARY_KEY, JSON.stringify(summary)),
  };
}
