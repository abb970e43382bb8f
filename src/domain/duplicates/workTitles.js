import { forEachInSlices } from '../timeSlicing';

/** Returns a function that stores `value` under `key` and tells whether `key` held another. */
function createConflictDetector() {
  const valueByKey = new Map();
  return (key, value) => {
    const previousValue = valueByKey.get(key) ?? value;
    valueByKey.set(key, value);
    return previousValue !== value;
  };
}

const getTitleKey = copy => `${copy.baseTitle}|${copy.leadNames[0]}`;

/**
 * Resolves to a function that returns the title which the versions of one song share. That is
 * the base title, unless `copies` show that an artist has two songs under it: one from each of two
 * films, or two tracks of one album that differ in punctuation ("Wait" and "W.A.I.T.").
 */
export async function createWorkTitleGetter(copies) {
  const hasSourceConflict = createConflictDetector();
  const hasSpellingConflict = createConflictDetector();
  const titlesWithTwoSources = new Set();
  const titlesWithTwoSpellings = new Set();

  await forEachInSlices(copies, copy => {
    const titleKey = getTitleKey(copy);
    if (copy.sourceName && hasSourceConflict(titleKey, copy.sourceName)) {
      titlesWithTwoSources.add(titleKey);
    }
    const trackKey = `${titleKey}|${copy.recordingKey}|${copy.album}`;
    if (copy.album && hasSpellingConflict(trackKey, copy.spelling)) {
      titlesWithTwoSpellings.add(titleKey);
    }
  });

  return copy => {
    const titleKey = getTitleKey(copy);
    const sourceName = titlesWithTwoSources.has(titleKey) ? copy.sourceName : '';
    const spelling = titlesWithTwoSpellings.has(titleKey) ? copy.spelling : '';
    return `${copy.baseTitle}|${sourceName}|${spelling}`;
  };
}
