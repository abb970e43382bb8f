/** The parts of a stacked bar, starting at its base. */
export const COMMITTED_SERIES = [
  { name: 'sortOut', label: 'Sorted out', color: 'sortOut' },
  { name: 'keep', label: 'Kept', color: 'keep' },
];

export const ACTIVITY_SERIES = [
  ...COMMITTED_SERIES,
  { name: 'pending', label: 'Pending', color: 'borderStrong' },
];
