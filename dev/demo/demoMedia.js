import { memoize } from 'lodash-es';
import coverUrls from './covers/coverUrls.json';
import { encodeLoopedWav } from './encodeLoopedWav';
import { getStoreUrlParameter } from './storeUrl';
import { SAMPLE_RATE_HZ, synthesizeLoop } from './synthesizeLoop';

const PREVIEW_DURATION_SECONDS = 30;
// Details are requested for whole libraries at once, so songs share a bounded set of 1 MB previews.
const PREVIEW_COUNT = 31;

const getPreviewUrl = memoize(previewIndex => {
  const samples = synthesizeLoop(previewIndex);
  const repeatCount = (PREVIEW_DURATION_SECONDS * SAMPLE_RATE_HZ) / samples.length;
  return encodeLoopedWav({ samples, sampleRateHz: SAMPLE_RATE_HZ, repeatCount });
});

/** Returns a PNG data URI, or null when `song` has no generated cover. */
export function resolveArtworkUrl(song) {
  const coverIndex = getStoreUrlParameter(song.storeUrl, 'cover');
  return coverIndex === null ? null : coverUrls[coverIndex % coverUrls.length];
}

/** Returns a 30 s WAV data URI, or null when `song` has no generated preview. */
export function resolvePreviewUrl(song) {
  const previewSeed = getStoreUrlParameter(song.storeUrl, 'preview');
  return previewSeed === null ? null : getPreviewUrl(previewSeed % PREVIEW_COUNT);
}
