import { UNKNOWN_MONTH_KEY } from '../library/months';
import { getValue } from '../shardedMap';
import { forEachInSlices, yieldIfSliceElapsed } from '../timeSlicing';

async function isMonthCommitted(month, { songs }, ledger) {
  let isCommitted = true;
  await yieldIfSliceElapsed();
  await forEachInSlices(month.songIndexes, songIndex => {
    isCommitted = isCommitted && getValue(ledger.committed, songs[songIndex].id) !== undefined;
  });
  return isCommitted;
}

/** Resolves to the months, other than `knownKeys`, in which every song has a committed decision. */
export async function findFinishedMonthKeys({ library, reviewIndex, ledger, knownKeys }) {
  const candidateMonths = library.months.filter(
    ({ key }, monthIndex) =>
      reviewIndex.unreviewedCountByMonth[monthIndex] === 0 &&
      key !== UNKNOWN_MONTH_KEY &&
      !knownKeys.includes(key),
  );
  const finishedKeys = [];
  for (const month of candidateMonths) {
    if (await isMonthCommitted(month, library, ledger)) {
      finishedKeys.push(month.key);
    }
  }
  return finishedKeys;
}
