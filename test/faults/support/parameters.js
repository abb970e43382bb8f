import fc from 'fast-check';

// Most actions pick from a few songs, so that they collide.
export const songIndex = fc.oneof(
  { arbitrary: fc.nat(5), weight: 4 },
  { arbitrary: fc.nat(31), weight: 1 },
);

export const decisionType = fc.constantFrom('sortOut', 'sortOut', 'keep');
export const anyDecisionType = fc.constantFrom('sortOut', 'sortOut', 'keep', 'bookmark');
export const playlistName = fc.constantFrom('Sorted Out', 'Bin', 'Mix');

/** True three times in four, so that a fault ends more often than it starts. */
export const isHealthy = fc.constantFrom(true, true, true, false);

export const pickItem = (items, index) => items[index % items.length];
