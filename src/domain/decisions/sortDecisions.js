import { sortInSlices } from '../sortInSlices';
import { forEachInSlices } from '../timeSlicing';

/** Resolves to `decisions` oldest first. The decisions of one batch follow library order. */
export async function sortDecisions(decisions, { songIndexById }) {
  const entries = [];
  await forEachInSlices(decisions, decision => {
    entries.push({ decision, songIndex: songIndexById.get(decision.songId) ?? -1 });
  });
  const sortedEntries = await sortInSlices(
    entries,
    (left, right) =>
      left.decision.createdAt - right.decision.createdAt || left.songIndex - right.songIndex,
  );
  return sortedEntries.map(entry => entry.decision);
}
