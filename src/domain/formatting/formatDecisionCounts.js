import { formatInteger } from './formatNumbers';
import { joinLabels } from './songLabels';

const NO_BREAK_SPACE = '\u00a0';

const COUNT_LABELS = {
  sortOut: 'sorted out',
  keep: 'kept',
  bookmark: 'bookmarked',
  pending: 'pending',
};

/** Returns "3 sorted out · 12 kept", without the counts that are zero or missing. */
export function formatDecisionCounts(counts) {
  const parts = Object.entries(COUNT_LABELS)
    .filter(([name]) => counts[name] > 0)
    .map(([name, label]) => `${formatInteger(counts[name])}${NO_BREAK_SPACE}${label}`);
  return joinLabels(...parts) || 'No decisions';
}
