import { chunk } from 'lodash-es';
import { forEachInSlices, yieldIfSliceElapsed } from '../../domain/timeSlicing';
import { DETAILS_PER_REQUEST } from '../songDetails/songDetailsThunks';

// The iOS module refreshes `loved` only in requests of up to 200 songs; the catalog accepts 300.
const ISRCS_PER_REQUEST = 300;

/**
 * Loads what an iOS listing lacks, one request at a time. It retains the compared fields of matched
 * songs and only the ISRC of the rest. After an error, or once `isCurrent()` is false, it sends no
 * further request, and `earlierDetails` stand in for the songs that it did not load.
 */
export function createCatalogLoader({ musicLibrary, isCurrent, earlierDetails }) {
  const detailsBySongId = new Map();
  const isrcBySongId = new Map();
  let requestError = null;

  const canContinue = () => requestError === null && isCurrent();

  async function requestDetails(songIds) {
    await yieldIfSliceElapsed();
    if (songIds.length === 0 || !canContinue()) {
      return [];
    }
    try {
      const details = await musicLibrary.getSongDetails(songIds);
      details.filter(({ isrc }) => isrc).forEach(({ id, isrc }) => isrcBySongId.set(id, isrc));
      return details;
    } catch (error) {
      requestError = error;
      return [];
    }
  }

  const isUnloaded = songId => !detailsBySongId.has(songId);

  /** Resolves to a new Map with the details of `songIds`, a Set. */
  async function loadCopyDetails(songIds) {
    const songIdList = Array.from(songIds);
    for (const part of chunk(songIdList, DETAILS_PER_REQUEST)) {
      const details = await requestDetails(part.filter(isUnloaded));
      details.forEach(({ id, isrc, bitrateKbps, isLossless, loved }) => {
        detailsBySongId.set(id, { isrc, bitrateKbps, isLossless, loved });
      });
    }
    const copyDetails = new Map();
    await forEachInSlices(songIdList, songId => {
      copyDetails.set(songId, detailsBySongId.get(songId) ?? earlierDetails.get(songId));
    });
    return copyDetails;
  }

  async function loadIsrcs(songs, onProgress) {
    for (let index = 0; index < songs.length && canContinue(); index += ISRCS_PER_REQUEST) {
      onProgress(index / songs.length);
      const songIds = songs.slice(index, index + ISRCS_PER_REQUEST).map(song => song.id);
      await requestDetails(songIds.filter(isUnloaded));
    }
  }

  return {
    loadCopyDetails,
    loadIsrcs,
    hasIsrcs: () => isrcBySongId.size > 0,
    getIsrc: songId => isrcBySongId.get(songId) ?? earlierDetails.get(songId)?.isrc,
    getError: () => requestError,
  };
}
