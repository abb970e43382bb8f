import { without } from 'lodash-es';
import { getDecadeLabel } from './decades';
import { ANY_TIME, EMPTY_FILTER, hasPlayCountRange } from './songFilter';

export const LAST_PLAYED_LABELS = {
  [ANY_TIME]: 'Any time',
  pastMonth: 'Past month',
  oneToSixMonths: '1–6 months',
  sixToTwelveMonths: '6–12 months',
  overOneYear: 'Over a year',
  never: 'Never',
};

const ACTIVE_LAST_PLAYED_LABELS = {
  pastMonth: 'Played in the past month',
  oneToSixMonths: 'Played 1–6 months ago',
  sixToTwelveMonths: 'Played 6–12 months ago',
  overOneYear: 'Played over a year ago',
  never: 'Never played',
};

export function getPlayCountRangeLabel({ minPlayCount, maxPlayCount }) {
  if (maxPlayCount === null) {
    return minPlayCount === 0 ? 'Any' : `${minPlayCount}+ plays`;
  }
  if (minPlayCount === maxPlayCount) {
    return minPlayCount === 1 ? '1 play' : `${minPlayCount} plays`;
  }
  return `${minPlayCount} to ${maxPlayCount} plays`;
}

/** Returns `{ id, label, remainingFilter }` for each active value; the filter is without that value. */
export function listActiveValues(filter, genreNameByKey) {
  const createValue = (id, label, fields) => ({
    id,
    label,
    remainingFilter: { ...filter, ...fields },
  });
  const { minPlayCount, maxPlayCount, lastPlayed } = EMPTY_FILTER;
  return [
    ...filter.genreKeys.map(key =>
      createValue(`genre-${key}`, genreNameByKey.get(key) ?? (key || 'Unknown genre'), {
        genreKeys: without(filter.genreKeys, key),
      }),
    ),
    ...filter.decades.map(decade =>
      createValue(`decade-${decade}`, decade === null ? 'Unknown year' : getDecadeLabel(decade), {
        decades: without(filter.decades, decade),
      }),
    ),
    hasPlayCountRange(filter) &&
      createValue('play-count', getPlayCountRangeLabel(filter), { minPlayCount, maxPlayCount }),
    filter.lastPlayed !== ANY_TIME &&
      createValue('last-played', ACTIVE_LAST_PLAYED_LABELS[filter.lastPlayed], { lastPlayed }),
  ].filter(Boolean);
}
