import { formatInteger } from './formatNumbers';
import { joinLabels } from './songLabels';

const NO_BREAK_SPACE = '\u00a0';

const COUNT_LABELS = {
  sortOut: 'sorted out',
  keep: 'kept',
  bookmark: 'bookmarked',
  pending: 'pending',
};

const PENDING_COUNT_LABELS = { sortOut: 'to sort out', keep: 'to keep', bookmark: 'to bookmark' };

function formatCounts(counts, labelsByName) {
  const parts = Object.entries(labelsByName)
    .filter(([name]) => counts[name] > 0)
    .map(([name, label]) => `${formatInteger(counts[name])}${NO_BREAK_SPACE}${label}`);
  return joinLabels(...parts) || 'No decisions';
}

/** Returns "3 sorted out · 12 kept", without the counts that are zero or missing. */
export const formatDecisionCounts = counts => formatCounts(counts, COUNT_LABELS);

/** Returns "3 to sort out · 12 to keep", for decisions that are not committed. */
export const formatPendingCounts = counts => formatCounts(counts, PENDING_COUNT_LABELS);
