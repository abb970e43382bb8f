/** Returns the first year of the decade of `releaseYear`, or null when the year is unknown. */
export function getDecade(releaseYear) {
  return releaseYear === null ? null : releaseYear - (releaseYear % 10);
}

export function getDecadeLabel(decade) {
  return decade === null ? 'Unknown' : `${decade}s`;
}
