import { listValues } from '../shardedMap';
import { getSongSizeBytes, isSizeEstimated } from '../songSize';
import { forEachInSlices } from '../timeSlicing';
import { isQueued } from './decision';
import { sortDecisions } from './sortDecisions';

const SECTION_NAMES = ['failed', 'sortOut', 'keep', 'bookmark', 'queued'];

function getSectionName(decision) {
  if (decision.state === 'failed') {
    return 'failed';
  }
  return isQueued(decision) ? 'queued' : decision.type;
}

/**
 * Groups the open decisions for Review. Resolves to `sections` by name, each with `decisions`,
 * `sizeBytes` and `isSizeEstimated`, and to `rows`: each non-empty section, then its decisions.
 */
export async function buildReviewSections(openDecisions, library) {
  const sections = Object.fromEntries(
    SECTION_NAMES.map(name => [
      name,
      { name, decisions: [], sizeBytes: 0, isSizeEstimated: false },
    ]),
  );
  await forEachInSlices(await sortDecisions(listValues(openDecisions), library), decision => {
    const section = sections[getSectionName(decision)];
    section.decisions.push(decision);
    section.sizeBytes += getSongSizeBytes(decision.songSnapshot);
    section.isSizeEstimated ||= isSizeEstimated(decision.songSnapshot);
  });
  const rows = Object.values(sections)
    .filter(section => section.decisions.length > 0)
    .reduce((allRows, section) => allRows.concat([section], section.decisions), []);
  return { sections, rows };
}
