export const ANY_TIME = 'anyTime';

/**
 * Values within a facet are OR, and facets are AND. A null in `decades` is the unknown year, and a
 * null `maxPlayCount` leaves the range open.
 */
export const EMPTY_FILTER = {
  genreKeys: [],
  decades: [],
  minPlayCount: 0,
  maxPlayCount: null,
  lastPlayed: ANY_TIME,
};

export function hasPlayCountRange({ minPlayCount, maxPlayCount }) {
  return minPlayCount > 0 || maxPlayCount !== null;
}

export function countActiveValues(filter) {
  return (
    filter.genreKeys.length +
    filter.decades.length +
    Number(hasPlayCountRange(filter)) +
    Number(filter.lastPlayed !== ANY_TIME)
  );
}
