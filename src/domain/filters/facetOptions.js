import { orderBy, sum, union } from 'lodash-es';
import { getDecadeLabel } from './decades';
import { LAST_PLAYED_LABELS } from './filterLabels';
import { UNKNOWN_GENRE_KEY } from './genres';
import { ANY_TIME } from './songFilter';

// An option is `{ value, label, count, isSelected }`. `unfilteredCounts` decide which options exist
// and their order, so that chips stay where they are while `counts` follow the selection.

function createOptions({ values, selectedValues, counts, getLabel }) {
  return values.map(value => ({
    value,
    label: getLabel(value),
    count: counts.get(value) ?? 0,
    isSelected: selectedValues.includes(value),
  }));
}

export function listGenreOptions({ filter, counts, unfilteredCounts, genreNameByKey }) {
  const keys = union(Array.from(unfilteredCounts.genre.keys()), filter.genreKeys);
  return createOptions({
    values: orderBy(keys, [key => unfilteredCounts.genre.get(key) ?? 0, String], ['desc', 'asc']),
    selectedValues: filter.genreKeys,
    counts: counts.genre,
    getLabel: key => (key === UNKNOWN_GENRE_KEY ? 'Unknown' : (genreNameByKey.get(key) ?? key)),
  });
}

export function listDecadeOptions({ filter, counts, unfilteredCounts }) {
  const decades = union(Array.from(unfilteredCounts.decade.keys()), filter.decades);
  return createOptions({
    values: orderBy(decades, decade => decade ?? -Infinity, 'desc'),
    selectedValues: filter.decades,
    counts: counts.decade,
    getLabel: getDecadeLabel,
  });
}

export function listLastPlayedOptions({ filter, counts }) {
  const totalCount = sum(Array.from(counts.lastPlayed.values()));
  return createOptions({
    values: Object.keys(LAST_PLAYED_LABELS),
    selectedValues: [filter.lastPlayed],
    counts: new Map(counts.lastPlayed).set(ANY_TIME, totalCount),
    getLabel: bracket => LAST_PLAYED_LABELS[bracket],
  });
}
