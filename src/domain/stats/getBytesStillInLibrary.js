import { isInSortOutPlaylist } from '../decisions/decision';
import { getSongSizeBytes } from '../songSize';
import { forEachValueInSlices } from '../shardedMap';

/** Resolves to the part of the GB counter whose songs the user has not deleted yet, in bytes. */
export async function getBytesStillInLibrary(ledger, { songIndexById }) {
  let byteCount = 0;
  await forEachValueInSlices(ledger.committed, decision => {
    if (isInSortOutPlaylist(decision) && songIndexById.has(decision.songId)) {
      byteCount += getSongSizeBytes(decision.songSnapshot);
    }
  });
  return byteCount;
}
