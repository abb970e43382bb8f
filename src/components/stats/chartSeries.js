import { DECIDED_LABELS } from '../../domain/formatting/songLabels';

/** The parts of a stacked bar, starting at its base. */
export const COMMITTED_SERIES = [
  { name: 'sortOut', label: DECIDED_LABELS.sortOut, color: 'sortOut' },
  { name: 'keep', label: DECIDED_LABELS.keep, color: 'keep' },
];

export const ACTIVITY_SERIES = [
  ...COMMITTED_SERIES,
  { name: 'pending', label: 'Pending', color: 'borderStrong' },
];
