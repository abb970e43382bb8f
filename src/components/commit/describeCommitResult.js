import { formatCount, formatInteger } from '../../domain/formatting/formatNumbers';
import { joinLabels } from '../../domain/formatting/songLabels';

/** Returns the `illustration`, `title` and `message` for a result of `selectCommitResult`. */
export function describeCommitResult(result, playlistName) {
  const { isSaved, movedDecisions, queuedCount, failedCount, keepCount, bookmarkCount } = result;
  const localSummary = joinLabels(
    keepCount > 0 && `${formatInteger(keepCount)} kept`,
    bookmarkCount > 0 && `${formatInteger(bookmarkCount)} bookmarked`,
  );
  if (!isSaved) {
    const message = 'Your decisions are still waiting in Review.';
    return { illustration: 'error', title: 'Couldn’t commit', message };
  }
  if (queuedCount > 0) {
    return { illustration: 'offline', title: 'Ready to send', message: localSummary };
  }
  if (movedDecisions.length > 0) {
    return {
      illustration: 'committed',
      title: `${formatCount(movedDecisions.length, 'song')} sorted out`,
      message: `Now in “${playlistName}”\n${localSummary}`.trim(),
    };
  }
  return failedCount > 0
    ? { illustration: 'error', title: 'Nothing was moved', message: localSummary }
    : { illustration: 'allSorted', title: 'All saved', message: localSummary };
}
